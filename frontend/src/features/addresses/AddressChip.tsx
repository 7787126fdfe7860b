import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeliveryAddress } from './useDeliveryAddress';
import { AppText, Icon, Row, Skeleton, Touchable } from '../../components';
import { colors, controlHeight, radius, spacing } from '../../theme';

/** Shows the delivery address and opens the saved addresses. */
export function AddressChip() {
  const { t } = useTranslation();
  const { address, isLoading } = useDeliveryAddress();
  const label = address ? `${address.label} · ${address.text}` : t('addresses.chipEmpty');
  return (
    <Touchable
      aria-label={address ? t('addresses.chipLabel', { address: label }) : label}
      style={styles.touchTarget}
      onPress={() => router.push('/addresses')}
      testID="address-chip"
    >
      <Row gap="sm" style={styles.chip}>
        <Icon name="location" size={15} color="primary" />
        {isLoading ? (
          <Skeleton width={150} height={12} />
        ) : (
          <AppText variant="captionStrong" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
        <Icon name="chevron-down" size={14} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: controlHeight.touchTarget,
  },
  chip: {
    minHeight: controlHeight.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
