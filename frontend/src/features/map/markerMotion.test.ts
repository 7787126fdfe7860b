import { JOB_POSITION_INTERVAL_MS } from '@super-delivery/domain';
import { act, renderHook } from '@testing-library/react-native';

import { interpolatePose, useAnimatedMarker } from './markerMotion';
import type { MapMarker } from '../../services/map';

function createDriverMarker(lat: number): MapMarker {
  return {
    id: 'driver',
    kind: 'driver',
    vehicle: 'moto',
    heading: 0,
    position: { lat, lng: 104.9 },
  };
}

describe('interpolatePose', () => {
  it('turns through north from 350 to 10 degrees', () => {
    const position = { lat: 11.5, lng: 104.9 };
    expect(
      interpolatePose({ ...position, heading: 350 }, { ...position, heading: 10 }, 0.125).heading,
    ).toBe(0);
  });
});

describe('useAnimatedMarker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [0.5, 11.55],
    [1, 11.6],
  ])('after %d of the interval, has moved a driver to latitude %d', (fraction, expectedLat) => {
    const { result, rerender } = renderHook(useAnimatedMarker, {
      initialProps: createDriverMarker(11.5),
    });
    rerender(createDriverMarker(11.6));
    act(() => void jest.advanceTimersByTime(JOB_POSITION_INTERVAL_MS * fraction));
    expect(result.current.position.lat).toBeCloseTo(expectedLat, 2);
  });
});
