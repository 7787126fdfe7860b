import { useTranslation } from 'react-i18next';

import { PinMap } from './PinMap';
import { PinSummary, PositionFailureNotice } from './PinSummary';
import type { usePin } from './usePin';
import type { usePinForm } from './usePinForm';
import { Button, FormTextField, MapScreen, Notice, Tag } from '../../components';

interface PinPanelProps {
  pinState: ReturnType<typeof usePin>;
  form: ReturnType<typeof usePinForm>;
  asksForNote: boolean;
}

/** The map and the panel that confirms its pin. */
export function PinPanel({ pinState, form, asksForNote }: PinPanelProps) {
  const { t } = useTranslation();
  const { isLocating, positionFailure } = pinState;
  const { pinText, isInside, isApproximate, isTyping, lacksName, hasMapFailed } = form;
  return (
    <MapScreen
      renderMap={(insets) => (
        <PinMap
          camera={pinState.camera}
          insets={{ ...insets, top: 0 }}
          hasFailed={hasMapFailed}
          isLocating={isLocating}
          onCenterChange={pinState.dragTo}
          onLoadError={form.reportMapFailure}
          onLocate={pinState.jumpToCurrentPosition}
        />
      )}
      footer={
        <Button
          label={t('addresses.picker.confirm')}
          disabled={!isInside}
          isLoading={form.isNaming}
          onPress={() => void form.confirmPin()}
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
      {asksForNote && (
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
