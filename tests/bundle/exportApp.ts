import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy, uniq } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../../dev/cli/environment';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/export');
const BYTES_PER_MB = 1_000_000;

export const BYTECODE_BUDGET_MB = 8;
export const ASSET_BUDGET_MB = 4;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const readJson = (file: string): unknown =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
const readSizeMb = (file: string) =>
  statSync(path.join(OUTPUT_DIRECTORY, file)).size / BYTES_PER_MB;

/** Exports the production entry for Android and iOS, and describes each platform's bundle. */
export function exportApp() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: path.join(ROOT_DIRECTORY, 'frontend'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { fileMetadata } = readJson('metadata.json') as ExportMetadata;
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytecodeMb: readSizeMb(bundle),
    assetsMb: sumBy(uniq(assets.map((asset) => asset.path)), readSizeMb),
    sourcePaths: (readJson(`${bundle}.map`) as { sources: string[] }).sources,
  }));
}
