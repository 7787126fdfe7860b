import type { Section } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSections } from './catalogueQueries';
import { MoveButtons } from './MoveButtons';
import { SectionSheet } from './SectionSheet';
import {
  AppText,
  Button,
  CardGroup,
  EmptyState,
  Icon,
  ListRow,
  QueryView,
  ScreenHeader,
  ScrollScreen,
} from '../../components';
import { useOperationMutation } from '../../services/operations';

export function SectionsScreen() {
  const { t } = useTranslation();
  const query = useSections();
  const move = useOperationMutation('moveSection');
  const [editedSection, setEditedSection] = useState<Section | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(section: Section | null) {
    setEditedSection(section);
    setIsSheetVisible(true);
  }

  function renderSections(sections: Section[]) {
    if (sections.length === 0) {
      return (
        <EmptyState
          illustration="clipboard"
          title={t('catalogue.sections.emptyTitle')}
          message={t('catalogue.sections.emptyMessage')}
        />
      );
    }
    return (
      <>
        <AppText color="textSecondary">{t('catalogue.sections.hint')}</AppText>
        <CardGroup>
          {sections.map((section, index) => (
            <ListRow
              key={section.id}
              title={section.name}
              leading={<Icon name="create-outline" color="textSecondary" />}
              onPress={() => openSheet(section)}
              trailing={
                <MoveButtons
                  name={section.name}
                  isFirst={index === 0}
                  isLast={index === sections.length - 1}
                  onMove={(direction) => move.mutate({ sectionId: section.id, direction })}
                />
              }
              testID="section-row"
            />
          ))}
        </CardGroup>
      </>
    );
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('catalogue.sections.title')} />}
      footer={
        <Button
          icon="add"
          label={t('catalogue.sections.add')}
          onPress={() => openSheet(null)}
          testID="add-section"
        />
      }
    >
      <QueryView query={query}>{renderSections}</QueryView>
      <SectionSheet
        section={editedSection}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScrollScreen>
  );
}
