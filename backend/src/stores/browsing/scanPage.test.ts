import { range } from 'es-toolkit';
import fc from 'fast-check';

import { createSortKey, PAGE_SIZE, scanPage } from './scanPage';

const BATCH_SIZE = 5;

function listMatches(candidateIndex: number, matchCount: number) {
  return range(matchCount).map((matchIndex) => ({
    key: createSortKey(candidateIndex, matchIndex),
  }));
}

/** Scans one candidate per element of `matchCounts`, at one read each. */
function scanCandidates(matchCounts: number[], readBudget: number, startKey = '') {
  return scanPage({
    candidates: matchCounts.map((matchCount, index) => ({
      key: createSortKey(index),
      matches: listMatches(index, matchCount),
    })),
    startKey,
    batchSize: BATCH_SIZE,
    readBudget,
    readBatch: (batch) =>
      Promise.resolve({
        matches: batch.flatMap(({ matches }) => matches),
        readCount: batch.length,
      }),
  });
}

it('sorts keys as their parts, with numbers by value', () => {
  const keys = [createSortKey(9, 'a'), createSortKey(9, 'a-b'), createSortKey(10, 'a')];
  expect([...keys].reverse().sort()).toEqual(keys);
});

it('returns at most PAGE_SIZE matches', async () => {
  const { matches } = await scanCandidates([PAGE_SIZE + 1], 100);
  expect(matches).toHaveLength(PAGE_SIZE);
});

it('stops before a batch that could exceed readBudget', async () => {
  const page = await scanCandidates(Array<number>(50).fill(0), 2 * BATCH_SIZE + 1);
  expect(page).toEqual({ matches: [], nextKey: createSortKey(2 * BATCH_SIZE) });
});

it('returns every match once and in order, for any readBudget', async () => {
  const matchCountsArbitrary = fc.array(fc.constantFrom(0, 0, 1, 7, 45), { size: 'medium' });
  const property = fc.asyncProperty(
    matchCountsArbitrary,
    fc.nat(20),
    async (matchCounts, readBudget) => {
      const matches = [];
      for (let startKey: string | null = ''; startKey !== null;) {
        const page = await scanCandidates(matchCounts, readBudget, startKey);
        matches.push(...page.matches);
        startKey = page.nextKey;
      }
      expect(matches).toEqual(matchCounts.flatMap((count, index) => listMatches(index, count)));
    },
  );
  await fc.assert(property, { seed: 1 });
});
