import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, Row } from '../../components';
import { useIsOnline } from '../../services/connectivity';
import { colors, spacing } from '../../theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  if (useIsOnline()) return null;
  return (
    <Row
      gap="sm"
      role="alert"
      style={[styles.banner, { paddingTop: top + 10 }]}
      testID="offline-banner"
    >
      <Icon name="cloud-offline" size={18} color="warning" />
      <AppText variant="captionStrong" color="warning" style={styles.text}>
        {t('common.offlineBanner')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.screen,
    paddingBottom: 10,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1 },
});
