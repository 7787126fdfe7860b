import { MAX_DELIVERY_RADIUS_KM, type Location } from '@super-delivery/domain';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, ListRow, Row } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { pickLocation } from '../../addresses/pickLocation';
import { FieldGroup } from '../FieldGroup';

const RADIUS_OPTIONS_KM = [1, 2, 3, 5, 7, 10, 12, MAX_DELIVERY_RADIUS_KM];
const PREVIEW_ZOOM = 15;

interface LocationFieldProps {
  value: Location | null;
  onChange: (location: Location) => void;
  error?: string;
}

export function LocationField({ value, onChange, error }: LocationFieldProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [hasMapFailed, setHasMapFailed] = useState(false);

  async function changeLocation() {
    const location = await pickLocation({ title: t('merchant.store.location'), initial: value });
    if (location) onChange(location);
  }

  return (
    <FieldGroup label={t('merchant.store.location')} error={error}>
      <Card style={styles.card}>
        {value && !hasMapFailed && (
          <View style={styles.map}>
            <MapView
              isInteractive={false}
              camera={{ center: value, zoom: PREVIEW_ZOOM }}
              markers={[{ id: 'store', kind: 'store', position: value }]}
              onLoadError={() => setHasMapFailed(true)}
            />
          </View>
        )}
        <View style={styles.address}>
          <ListRow
            icon="location-outline"
            title={value?.text ?? t('merchant.store.pickLocation')}
            subtitle={t(
              value?.isApproximate ? 'common.route.approximate' : 'merchant.store.locationHint',
            )}
            onPress={() => void changeLocation()}
            testID="store-location"
          />
        </View>
      </Card>
    </FieldGroup>
  );
}

export function RadiusField(props: { value: number; onChange: (radiusKm: number) => void }) {
  const { t } = useTranslation();
  // A stored radius that is not a preset stays selectable.
  const [options] = useState(() => uniq([...RADIUS_OPTIONS_KM, props.value]).sort((a, b) => a - b));
  return (
    <FieldGroup label={t('merchant.store.radius')}>
      <Row wrap role="radiogroup" style={styles.radiusOptions}>
        {options.map((radiusKm) => (
          <Chip
            key={radiusKm}
            label={t('common.units.kilometers', { value: radiusKm })}
            isSelected={radiusKm === props.value}
            onPress={() => props.onChange(radiusKm)}
            style={styles.radiusOption}
            testID={`store-radius-${radiusKm}`}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: 140, pointerEvents: 'none' },
  address: { paddingHorizontal: spacing.lg },
  radiusOptions: { columnGap: spacing.xs },
  radiusOption: { minWidth: '22%', flexGrow: 1 },
});
