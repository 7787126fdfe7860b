import type { Section } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionChips } from './SectionChips';
import { SectionSheet } from './SectionSheet';
import { Button, Row } from '../../components';
import { FieldGroup } from '../merchant/FieldGroup';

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
        <SectionChips sections={sections} selectedId={value} onSelect={onChange} />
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
