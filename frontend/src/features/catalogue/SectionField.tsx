import type { Section } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionSheet } from './SectionSheet';
import { Button, Row } from '../../components';
import { spacing } from '../../theme';
import { FieldGroup } from '../merchant/FieldGroup';
import { SectionChips } from '../stores/SectionChips';

interface SectionFieldProps {
  sections: Section[];
  value: string;
  onChange: (sectionId: string) => void;
  isInvalid: boolean;
}

/** Selects a product's section, or creates one. */
export function SectionField({ sections, value, onChange, isInvalid }: SectionFieldProps) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <FieldGroup
      label={t('catalogue.product.section')}
      error={isInvalid ? t('catalogue.product.sectionRequired') : undefined}
    >
      {sections.length > 0 && (
        <View style={styles.chips}>
          <SectionChips sections={sections} selectedId={value} onSelect={onChange} />
        </View>
      )}
      <Row>
        <Button
          isCompact
          variant={sections.length > 0 ? 'text' : 'tonal'}
          icon="add"
          label={t('catalogue.sections.add')}
          onPress={() => setIsCreating(true)}
          testID="add-section"
        />
      </Row>
      <SectionSheet
        section={null}
        isVisible={isCreating}
        onSaved={onChange}
        onClose={() => setIsCreating(false)}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -spacing.screen } });
