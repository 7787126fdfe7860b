import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import {
  createExpoLocationService,
  FIX_TIMEOUT_MS,
  TRACKING_TASK_NAME,
} from './expoLocationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual<typeof Location>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const location = jest.mocked(Location);
const taskManager = jest.mocked(TaskManager);

function createLocation(
  timestamp: number,
  coords: Partial<Location.LocationObjectCoords> = {},
): Location.LocationObject {
  const defaults = {
    latitude: 11.55,
    longitude: 104.92,
    altitude: null,
    accuracy: 5,
    altitudeAccuracy: null,
  };
  return { timestamp, coords: { ...defaults, heading: 90, speed: 6, ...coords } };
}

async function executeTask(
  locations: Location.LocationObject[],
  error: TaskManager.TaskManagerError | null = null,
) {
  const [, executor] = taskManager.defineTask.mock.lastCall ?? [];
  await executor?.({
    data: error ? null : { locations },
    error,
    executionInfo: { eventId: '1', taskName: TRACKING_TASK_NAME },
  });
}

async function startTracking() {
  const service = createExpoLocationService();
  const onFix = jest.fn();
  await service.startTracking({ notificationTitle: 'Online', notificationBody: 'Sharing', onFix });
  return { service, onFix };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

describe('createExpoLocationService', () => {
  it.each([
    [Location.PermissionStatus.GRANTED, 'granted'],
    [Location.PermissionStatus.DENIED, 'denied'],
    [Location.PermissionStatus.UNDETERMINED, 'undetermined'],
  ])('maps the permission status %s', async (status, expected) => {
    location.getForegroundPermissionsAsync.mockResolvedValue({
      status,
      granted: expected === 'granted',
      canAskAgain: true,
      expires: 'never',
    });
    await expect(createExpoLocationService().getPermission()).resolves.toBe(expected);
  });

  it('returns a recent cached fix with a whole-millisecond time', async () => {
    location.getLastKnownPositionAsync.mockResolvedValue(createLocation(1000.4));
    await expect(createExpoLocationService().getCurrentFix()).resolves.toEqual({
      lat: 11.55,
      lng: 104.92,
      heading: 90,
      time: 1000,
    });
  });

  it('rejects getCurrentFix after the timeout', async () => {
    jest.useFakeTimers();
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    const assertion = expect(createExpoLocationService().getCurrentFix()).rejects.toThrow(
      'timed out',
    );
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    await assertion;
  });

  it('starts updates that continue in the background on both platforms', async () => {
    await startTracking();
    expect(location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      TRACKING_TASK_NAME,
      {
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Online', notificationBody: 'Sharing' },
      },
    ]);
  });

  it('reports only the latest fix of a batch', async () => {
    const { onFix } = await startTracking();
    await executeTask([createLocation(2000), createLocation(1000)]);
    expect(onFix.mock.calls).toMatchObject([[{ time: 2000 }]]);
  });

  it.each([-1, 0])('keeps the heading when a phone at rest reports %d', async (heading) => {
    const { onFix } = await startTracking();
    await executeTask([createLocation(1000)]);
    await executeTask([createLocation(2000, { heading, speed: 0 })]);
    expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining({ heading: 90, time: 2000 }));
  });

  it('reports no fix for a task error', async () => {
    const { onFix } = await startTracking();
    await executeTask([], { code: 0, message: 'location unknown' });
    expect(onFix).not.toHaveBeenCalled();
  });

  it('reports no fix after stopTracking', async () => {
    const { service, onFix } = await startTracking();
    await service.stopTracking();
    await executeTask([createLocation(1000)]);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('stops a task that the system restored after a restart', async () => {
    taskManager.isTaskRegisteredAsync.mockResolvedValue(true);
    createExpoLocationService();
    await executeTask([createLocation(1000)]);
    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TRACKING_TASK_NAME);
  });

  it('does not stop a task that is not registered', async () => {
    taskManager.isTaskRegisteredAsync.mockResolvedValue(false);
    await createExpoLocationService().stopTracking();
    expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
