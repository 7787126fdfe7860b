import type { Location } from '@super-delivery/domain';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { addRecentPlace } from './knownPlaces';
import { getPickerRequest, type PickedLocation, type PickerRequest } from './pickLocation';
import { PinPanel } from './PinPanel';
import { PlaceSearchList } from './PlaceSearchList';
import { usePin, type Pin } from './usePin';
import { Screen, ScreenHeader, SearchField } from '../../components';
import { goBack } from '../../services/navigation';
import { radius, spacing } from '../../theme';

function LocationPicker({ request }: { request: PickerRequest }) {
  const { t } = useTranslation();
  const pinState = usePin(request);
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(request.isTripStop);
  const [typedText, setTypedText] = useState<string | null>(null);

  function finish(location: PickedLocation) {
    // A double tap must not leave the calling screen too.
    if (getPickerRequest() !== request) return;
    addRecentPlace(location);
    goBack();
    request.resolve(location);
  }

  function showMap(nextTypedText: string | null = null) {
    Keyboard.dismiss();
    setIsSearching(false);
    setQuery('');
    setTypedText(nextTypedText);
  }

  function selectPin(pin: Pin) {
    pinState.jumpTo(pin);
    showMap();
  }

  function selectKnownPlace(location: Location) {
    if (request.isTripStop) finish({ ...location, areaText: '' });
    else selectPin(location);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen header={<ScreenHeader title={request.title} />} testID="pick-location-screen">
        <View style={styles.search}>
          <SearchField
            placeholder={t('addresses.picker.searchPlaceholder')}
            value={query}
            autoFocus={request.isTripStop}
            onChangeText={setQuery}
            onFocus={() => setIsSearching(true)}
            testID="place-search"
          />
        </View>
        {isSearching || query !== '' ? (
          <PlaceSearchList
            query={query.trim()}
            near={pinState.origin}
            offersSavedAddresses={request.offersSavedAddresses ?? true}
            onSelectPin={selectPin}
            onSelectKnownPlace={selectKnownPlace}
            onShowMap={() => selectPin(pinState.pin)}
            onLocate={() => {
              selectPin(pinState.pin);
              void pinState.jumpToCurrentPosition();
            }}
            onTypeAddress={() => {
              pinState.jumpToFallback();
              showMap(query.trim());
            }}
          />
        ) : (
          <View style={styles.map}>
            <PinPanel
              request={request}
              pinState={pinState}
              typedText={typedText}
              onConfirm={finish}
            />
          </View>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function PickLocationScreen() {
  const [request] = useState(getPickerRequest);
  useEffect(() => () => request?.resolve(null), [request]);
  return request ? <LocationPicker request={request} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  map: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
