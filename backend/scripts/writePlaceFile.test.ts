import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writePlaceFile } from './writePlaceFile';
import type { Place } from '../src/places/placeIndex';

const CAFE = { id: 'cafe', kind: 'cafe', nameEn: 'Test Café', lat: 11.5505, lng: 104.9246 };

let directory: string;
const getOutputPath = () => path.join(directory, 'output.json');

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'places-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function buildFromText(text: string): Promise<Place[]> {
  const inputPath = path.join(directory, 'input.json');
  await writeFile(inputPath, text);
  await writePlaceFile(getOutputPath(), inputPath);
  return JSON.parse(await readFile(getOutputPath(), 'utf8')) as Place[];
}

const buildFromRows = (rows: unknown) => buildFromText(JSON.stringify(rows));
const filterByName = (places: Place[], name: string) =>
  places.filter(({ names }) => names.en === name);

describe('writePlaceFile', () => {
  it('gives a row without parentId the nearest sangkat', async () => {
    const places = await buildFromRows([CAFE]);
    const [cafe] = filterByName(places, 'Test Café');
    expect(places[cafe?.areaIndex ?? -1]?.names.en).toBe('BKK 1');
  });

  it('merges a row that repeats a place of the project list', async () => {
    const market = {
      ...CAFE,
      kind: 'market',
      nameEn: 'Central Market',
      aliases: ['Yellow Dome'],
      lat: 11.5697,
      lng: 104.9211,
    };
    const markets = filterByName(await buildFromRows([market]), 'Central Market');
    expect(markets.map(({ searchKeys }) => searchKeys)).toEqual([
      expect.stringContaining('|yellow dome|'),
    ]);
  });

  it('reads a file that starts with a byte order mark', async () => {
    const places = await buildFromText(`\ufeff${JSON.stringify([CAFE])}`);
    expect(filterByName(places, 'Test Café')).toHaveLength(1);
  });

  it('keeps the output when no input changed', async () => {
    await buildFromRows([CAFE]);
    const { mtimeMs } = await stat(getOutputPath());
    await buildFromRows([CAFE]);
    expect((await stat(getOutputPath())).mtimeMs).toBe(mtimeMs);
  });

  it('rebuilds the output when the input changed', async () => {
    await buildFromRows([CAFE]);
    const places = await buildFromRows([{ ...CAFE, nameEn: 'Renamed Café' }]);
    expect(filterByName(places, 'Renamed Café')).toHaveLength(1);
  });

  it.each([
    [[{ ...CAFE, lat: 104.9 }], 'row 1: lat is 104.9'],
    [[CAFE, { ...CAFE, id: 'other', nameEn: undefined }], 'row 2: nameEn is missing'],
    [[{ ...CAFE, kind: 'casino' }], 'row 1: kind is "casino"'],
    [[CAFE, CAFE], 'row 1: id "cafe" is repeated'],
    [[{ ...CAFE, parentId: 'unknown' }], 'row 1: parentId "unknown"'],
    [[{ ...CAFE, parentId: 'cafe' }], 'parentId of "cafe" forms a cycle'],
    [{ places: [CAFE] }, 'must be an array'],
  ])('rejects invalid rows %#: %j', async (rows, expectedMessage) => {
    await expect(buildFromRows(rows)).rejects.toThrow(expectedMessage);
  });

  it('rejects a file that is not JSON', async () => {
    await expect(buildFromText('id,kind\n1,cafe')).rejects.toThrow('must be a JSON array in UTF-8');
  });

  it('rejects a path that does not exist', async () => {
    await expect(
      writePlaceFile(getOutputPath(), path.join(directory, 'missing.json')),
    ).rejects.toThrow(/PLACES_FILE is .*missing\.json/);
  });
});
