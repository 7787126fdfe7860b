import { isInCambodia, locationSchema } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PickedLocation, PickerRequest } from './pickLocation';
import { PinMap } from './PinMap';
import { PinSummary, PositionFailureNotice } from './PinSummary';
import type { usePin } from './usePin';
import { useReverseGeocode } from './useReverseGeocode';
import { Button, FormTextField, MapScreen, Notice, Tag } from '../../components';
import { useSchemaForm } from '../../services/forms';

const typedAddressSchema = z.object({
  text: locationSchema.shape.text,
  note: locationSchema.shape.note,
});
const namedPinSchema = typedAddressSchema.extend({ text: z.string() });

interface PinPanelProps {
  request: PickerRequest;
  pinState: ReturnType<typeof usePin>;
  /** The start of an address that the user chose to type, or null. */
  typedText: string | null;
  onConfirm: (location: PickedLocation) => void;
}

/** The map and the panel that confirms its pin. It asks for a typed address when a lookup fails. */
export function PinPanel({ request, pinState, typedText, onConfirm }: PinPanelProps) {
  const { t } = useTranslation();
  const { pin, isLocating, positionFailure } = pinState;
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const isInside = isInCambodia(pin);
  const isApproximate = pin.isApproximate ?? false;
  const geocode = useReverseGeocode(isInside && !pin.areaText ? pin : null);
  const pinText = pin.text ?? geocode.description?.text;
  const lacksName = geocode.hasFailed && pinText === undefined;
  const isTyping = typedText !== null || lacksName || (hasMapFailed && isApproximate);
  const form = useSchemaForm(isTyping ? typedAddressSchema : namedPinSchema, {
    text: typedText ?? pin.text ?? '',
    note: pin.note ?? '',
  });

  const confirmPin = form.handleSubmit(({ text, note }) =>
    onConfirm({
      lat: pin.lat,
      lng: pin.lng,
      text: isTyping ? text : (pinText ?? text),
      note,
      isApproximate,
      areaText: pin.areaText || geocode.description?.areaText || t('addresses.picker.country'),
    }),
  );

  return (
    <MapScreen
      renderMap={(insets) => (
        <PinMap
          camera={pinState.camera}
          insets={{ ...insets, top: 0 }}
          hasFailed={hasMapFailed}
          isLocating={isLocating}
          onCenterChange={pinState.dragTo}
          onLoadError={() => setHasMapFailed(true)}
          onLocate={pinState.jumpToCurrentPosition}
        />
      )}
      footer={
        <Button
          label={t('addresses.picker.confirm')}
          disabled={!isInside}
          isLoading={geocode.isLoading}
          onPress={() => void confirmPin()}
          testID="confirm-location"
        />
      }
    >
      {hasMapFailed && isTyping && (
        <Notice message={t('addresses.picker.mapFailed')} testID="map-failure" />
      )}
      {!hasMapFailed && lacksName && (
        <Notice message={t('addresses.picker.geocoderFailed')} testID="geocoder-failure" />
      )}
      {!isTyping && isApproximate && positionFailure && (
        <PositionFailureNotice failure={positionFailure} />
      )}
      {!isInside && <Notice tone="error" message={t('errors.outside_cambodia')} />}
      {isInside && !isTyping && <PinSummary text={pinText} isMovable={!hasMapFailed} />}
      {isTyping && (
        <FormTextField
          control={form.control}
          name="text"
          label={t('addresses.form.text')}
          placeholder={t('addresses.picker.typedPlaceholder')}
          testID="typed-address"
        />
      )}
      {isApproximate && (
        <Tag tone="warning" icon="location" label={t('common.route.approximate')} />
      )}
      {request.asksForNote && (
        <FormTextField
          isLabelHidden
          control={form.control}
          name="note"
          label={t('addresses.form.note')}
          placeholder={t('addresses.form.note')}
          testID="location-note"
        />
      )}
    </MapScreen>
  );
}
