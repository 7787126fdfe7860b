import type { DriverState } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IllustrationTile, Row } from '../../components';
import { joinTextParts } from '../orders/orderText';
import { SearchingPulse } from '../orders/SearchingPulse';

export function IdlePanel({ driver }: { driver: DriverState }) {
  const { t } = useTranslation();
  const state = driver.online ? 'online' : 'offline';
  return (
    <Row gap="lg" testID="driver-idle">
      <Column fill>
        <AppText variant="overline" color="primary">
          {joinTextParts([
            t(`common.vehicles.${driver.vehicle}`),
            driver.plate,
            driver.ratingCount > 0 && `★ ${driver.ratingAvg.toFixed(1)}`,
          ])}
        </AppText>
        <AppText role="heading" variant="display">
          {t(`driver.idle.${state}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`driver.idle.${state}.message`)}
        </AppText>
      </Column>
      {driver.online ? (
        <SearchingPulse name={driver.vehicle} tint="ride" />
      ) : (
        <IllustrationTile isRound name="moon" tint="shop" size={56} />
      )}
    </Row>
  );
}
