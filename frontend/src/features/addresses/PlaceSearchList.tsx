import {
  countCodePoints,
  formatCoordinates,
  MAX_NOTE_LENGTH,
  MIN_PLACE_QUERY_LENGTH,
  parsePastedLocation,
  type Coordinates,
  type Location,
  type PastedLocation,
} from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KnownPlaceRows } from './KnownPlaceRows';
import { useKnownPlaces } from './knownPlaces';
import { PlaceResults } from './PlaceResults';
import type { Pin } from './usePin';
import { AppText, ListRow, Notice, useBottomPadding } from '../../components';
import { spacing } from '../../theme';

interface PlaceSearchListProps {
  query: string;
  near: Coordinates;
  offersSavedAddresses: boolean;
  onSelectPin: (pin: Pin) => void;
  onSelectKnownPlace: (location: Location) => void;
  onLocate: () => void;
  onShowMap: () => void;
  onTypeAddress: () => void;
}

function PastedResult({
  pasted,
  onSelectPin,
}: { pasted: PastedLocation } & Pick<PlaceSearchListProps, 'onSelectPin'>) {
  const { t } = useTranslation();
  if (pasted.kind === 'outside_cambodia') return <Notice message={t('errors.outside_cambodia')} />;
  if (pasted.kind === 'link_without_coordinates') {
    return <Notice message={t('addresses.picker.linkWithoutCoordinates')} />;
  }
  return (
    <ListRow
      icon="pin"
      title={t('addresses.picker.pastedPin')}
      subtitle={formatCoordinates(pasted.position)}
      onPress={() => onSelectPin(pasted.position)}
      testID="place-result-0"
    />
  );
}

function Shortcuts(props: PlaceSearchListProps) {
  const { t } = useTranslation();
  const { saved, recent } = useKnownPlaces();
  return (
    <>
      <View>
        <ListRow
          icon="navigate"
          title={t('addresses.picker.currentLocation')}
          onPress={props.onLocate}
          testID="use-current-location"
        />
        <ListRow
          icon="map"
          title={t('addresses.picker.chooseOnMap')}
          onPress={props.onShowMap}
          testID="choose-on-map"
        />
        <ListRow
          icon="create"
          title={t('addresses.picker.typeAddress')}
          onPress={props.onTypeAddress}
          testID="type-address"
        />
      </View>
      {props.offersSavedAddresses && (
        <KnownPlaceRows
          heading={t('addresses.picker.saved')}
          places={saved}
          onSelect={props.onSelectKnownPlace}
        />
      )}
      <KnownPlaceRows
        heading={t('addresses.picker.recent')}
        places={recent}
        onSelect={props.onSelectKnownPlace}
      />
      <AppText variant="caption" color="textSecondary">
        {t('addresses.picker.searchHint')}
      </AppText>
    </>
  );
}

function ListContent(props: PlaceSearchListProps) {
  const { t } = useTranslation();
  const { query, near, onSelectPin, onTypeAddress } = props;
  const pasted = parsePastedLocation(query);
  if (pasted) return <PastedResult pasted={pasted} onSelectPin={onSelectPin} />;
  if (countCodePoints(query) < MIN_PLACE_QUERY_LENGTH) return <Shortcuts {...props} />;
  return (
    <>
      <PlaceResults query={query.slice(0, MAX_NOTE_LENGTH)} near={near} onSelect={onSelectPin} />
      <ListRow
        icon="create"
        title={t('addresses.picker.useTyped', { text: query })}
        subtitle={t('addresses.picker.useTypedHint')}
        onPress={onTypeAddress}
        testID="type-address"
      />
    </>
  );
}

/** Replaces the picker's map while the user searches. */
export function PlaceSearchList(props: PlaceSearchListProps) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <ListContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
