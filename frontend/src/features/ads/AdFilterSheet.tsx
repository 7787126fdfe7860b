import { AD_RADII_KM, type AdPriceRange } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { PriceRangeForm } from './PriceRangeForm';
import type { SearchArea } from './useSearchArea';
import { AppText, Chip, Column, ListRow, Notice, Row, Sheet } from '../../components';
import { spacing } from '../../theme';

function DistanceSection({ searchArea }: { searchArea: SearchArea }) {
  const { t } = useTranslation();
  const { selection, activity, selectRadius, pickCenter } = searchArea;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <AppText variant="title">{t('ads.filters.distance')}</AppText>
        {activity === 'locating' && (
          <ActivityIndicator aria-label={t('common.loading')} size={16} />
        )}
      </Row>
      <Row wrap role="radiogroup" aria-label={t('ads.filters.distance')} style={styles.chips}>
        {[...AD_RADII_KM, null].map((radiusKm) => (
          <Chip
            key={radiusKm}
            label={
              radiusKm
                ? t('common.units.kilometers', { value: radiusKm })
                : t('ads.filters.allCambodia')
            }
            isSelected={radiusKm === (selection?.radiusKm ?? null)}
            disabled={activity !== 'idle'}
            onPress={() => selectRadius(radiusKm)}
            testID={`radius-${radiusKm ?? 'all'}`}
          />
        ))}
      </Row>
      {selection?.center.source === 'saved_address' && (
        <Notice tone="neutral" icon="location" message={t('ads.filters.locationUnavailable')} />
      )}
      {selection && (
        <ListRow
          icon="navigate"
          title={
            selection.center.source === 'device'
              ? t('ads.filters.currentLocation')
              : selection.center.text
          }
          subtitle={t('ads.filters.changeCenter')}
          onPress={() => pickCenter(selection.radiusKm)}
          testID="search-center"
        />
      )}
    </Column>
  );
}

interface AdFilterSheetProps {
  isVisible: boolean;
  searchArea: SearchArea;
  priceRange: AdPriceRange | null;
  onPriceRangeChange: (priceRange: AdPriceRange | null) => void;
  onClose: () => void;
}

export function AdFilterSheet(props: AdFilterSheetProps) {
  const { isVisible, searchArea, priceRange, onPriceRangeChange, onClose } = props;
  const { t } = useTranslation();

  function applyPriceRange(nextPriceRange: AdPriceRange | null) {
    onPriceRangeChange(nextPriceRange);
    onClose();
  }

  // A sheet covers every screen, so it hides while the location picker is open.
  return (
    <Sheet
      isVisible={isVisible && searchArea.activity !== 'picking'}
      title={t('ads.filters.title')}
      onClose={onClose}
      testID="ad-filters"
    >
      <DistanceSection searchArea={searchArea} />
      <PriceRangeForm
        priceRange={priceRange}
        onApply={applyPriceRange}
        onReset={() => {
          void searchArea.selectRadius(null);
          applyPriceRange(null);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
