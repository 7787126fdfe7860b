import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { BASEMAP_FILE_NAME, createLinePath, type Basemap } from './drawing';
import { readDataDirectory, ROOT_DIRECTORY } from '../cli/environment';

const linesSchema = z.array(
  z.array(z.tuple([z.number(), z.number()]).transform(([lng, lat]) => ({ lat, lng }))),
);
const geoJsonSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ layer: z.string() }),
      geometry: z.object({
        coordinates: linesSchema.or(z.array(linesSchema).transform((polygons) => polygons.flat())),
      }),
    }),
  ),
});

async function readBasemap(dataDirectory: string): Promise<Basemap> {
  const text = await readFile(path.join(dataDirectory, 'basemap-phnom-penh.geojson'), 'utf8');
  const { features } = geoJsonSchema.parse(JSON.parse(text));
  return Object.fromEntries(
    features.map(({ properties, geometry }) => [
      properties.layer,
      geometry.coordinates.map(createLinePath).join(''),
    ]),
  );
}

/** Writes the basemap of `DEV_DATA_DIRECTORY` for the preview map, or null without that variable. */
export async function writeBasemap(): Promise<void> {
  const dataDirectory = readDataDirectory();
  const basemap = dataDirectory ? await readBasemap(dataDirectory) : null;
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/public');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, BASEMAP_FILE_NAME), JSON.stringify(basemap));
}
