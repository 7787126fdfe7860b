import {
  calculateSubtotalCents,
  formatUsd,
  type Order,
  type OrderItem,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatItem } from './orderText';
import { AppText, Column, getOrderArt, Photo, Row, type CategoryArt } from '../../components';
import { radius } from '../../theme';

interface ItemRowProps {
  item: OrderItem;
  art: CategoryArt;
  isRemoved?: boolean;
}

function ItemRow({ item, art, isRemoved }: ItemRowProps) {
  const { t } = useTranslation();
  const note = isRemoved ? t('tracking.details.soldOut') : item.note;
  return (
    <Row gap="md">
      <Photo photoUrl={item.photoUrl} fallback={art.name} tint={art.tint} style={styles.photo} />
      <Column fill>
        <AppText variant="bodyStrong" style={isRemoved && styles.removed}>
          {formatItem(item)}
        </AppText>
        {note !== '' && (
          <AppText variant="caption" color={isRemoved ? 'warning' : 'textSecondary'}>
            {note}
          </AppText>
        )}
      </Column>
      {!isRemoved && <AppText>{formatUsd(calculateSubtotalCents([item]))}</AppText>}
    </Row>
  );
}

export function LabelledText({ label, text }: { label: string; text: string }) {
  if (text === '') return null;
  return (
    <Column>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </Column>
  );
}

/** The items of a delivery or the size and photo of a parcel, and the customer's note. */
export function OrderContents({ order }: { order: Order }) {
  const { t } = useTranslation();
  const art = getOrderArt(order);
  return (
    <Column gap="md">
      {order.items.map((item) => (
        <ItemRow key={item.lineId} item={item} art={art} />
      ))}
      {order.removedItems.map((item) => (
        <ItemRow key={item.lineId} item={item} art={art} isRemoved />
      ))}
      {order.parcelSize && (
        <LabelledText
          label={t('tracking.details.parcelSize')}
          text={t(`common.parcelSizes.${order.parcelSize}`)}
        />
      )}
      {order.parcelPhotoUrl && (
        <Photo
          photoUrl={order.parcelPhotoUrl}
          variant="full"
          fallback={art.name}
          tint={art.tint}
          label={t('tracking.details.parcelPhoto')}
          style={styles.parcelPhoto}
        />
      )}
      <LabelledText label={t('tracking.details.note')} text={order.note} />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 44, height: 44, borderRadius: radius.small },
  parcelPhoto: { aspectRatio: 4 / 3, borderRadius: radius.input },
  removed: { textDecorationLine: 'line-through' },
});
