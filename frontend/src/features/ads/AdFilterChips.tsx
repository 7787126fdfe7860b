import {
  AD_CATEGORIES,
  formatAdAmount,
  type AdCategory,
  type AdFilters,
  type AdPriceRange,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { AD_ART } from './adArt';
import { Chip, ChipRow } from '../../components';
import { i18n } from '../../i18n';

function formatPriceRange({ currency, min, max }: AdPriceRange): string {
  const minText = formatAdAmount(min ?? 0, currency);
  if (max === null) return i18n.t('ads.filters.priceFrom', { min: minText });
  const maxText = formatAdAmount(max, currency);
  return min === null ? i18n.t('ads.filters.priceUpTo', { max: maxText }) : `${minText}–${maxText}`;
}

interface AdFilterChipsProps {
  filters: AdFilters;
  onCategoryChange: (category: AdCategory | null) => void;
  onOpenFilters: () => void;
}

export function AdFilterChips({ filters, onCategoryChange, onOpenFilters }: AdFilterChipsProps) {
  const { t } = useTranslation();
  const { area, priceRange } = filters;
  return (
    <ChipRow>
      <Chip
        role="button"
        aria-checked={undefined}
        icon="navigate"
        label={
          area ? t('common.units.kilometers', { value: area.radiusKm }) : t('ads.filters.nearMe')
        }
        isSelected={area !== null}
        onPress={onOpenFilters}
        testID="area-filter"
      />
      {priceRange && (
        <Chip
          role="button"
          aria-checked={undefined}
          isSelected
          label={formatPriceRange(priceRange)}
          onPress={onOpenFilters}
        />
      )}
      {AD_CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="checkbox"
          illustration={AD_ART[category].name}
          label={t(`ads.categories.${category}`)}
          isSelected={category === filters.category}
          onPress={() => onCategoryChange(category === filters.category ? null : category)}
          testID={`ad-category-${category}`}
        />
      ))}
    </ChipRow>
  );
}
