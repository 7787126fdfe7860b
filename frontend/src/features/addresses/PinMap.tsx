import type { Coordinates } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, IllustrationTile } from '../../components';
import type { MapCamera, MapViewProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { colors, radius, shadows, spacing } from '../../theme';

const PIN_HEAD_SIZE = 40;
const PIN_STEM_HEIGHT = 16;
const PIN_BASE_SIZE = 10;

interface PinMapProps {
  camera: MapCamera;
  insets: NonNullable<MapViewProps['insets']>;
  hasFailed: boolean;
  isLocating: boolean;
  onCenterChange: (center: Coordinates) => void;
  onLoadError: () => void;
  onLocate: () => void;
}

/** A map that moves under a fixed pin. */
export function PinMap({ hasFailed, isLocating, onLocate, ...mapProps }: PinMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { insets } = mapProps;
  return (
    <>
      {!hasFailed && <MapView {...mapProps} />}
      <View style={[styles.overlay, insets]}>
        {hasFailed ? (
          <IllustrationTile isRound name="map" tint="express" size={96} />
        ) : (
          <View style={styles.pin}>
            <View style={styles.head}>
              <Icon name="ellipse" size={13} color="textInverse" />
            </View>
            <View style={styles.stem} />
            <View style={styles.base} />
          </View>
        )}
      </View>
      <IconButton
        icon="navigate"
        color="primary"
        label={t('addresses.picker.currentLocation')}
        disabled={isLocating}
        style={[styles.locateButton, { bottom: insets.bottom + spacing.xxl }]}
        onPress={onLocate}
        testID="use-current-location"
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The margin puts the centre of the base at the centre of the overlay.
  pin: { alignItems: 'center', marginBottom: PIN_HEAD_SIZE + PIN_STEM_HEIGHT },
  head: {
    width: PIN_HEAD_SIZE,
    height: PIN_HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  stem: { width: 3, height: PIN_STEM_HEIGHT, backgroundColor: colors.primary },
  base: {
    width: PIN_BASE_SIZE,
    height: PIN_BASE_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  locateButton: { position: 'absolute', right: spacing.screen, boxShadow: shadows.floating },
});
