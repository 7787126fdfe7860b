import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { splitPlaceText } from './knownPlaces';
import type { PositionFailure } from './useCurrentPosition';
import { AppText, Column, Notice, Skeleton } from '../../components';

/** Names the pin. It shows a skeleton while `text` is undefined. */
export function PinSummary({ text, isMovable }: { text: string | undefined; isMovable: boolean }) {
  const { t } = useTranslation();
  const parts = text === undefined ? null : splitPlaceText(text);
  return (
    <Column gap="xs" aria-live="polite" style={styles.summary}>
      {isMovable && (
        <AppText variant="overline" color="primary">
          {t('addresses.picker.dragHint')}
        </AppText>
      )}
      {parts ? (
        <Column>
          <AppText variant="subheading" numberOfLines={1} testID="pin-title">
            {parts.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {parts.subtitle}
          </AppText>
        </Column>
      ) : (
        <Column gap="sm">
          <Skeleton width="65%" height={24} />
          <Skeleton width="45%" />
        </Column>
      )}
    </Column>
  );
}

export function PositionFailureNotice({ failure }: { failure: PositionFailure }) {
  const { t } = useTranslation();
  const settingsAction = {
    label: t('addresses.picker.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Notice
      icon="navigate-circle"
      message={t(`addresses.picker.${failure}`)}
      action={failure === 'locationDenied' ? settingsAction : undefined}
      testID="position-failure"
    />
  );
}

// A fixed height keeps the map, and so the pin, still while the text changes.
const styles = StyleSheet.create({ summary: { minHeight: 76 } });
