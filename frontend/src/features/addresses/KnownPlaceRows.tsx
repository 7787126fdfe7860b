import type { Location } from '@super-delivery/domain';
import { View } from 'react-native';

import type { KnownPlace } from './knownPlaces';
import { AppText, ListRow } from '../../components';

interface KnownPlaceRowsProps {
  heading?: string;
  places: KnownPlace[];
  onSelect: (location: Location) => void;
}

export function KnownPlaceRows({ heading, places, onSelect }: KnownPlaceRowsProps) {
  if (places.length === 0) return null;
  return (
    <View>
      {heading && (
        <AppText role="heading" variant="overline" color="primary">
          {heading}
        </AppText>
      )}
      {places.map(({ key, location, ...row }) => (
        <ListRow key={key} {...row} onPress={() => onSelect(location)} testID={`place-${key}`} />
      ))}
    </View>
  );
}
