import type { Vehicle } from '@super-delivery/domain';
import { StyleSheet, View } from 'react-native';

import { Icon, Illustration, type IconName } from '../../components';
import type { MapMarker } from '../../services/map';
import { colors, radius, shadows, type ColorName } from '../../theme';

/** Every badge is centred in a square of this size, whose centre is the marker's position. */
export const MARKER_SIZE = 72;

const STOP_BADGES = {
  store: { icon: 'storefront', color: 'textPrimary' },
  home: { icon: 'home', color: 'primary' },
  person: { icon: 'person', color: 'primary' },
  parcel: { icon: 'cube', color: 'primary' },
  flag: { icon: 'flag', color: 'textPrimary' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function DriverBadge({ vehicle, heading }: { vehicle: Vehicle; heading: number }) {
  // The vehicle illustrations face west.
  const isMirrored = heading > 0 && heading < 180;
  return (
    <>
      <View style={styles.halo} />
      <View style={[styles.pointerOrbit, { transform: [{ rotate: `${heading}deg` }] }]}>
        <View style={styles.pointer} />
      </View>
      <View style={styles.driver}>
        <Illustration name={vehicle} size={32} style={isMirrored && styles.mirrored} />
      </View>
    </>
  );
}

function StopBadge({ icon, color }: { icon: IconName; color: ColorName }) {
  return (
    <View style={[styles.stop, { backgroundColor: colors[color] }]}>
      <Icon name={icon} size={17} color="textInverse" />
    </View>
  );
}

export function MarkerBadge({ marker }: { marker: MapMarker }) {
  return (
    <View style={styles.frame} testID={`map-marker-${marker.kind}`}>
      {marker.kind === 'driver' ? (
        <DriverBadge vehicle={marker.vehicle} heading={marker.heading} />
      ) : (
        <StopBadge {...STOP_BADGES[marker.kind]} />
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;
const disc = { ...centered, borderRadius: radius.pill, boxShadow: shadows.floating };

const styles = StyleSheet.create({
  frame: { ...centered, width: MARKER_SIZE, height: MARKER_SIZE, pointerEvents: 'none' },
  stop: { ...disc, width: 38, height: 38, borderWidth: 3, borderColor: colors.surface },
  driver: { ...disc, width: 50, height: 50, backgroundColor: colors.surface },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
    opacity: 0.25,
  },
  pointerOrbit: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  pointer: {
    width: 14,
    height: 14,
    marginTop: 5,
    borderTopLeftRadius: 3,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
