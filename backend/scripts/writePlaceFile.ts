import { writeFile } from 'node:fs/promises';

/** Writes the place list that `BackendContext.placeFilePath` names. */
export async function writePlaceFile(outputPath: string): Promise<void> {
  await writeFile(outputPath, '[]');
}
