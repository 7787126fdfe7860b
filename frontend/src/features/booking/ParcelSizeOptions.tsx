import { calculateExpressFeeCents, PARCEL_SIZES, type ParcelSize } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { Column, OptionCard, Price } from '../../components';
import type { IllustrationName } from '../../theme';

const ILLUSTRATIONS: Record<ParcelSize, IllustrationName> = {
  S: 'envelope',
  M: 'parcel',
  L: 'luggage',
};

interface ParcelSizeOptionsProps {
  straightLineMeters: number;
  selectedSize: ParcelSize;
  onSelect: (parcelSize: ParcelSize) => void;
}

export function ParcelSizeOptions({
  straightLineMeters,
  selectedSize,
  onSelect,
}: ParcelSizeOptionsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('booking.express.parcel')}>
      {PARCEL_SIZES.map((parcelSize) => (
        <OptionCard
          key={parcelSize}
          illustration={ILLUSTRATIONS[parcelSize]}
          title={t(`common.parcelSizes.${parcelSize}`)}
          subtitle={t(`booking.express.sizes.${parcelSize}`)}
          trailing={
            <Price isStacked cents={calculateExpressFeeCents(parcelSize, straightLineMeters)} />
          }
          isSelected={parcelSize === selectedSize}
          onPress={() => onSelect(parcelSize)}
          testID={`parcel-size-${parcelSize}`}
        />
      ))}
    </Column>
  );
}
