import {
  coordinatesSchema,
  PHNOM_PENH_CENTRE,
  type Coordinates,
  type Language,
} from '@super-delivery/domain';
import fc from 'fast-check';

import { createPlaceIndex, type PlaceIndex } from './placeIndex';
import { describePosition } from './reverseGeocode';
import { findPlaces } from './searchPlaces';
import { buildPlaceList } from '../../scripts/places/buildPlaceList';
import { PROJECT_LIST_PATH, readPlaceRows, readTownRows } from '../../scripts/places/placeRows';

const BKK_1 = { lat: 11.5519, lng: 104.9235 };
const SIEM_REAP = { lat: 13.36, lng: 103.86 };

let places: PlaceIndex;
beforeAll(async () => {
  places = createPlaceIndex(
    buildPlaceList([await readPlaceRows(PROJECT_LIST_PATH), await readTownRows()]),
  );
});

function searchNames(query: string, near: Coordinates = BKK_1, language: Language = 'en') {
  return findPlaces(places, { query, near, language }).map(({ name }) => name);
}

describe('findPlaces', () => {
  it.each([
    ['st 106', 'Street 106'],
    ['St.106', 'Street 106'],
    ['street 106', 'Street 106'],
    ['ផ្លូវ ១០៦', 'Street 106'],
    ['ផ្លូវលេខ១០៦', 'Street 106'],
    ['#12, St 302', 'Street 302'],
    ['monivong blvd', 'Monivong Boulevard'],
    ['russian market', 'Russian Market'],
    ['market russian', 'Russian Market'],
    ['toul tompong', 'Russian Market'],
    ['psar thmei', 'Central Market'],
    ['vat phnum', 'Wat Phnom'],
    ['o russei market', 'Orussey Market'],
    ['bkk1', 'BKK 1'],
    ['calmet', 'Calmette Hospital'],
    ['ផ្សារ\u200bទួល ទំពូង', 'Russian Market'],
    ['ផ្សារកណ្តាល', 'Kandal Market'],
    ['mondulkiri', 'Sen Monorom'],
    ['airport', 'Techo International Airport'],
    ['veun sai', 'Veun Sai'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('matches another romanization of a name', () => {
    expect(searchNames('tuol tom poung')).toEqual(
      expect.arrayContaining(['Russian Market', 'Toul Tom Poung']),
    );
  });

  it('ranks the nearer of two places with one name first', () => {
    const [first] = findPlaces(places, { query: 'old market', near: SIEM_REAP, language: 'en' });
    expect(first?.areaText).toContain('Siem Reap');
  });

  it('narrows a name by the city that follows it', () => {
    const results = findPlaces(places, {
      query: 'old market siem reap',
      near: BKK_1,
      language: 'en',
    });
    expect(results.map(({ text }) => text)).toEqual(['Old Market, Svay Dangkum, Siem Reap']);
  });

  it('returns names in the requested language', () => {
    expect(searchNames('russian market', BKK_1, 'km')[0]).toBe('ផ្សារទួលទំពូង');
  });

  it('returns at most 10 results', () => {
    expect(searchNames('market')).toHaveLength(10);
  });

  it.each(['zzzqx', '||', '🍜🍜', '..'])('returns no result for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it('returns only positions that an order accepts, for any query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) =>
        findPlaces(places, { query, near: BKK_1, language: 'en' }).every(
          (place) => coordinatesSchema.safeParse(place).success,
        ),
      ),
      { seed: 1 },
    );
  });
});

describe('describePosition', () => {
  const BESIDE_RUSSIAN_MARKET = { lat: 11.5409, lng: 104.9145 };

  it('names the landmark, the sangkat and the city', () => {
    expect(describePosition(places, { position: BESIDE_RUSSIAN_MARKET, language: 'en' })).toEqual({
      text: 'Near Russian Market, Toul Tom Poung, Phnom Penh',
      areaText: 'Toul Tom Poung, Phnom Penh',
    });
  });

  it('writes the description in Khmer', () => {
    expect(describePosition(places, { position: BESIDE_RUSSIAN_MARKET, language: 'km' }).text).toBe(
      'ជិត ផ្សារទួលទំពូង, ទួលទំពូង, ភ្នំពេញ',
    );
  });

  it('names the sangkat at the centre of a city', () => {
    const { areaText } = describePosition(places, { position: PHNOM_PENH_CENTRE, language: 'en' });
    expect(areaText).toBe('Chaktomuk, Phnom Penh');
  });

  it('names no landmark when the nearest is over 300 m away', () => {
    const position = { lat: 11.585, lng: 104.895 };
    expect(describePosition(places, { position, language: 'en' }).text).toBe(
      'Boeung Kak 1, Phnom Penh',
    );
  });

  it('returns the coordinates when no place is within 25 km', () => {
    expect(describePosition(places, { position: { lat: 10, lng: 102.4 }, language: 'en' })).toEqual(
      {
        text: '10.00000, 102.40000',
        areaText: 'Cambodia',
      },
    );
  });
});
