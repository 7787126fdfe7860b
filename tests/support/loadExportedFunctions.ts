import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the functions that the files of `directory` export, named `file/export`, if they match. */
export async function loadExportedFunctions<Fn>(directory: string, namePattern: string) {
  const functions: { name: string; run: Fn }[] = [];
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.ts'))) {
    const exported = (await import(path.join(directory, fileName))) as Record<string, unknown>;
    for (const [exportName, value] of Object.entries(exported)) {
      const name = `${path.parse(fileName).name}/${exportName}`;
      if (typeof value === 'function' && new RegExp(namePattern).test(name)) {
        functions.push({ name, run: value as Fn });
      }
    }
  }
  return functions;
}
