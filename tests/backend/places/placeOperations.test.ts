import { createUser } from '../../../dev/seed/accounts';
import { TEST_POSITION } from '../../../dev/testLogins';
import { setUpBackend } from '../../support/testBackend';

const backend = setUpBackend();
const searchInput = { query: 'russian market', near: TEST_POSITION, language: 'en' } as const;

describe('searchPlaces', () => {
  it('searches the list that the build generated', async () => {
    const { id } = await createUser(backend, { role: 'merchant' });
    const { places } = await backend.call(id, 'searchPlaces', searchInput);
    expect(places[0]).toMatchObject({ kind: 'market', name: 'Russian Market' });
  });

  it('rejects a query of one character', async () => {
    const { id } = await createUser(backend);
    await expect(
      backend.call(id, 'searchPlaces', { ...searchInput, query: ' a ' }),
    ).rejects.toMatchObject({ errorReason: 'text_too_short' });
  });

  it('rejects a signed-out caller', async () => {
    await expect(backend.call(null, 'searchPlaces', searchInput)).rejects.toMatchObject({
      errorReason: 'unauthenticated',
    });
  });
});

describe('reverseGeocode', () => {
  it('names the area of a position', async () => {
    const { id } = await createUser(backend);
    const { areaText } = await backend.call(id, 'reverseGeocode', {
      position: TEST_POSITION,
      language: 'en',
    });
    expect(areaText).toBe('BKK 1, Phnom Penh');
  });

  it('rejects a position outside Cambodia', async () => {
    const { id } = await createUser(backend);
    const input = { position: { lat: 13.75, lng: 100.5 }, language: 'en' } as const;
    await expect(backend.call(id, 'reverseGeocode', input)).rejects.toMatchObject({
      errorReason: 'outside_cambodia',
    });
  });
});
