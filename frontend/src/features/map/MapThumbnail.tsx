import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../../components';
import type { MapViewProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { colors, radius } from '../../theme';

type MapThumbnailProps = PropsWithChildren<Pick<MapViewProps, 'camera' | 'markers' | 'route'>>;

/** A still map for a scrolling form. `children` are drawn over it. */
export function MapThumbnail({ children, ...mapProps }: MapThumbnailProps) {
  const { MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.frame}>
      {hasFailed ? (
        <Illustration name="map" size={64} style={styles.fallback} />
      ) : (
        <MapView {...mapProps} isInteractive={false} onLoadError={() => setHasFailed(true)} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 168,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  fallback: { alignSelf: 'center' },
});
