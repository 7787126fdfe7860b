import { HOUR_MS, SECOND_MS } from '@super-delivery/domain';
import { act, render, screen } from '@testing-library/react-native';

import { OfferCountdown } from './OfferCountdown';
import '../../i18n';
import { recordServerTime } from '../../services/serverClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([HOUR_MS, -HOUR_MS])('counts down correctly with a clock offset of %d ms', (offsetMs) => {
  const serverTime = Date.now() + offsetMs;
  recordServerTime(serverTime);
  render(<OfferCountdown expiresAt={serverTime + 23 * SECOND_MS} />);

  act(() => jest.advanceTimersByTime(3 * SECOND_MS));

  expect(screen.getByTestId('offer-countdown')).toHaveTextContent('20');
});
