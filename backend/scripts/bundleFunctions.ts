import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';
import { context, type BuildContext } from 'esbuild';

import backendPackage from '../package.json';
import { writePlaceFile } from './writePlaceFile';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'sharp'] as const;

/** Writes a functions source directory. The caller watches or disposes the returned context. */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildContext> {
  const manifest = {
    name: 'super-delivery-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(backendPackage.dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  await writePlaceFile(path.join(outputDirectory, 'places.json'));
  const build = await context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  });
  await build.rebuild();
  return build;
}
