import type { MapViewProps } from '@super-delivery/frontend/src/services/map';
import { View } from 'react-native';

export function PreviewMap(_props: MapViewProps) {
  return <View style={{ flex: 1, backgroundColor: '#EEEBE2' }} testID="map" />;
}
