import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { goBack } from '../services/navigation';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export function BackButton({ onPress = goBack }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => onPress()}
      testID="back"
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  caption?: string;
  /** A tab's first screen has a larger title and no back button. */
  isTabRoot?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, caption, isTabRoot, actions }: ScreenHeaderProps) {
  return (
    <Row gap="md" style={styles.header}>
      {!isTabRoot && <BackButton />}
      <Column fill>
        {caption ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
        <AppText role="heading" variant={isTabRoot ? 'display' : 'heading'} numberOfLines={2}>
          {title}
        </AppText>
      </Column>
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
