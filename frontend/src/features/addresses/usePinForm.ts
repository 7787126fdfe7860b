import { isInCambodia, locationSchema, type Location } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PickedLocation } from './pickLocation';
import type { Pin } from './usePin';
import { useReverseGeocode } from './useReverseGeocode';
import { useSchemaForm } from '../../services/forms';

const typedAddressSchema = z.object({
  text: locationSchema.shape.text,
  note: locationSchema.shape.note,
});
const namedPinSchema = typedAddressSchema.extend({ text: z.string() });

interface PinFormOptions {
  pin: Pin;
  initial?: Location | null;
  onConfirm: (location: PickedLocation) => void;
}

/** The text and the note of `pin`. The user types the text by choice, or when a lookup fails. */
export function usePinForm({ pin, initial, onConfirm }: PinFormOptions) {
  const { t } = useTranslation();
  const [choseTyping, setChoseTyping] = useState(false);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const isInside = isInCambodia(pin);
  const isApproximate = pin.isApproximate ?? false;
  const geocode = useReverseGeocode(isInside && !pin.areaText ? pin : null);
  const pinText = pin.text ?? geocode.description?.text;
  const lacksName = geocode.hasFailed && pinText === undefined;
  const isTyping = choseTyping || lacksName || (hasMapFailed && isApproximate);
  const form = useSchemaForm(isTyping ? typedAddressSchema : namedPinSchema, {
    text: initial?.text ?? '',
    note: initial?.note ?? '',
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

  function startTyping(text: string) {
    setChoseTyping(true);
    if (text !== '') form.setValue('text', text);
  }

  /** The note of the initial place does not describe another place, unless the user edited it. */
  function resetForPin({ note }: Pin) {
    setChoseTyping(false);
    if (note || form.getValues('note') === initial?.note) form.setValue('note', note ?? '');
  }

  return {
    control: form.control,
    pinText,
    isInside,
    isApproximate,
    isTyping,
    isNaming: geocode.isLoading,
    lacksName,
    hasMapFailed,
    reportMapFailure: () => setHasMapFailed(true),
    startTyping,
    resetForPin,
    confirmPin,
  };
}
