import { readFileSync } from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../../dev/cli/environment';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface IndexUsage {
  reports?: { index: { name: string; fields: IndexField[] } }[];
}

function describeIndex(collectionGroup: string, fields: IndexField[]): string {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup}: ${fieldTexts.join(', ')}`;
}

/** The emulator enforces no index, but it reports those that the executed queries need. */
async function listRequiredIndexes(projectId: string): Promise<string[]> {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage of ${projectId} returned HTTP ${response.status}`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index }) =>
    describeIndex(/collectionGroups\/([^/]+)/.exec(index.name)?.[1] ?? '', index.fields),
  );
}

/** Lists the composite indexes that queries in `projectIds` needed and firestore.indexes.json lacks. */
export async function findMissingIndexes(projectIds: string[]): Promise<string[]> {
  const { indexes } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
  ) as {
    indexes: { collectionGroup: string; fields: IndexField[] }[];
  };
  const declared = indexes.map(({ collectionGroup, fields }) =>
    describeIndex(collectionGroup, fields),
  );
  const required = (await Promise.all(projectIds.map(listRequiredIndexes))).flat();
  return uniq(required)
    .filter((index) => !declared.includes(index))
    .sort();
}
