import { toCents, type Offer } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CashSummary } from './CashSummary';
import { OfferCountdown } from './OfferCountdown';
import { AppText, Button, Column, Price, RouteSummary, Row, SubmitButton } from '../../components';
import { formatDistance } from '../../i18n/format';
import { useIsOnline } from '../../services/connectivity';
import { playSuccessHaptic } from '../../services/haptics';
import { useOperationMutation } from '../../services/operations';
import { formatLocationNote, joinTextParts } from '../orders/orderText';

export function OfferPanel({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const { pickup, dropoff, parcelSize, khrRate } = offer;
  return (
    <Column gap="xs" testID="offer-card">
      <Row gap="md">
        <Column fill>
          <AppText role="heading" variant="overline" color="primary">
            {joinTextParts([
              t(`driver.offer.titles.${offer.orderType}`),
              parcelSize && t(`common.parcelSizes.${parcelSize}`),
            ])}
          </AppText>
          <Price variant="hero" cents={toCents(offer.fee)} khrRate={khrRate} testID="offer-fee" />
        </Column>
        <OfferCountdown expiresAt={offer.expiresAt} />
      </Row>
      <RouteSummary
        pickup={{
          caption: t('driver.offer.pickup', {
            distance: formatDistance(offer.pickupStraightLineMeters),
          }),
          text: offer.storeName ?? pickup.text,
          note: formatLocationNote({ ...pickup, note: '' }),
        }}
        dropoff={{
          caption: joinTextParts([
            t('common.route.dropoff'),
            formatDistance(offer.tripStraightLineMeters),
          ]),
          text: dropoff.text,
          note: formatLocationNote({ ...dropoff, note: '' }),
        }}
      />
      <CashSummary
        khrRate={khrRate}
        amounts={[
          { label: t('driver.cash.payStore'), cents: toCents(offer.cashToPay) },
          { label: t('driver.cash.collect'), cents: toCents(offer.cashToCollect) },
        ]}
      />
    </Column>
  );
}

export function OfferActions({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const accept = useOperationMutation('acceptOffer', { onSuccess: playSuccessHaptic });
  const decline = useOperationMutation('declineOffer');
  const isAccepting = accept.isPending || accept.isSuccess;
  const isDeclining = decline.isPending || decline.isSuccess;
  return (
    <Row gap="sm" align="flex-end">
      <Button
        variant="outline"
        label={t('driver.offer.decline')}
        disabled={!isOnline || isAccepting}
        isLoading={isDeclining}
        onPress={() => decline.mutate({ orderId })}
        style={styles.decline}
        testID="decline-offer"
      />
      <Column fill>
        <SubmitButton
          label={t('driver.offer.accept')}
          isLoading={isAccepting}
          onPress={() => accept.mutate({ orderId })}
          testID="accept-offer"
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ decline: { minWidth: '35%' } });
