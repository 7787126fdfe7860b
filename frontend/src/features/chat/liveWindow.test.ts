import { advanceLiveWindow, createLiveWindow, type LiveWindow } from './liveWindow';

interface Item {
  id: string;
  time: number;
}
const PAGE_SIZE = 2;

function applySnapshot(window: LiveWindow<Item>, timesById: Record<string, number>) {
  const snapshot = Object.entries(timesById).map(([id, time]) => ({ id, time }));
  return advanceLiveWindow(window, snapshot, PAGE_SIZE, ({ time }) => time);
}

const anchoredWindow = { ...applySnapshot(createLiveWindow(), { b: 2, a: 1 }), anchorTime: 1 };
const listIds = ({ items }: LiveWindow<Item>) => items.map(({ id }) => id);

it('keeps an item that a newer item pushes out of the snapshot', () => {
  expect(listIds(applySnapshot(anchoredWindow, { c: 3, b: 2 }))).toEqual(['c', 'b', 'a']);
});

it('lists an item once when it moves to the front', () => {
  expect(listIds(applySnapshot(anchoredWindow, { a: 3, b: 2 }))).toEqual(['a', 'b']);
});

it('drops an item that is deleted from the range of the snapshot', () => {
  expect(listIds(applySnapshot(anchoredWindow, { a: 1, z: 0 }))).toEqual(['a', 'z']);
});

it('restarts paging when the snapshot does not overlap the window', () => {
  const window = applySnapshot(anchoredWindow, { e: 5, d: 4 });
  expect([listIds(window), window.anchorTime]).toEqual([['e', 'd'], null]);
});
