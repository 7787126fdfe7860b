import { chunk, sortBy } from 'es-toolkit';

export const PAGE_SIZE = 20;
const KEY_NUMBER_WIDTH = 5;

interface Keyed {
  /** A value of `createSortKey`. */
  key: string;
}

interface Scan<Candidate, Match> {
  candidates: Candidate[];
  /** The lowest key of the page. An empty string starts the first page. */
  startKey: string;
  /** The most candidates that one `readBatch` call takes, and so the most documents it reads. */
  batchSize: number;
  readBudget: number;
  /** The key of each match must start with the key of its candidate. */
  readBatch(batch: Candidate[]): Promise<{ matches: Match[]; readCount: number }>;
}

export interface Page<Match> {
  matches: Match[];
  /** The `startKey` of the next page, or null on the last page. */
  nextKey: string | null;
}

/** Returns a string that sorts as the tuple `parts` does. Numbers are integers below 100,000. */
export function createSortKey(...parts: (number | string)[]): string {
  return parts
    .map((part) => (typeof part === 'number' ? String(part).padStart(KEY_NUMBER_WIDTH, '0') : part))
    .map((part) => `${part} `)
    .join('');
}

/**
 * Reads candidates in key order until the page is full or another batch could exceed `readBudget`.
 * The first batch is always read, so following `nextKey` ends.
 */
export async function scanPage<Candidate extends Keyed, Match extends Keyed>(
  scan: Scan<Candidate, Match>,
): Promise<Page<Match>> {
  const { startKey, batchSize, readBudget } = scan;
  const candidates = scan.candidates.filter(
    ({ key }) => key >= startKey || startKey.startsWith(key),
  );
  const batches = chunk(sortBy(candidates, ['key']), batchSize);
  const matches: Match[] = [];
  let readCount = 0;

  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    const result = await scan.readBatch(batch);
    matches.push(...result.matches.filter(({ key }) => key >= startKey));
    readCount += result.readCount;
    if (matches.length >= PAGE_SIZE || readCount + batchSize > readBudget) break;
  }

  const sortedMatches = sortBy(matches, ['key']);
  const next = sortedMatches[PAGE_SIZE] ?? batches[0]?.[0];
  return { matches: sortedMatches.slice(0, PAGE_SIZE), nextKey: next?.key ?? null };
}
