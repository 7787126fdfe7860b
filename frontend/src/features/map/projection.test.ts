import { calculateViewport, projectCoordinates, unprojectPoint } from './projection';

const CENTRAL_MARKET = { lat: 11.5696, lng: 104.921 };
const RUSSIAN_MARKET = { lat: 11.5406, lng: 104.9148 };
const SIZE = { width: 390, height: 300 };

describe('unprojectPoint', () => {
  it('inverts projectCoordinates', () => {
    const { lat, lng } = unprojectPoint(projectCoordinates(CENTRAL_MARKET, 14), 14);
    expect(lat).toBeCloseTo(CENTRAL_MARKET.lat, 8);
    expect(lng).toBeCloseTo(CENTRAL_MARKET.lng, 8);
  });
});

describe('calculateViewport', () => {
  it('fits two positions with 48 points of padding', () => {
    const { zoom } = calculateViewport({ fit: [CENTRAL_MARKET, RUSSIAN_MARKET] }, SIZE);
    const height =
      projectCoordinates(RUSSIAN_MARKET, zoom).y - projectCoordinates(CENTRAL_MARKET, zoom).y;
    expect(height).toBeCloseTo(SIZE.height - 2 * 48);
  });

  it('limits the zoom for a single position', () => {
    expect(calculateViewport({ fit: [CENTRAL_MARKET] }, SIZE).zoom).toBe(14);
  });

  it('centres on Phnom Penh without positions', () => {
    expect(calculateViewport({ fit: [] }, SIZE).lat).toBeCloseTo(11.5564);
  });
});
