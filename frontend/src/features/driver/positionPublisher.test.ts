import {
  HOUR_MS,
  IDLE_POSITION_INTERVAL_MS,
  JOB_POSITION_INTERVAL_MS,
  MINUTE_MS,
  SECOND_MS,
  type DriverPosition,
} from '@super-delivery/domain';

import { createPositionPublisher } from './positionPublisher';
import type { LocationFix } from '../../services/location';
import { recordServerTime } from '../../services/serverClock';

function createFix(lat = 11.55): LocationFix {
  return { lat, lng: 104.92, heading: 90, time: Date.now() };
}

/** Returns a publisher whose initial write has completed and is cleared from `writePosition`. */
async function startPublisher(intervalMs: number) {
  const dependencies = {
    getCurrentFix: jest.fn(() => Promise.resolve(createFix())),
    writePosition: jest.fn((_position: DriverPosition) => Promise.resolve()),
    onError: jest.fn(),
  };
  const publisher = createPositionPublisher(dependencies);
  publisher.publishEvery(intervalMs);
  await jest.advanceTimersByTimeAsync(0);
  dependencies.writePosition.mockClear();
  return { publisher, ...dependencies };
}

beforeEach(() => {
  jest.useFakeTimers();
  recordServerTime(Date.now());
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it.each([
  [JOB_POSITION_INTERVAL_MS, 20],
  [IDLE_POSITION_INTERVAL_MS, 4],
])('limits a fix per second at intervalMs %d to %d writes a minute', async (intervalMs, count) => {
  const { publisher, writePosition } = await startPublisher(intervalMs);
  setInterval(() => publisher.reportFix(createFix()), SECOND_MS);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(writePosition).toHaveBeenCalledTimes(count);
});

it('writes only the latest fix of an interval', async () => {
  const { publisher, writePosition } = await startPublisher(JOB_POSITION_INTERVAL_MS);
  publisher.reportFix(createFix(11.56));
  publisher.reportFix(createFix(11.57));

  await jest.advanceTimersByTimeAsync(JOB_POSITION_INTERVAL_MS);

  expect(writePosition.mock.calls.map(([position]) => position.lat)).toEqual([11.57]);
});

it('writes a heartbeat with a new fix time when no fix is reported', async () => {
  const { writePosition } = await startPublisher(IDLE_POSITION_INTERVAL_MS);

  await jest.advanceTimersByTimeAsync(IDLE_POSITION_INTERVAL_MS);

  expect(writePosition.mock.calls.map(([position]) => position.updatedAt)).toEqual([Date.now()]);
});

it('writes no heartbeat when getCurrentFix rejects', async () => {
  const { getCurrentFix, writePosition } = await startPublisher(IDLE_POSITION_INTERVAL_MS);
  getCurrentFix.mockRejectedValue(new Error('no fix'));

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(writePosition).not.toHaveBeenCalled();
});

it('starts no write while one is in flight', async () => {
  const { publisher, writePosition } = await startPublisher(JOB_POSITION_INTERVAL_MS);
  writePosition.mockReturnValue(new Promise(() => undefined));
  setInterval(() => publisher.reportFix(createFix()), SECOND_MS);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(writePosition).toHaveBeenCalledTimes(1);
});

it('writes again in the interval after a failed write', async () => {
  const { writePosition } = await startPublisher(JOB_POSITION_INTERVAL_MS);
  writePosition.mockRejectedValueOnce(new Error('timeout'));

  await jest.advanceTimersByTimeAsync(2 * JOB_POSITION_INTERVAL_MS);

  expect(writePosition).toHaveBeenCalledTimes(2);
});

it('sets updatedAt to the fix time on the server clock', async () => {
  const { publisher, writePosition } = await startPublisher(JOB_POSITION_INTERVAL_MS);
  recordServerTime(Date.now() - HOUR_MS);
  const fix = createFix();
  publisher.reportFix(fix);

  await jest.advanceTimersByTimeAsync(JOB_POSITION_INTERVAL_MS);

  expect(writePosition).toHaveBeenCalledWith(
    expect.objectContaining({ updatedAt: fix.time - HOUR_MS }),
  );
});

it('writes a reported fix while timers are suspended', async () => {
  const { publisher, writePosition } = await startPublisher(JOB_POSITION_INTERVAL_MS);
  jest.setSystemTime(Date.now() + JOB_POSITION_INTERVAL_MS);

  publisher.reportFix(createFix());

  expect(writePosition).toHaveBeenCalledTimes(1);
});

it('writes at once when the interval changes', async () => {
  const { publisher, writePosition } = await startPublisher(IDLE_POSITION_INTERVAL_MS);

  publisher.publishEvery(JOB_POSITION_INTERVAL_MS);
  await jest.advanceTimersByTimeAsync(0);

  expect(writePosition).toHaveBeenCalledTimes(1);
});

it('writes nothing after stop', async () => {
  const { publisher, writePosition } = await startPublisher(JOB_POSITION_INTERVAL_MS);

  publisher.stop();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  publisher.reportFix(createFix());

  expect(writePosition).not.toHaveBeenCalled();
});
