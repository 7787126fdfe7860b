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
import { usePinForm } from './usePinForm';
import { Screen, ScreenHeader, SearchField } from '../../components';
import { goBack } from '../../services/navigation';
import { radius, spacing } from '../../theme';

function LocationPicker({ request }: { request: PickerRequest }) {
  const { t } = useTranslation();
  const pinState = usePin(request);
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(request.isTripStop);
  const form = usePinForm({ pin: pinState.pin, initial: request.initial, onConfirm: finish });

  function finish(location: PickedLocation) {
    // A double tap must not leave the calling screen too.
    if (getPickerRequest() !== request) return;
    addRecentPlace(location);
    goBack();
    request.resolve(location);
  }

  function showMap() {
    Keyboard.dismiss();
    setIsSearching(false);
    setQuery('');
  }

  function selectPin(pin: Pin) {
    pinState.jumpTo(pin);
    form.resetForPin(pin);
    showMap();
  }

  function selectKnownPlace(location: Location) {
    if (request.isTripStop) finish({ ...location, areaText: '' });
    else selectPin(location);
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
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
            onShowMap={() => {
              // The map mounts again, at the camera, which a drag does not update.
              pinState.jumpTo(pinState.pin);
              showMap();
            }}
            onLocate={() => {
              selectPin(pinState.pin);
              void pinState.jumpToCurrentPosition();
            }}
            onTypeAddress={() => {
              pinState.jumpToFallback();
              form.startTyping(query.trim());
              showMap();
            }}
          />
        ) : (
          <View style={styles.map}>
            <PinPanel pinState={pinState} form={form} asksForNote={request.asksForNote ?? false} />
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
