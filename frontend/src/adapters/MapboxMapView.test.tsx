import Mapbox, { type MapState } from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Ref } from 'react';

import { configureMapbox, MapboxMapView } from './MapboxMapView';
import type { MapViewProps } from '../services/map';

const mockSetCamera = jest.fn();

// The library's components need its native module, so each becomes a view that keeps its props.
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  const createView = (testID: string) =>
    function FakeView(props: object) {
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: {
      setAccessToken: jest.fn(() => Promise.resolve(null)),
      setTelemetryEnabled: jest.fn(),
    },
    StyleURL: { Street: 'mapbox://styles/mapbox/streets-v11' },
    MapView: View,
    MarkerView: createView('marker'),
    ShapeSource: createView('source'),
    LineLayer: View,
    FillLayer: View,
    Camera({ ref }: { ref: Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
  };
});

const CENTER = { lat: 11.55, lng: 104.92 };
const CAMERA = { center: CENTER, zoom: 15 };

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<MapboxMapView camera={CAMERA} {...props} />);
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
}

function emitMapEvent(name: string, isGestureActive = false) {
  const center = [104.93, 11.56];
  const state: MapState = {
    properties: { center, bounds: { ne: center, sw: center }, zoom: 15, heading: 0, pitch: 0 },
    gestures: { isGestureActive },
  };
  fireEvent(screen.getByTestId('mapbox'), name, state);
}

beforeEach(() => jest.clearAllMocks());

describe('configureMapbox', () => {
  it('disables telemetry after the token is set', async () => {
    configureMapbox('pk.test');
    expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
    await waitFor(() => expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false));
  });
});

describe('MapboxMapView', () => {
  it('centres the camera between the insets, longitude first', () => {
    renderMap({ insets: { top: 60, bottom: 32 } });
    expect(mockSetCamera.mock.lastCall).toMatchObject([
      {
        centerCoordinate: [104.92, 11.55],
        zoomLevel: 15,
        padding: { paddingTop: 60, paddingBottom: 32 },
      },
    ]);
  });

  it('does not move for an equal camera', () => {
    renderMap();
    screen.rerender(<MapboxMapView camera={{ center: { ...CENTER }, zoom: 15 }} />);
    expect(mockSetCamera).toHaveBeenCalledTimes(1);
  });

  it('returns to the camera when its revision changes', () => {
    renderMap();
    emitMapEvent('cameraChanged', true);
    screen.rerender(<MapboxMapView camera={{ ...CAMERA, revision: 1 }} />);
    expect(mockSetCamera).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({ centerCoordinate: [104.92, 11.55] }),
    );
  });

  it('keeps the position that the user chose when the insets change', () => {
    renderMap();
    emitMapEvent('cameraChanged', true);
    screen.rerender(<MapboxMapView camera={CAMERA} insets={{ top: 0, bottom: 80 }} />);
    expect(mockSetCamera).toHaveBeenLastCalledWith(expect.not.objectContaining({ zoomLevel: 15 }));
  });

  it('reports the centre once when a gesture has settled', () => {
    const onCenterChange = jest.fn();
    renderMap({ onCenterChange });
    emitMapEvent('cameraChanged', true);
    emitMapEvent('mapIdle');
    emitMapEvent('mapIdle');
    expect(onCenterChange.mock.calls).toEqual([[{ lat: 11.56, lng: 104.93 }]]);
  });

  it('does not report a camera animation as a gesture', () => {
    const onCenterChange = jest.fn();
    renderMap({ onCenterChange });
    emitMapEvent('cameraChanged');
    emitMapEvent('mapIdle');
    expect(onCenterChange).not.toHaveBeenCalled();
  });

  it('reports a loading error before the first load', () => {
    const onLoadError = jest.fn();
    renderMap({ onLoadError });
    emitMapEvent('mapLoadingError');
    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('ignores a loading error after the first load', () => {
    const onLoadError = jest.fn();
    renderMap({ onLoadError });
    emitMapEvent('didFinishLoadingMap');
    emitMapEvent('mapLoadingError');
    expect(onLoadError).not.toHaveBeenCalled();
  });

  it('positions a marker that stays visible beside another', async () => {
    renderMap({ markers: [{ id: 'home', kind: 'home', position: CENTER }] });
    expect((await screen.findByTestId('marker')).props).toMatchObject({
      coordinate: [104.92, 11.55],
      allowOverlap: true,
    });
  });

  it('draws no line for a route of one point', () => {
    renderMap({ route: [CENTER] });
    expect(screen.queryByTestId('source')).toBeNull();
  });
});
