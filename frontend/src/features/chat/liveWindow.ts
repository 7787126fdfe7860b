import { uniqBy } from 'es-toolkit';

/** The documents that a newest-first listener has delivered, without a gap between them. */
export interface LiveWindow<Item> {
  /** The listener's last snapshot. */
  snapshot: Item[] | undefined;
  /** `snapshot`, followed by the documents that newer ones have pushed out of it. */
  items: Item[];
  /** The time from which older pages are read. Null until the user asks for them. */
  anchorTime: number | null;
}

export function createLiveWindow<Item>(): LiveWindow<Item> {
  return { snapshot: undefined, items: [], anchorTime: null };
}

/** Starts a new window when `snapshot` does not overlap `window`, as after a long disconnection. */
export function advanceLiveWindow<Item extends { id: string }>(
  window: LiveWindow<Item>,
  snapshot: Item[],
  pageSize: number,
  getTime: (item: Item) => number,
): LiveWindow<Item> {
  const oldestItem = snapshot[pageSize - 1];
  const [previousNewestItem] = window.items;
  if (!oldestItem || !previousNewestItem || getTime(oldestItem) > getTime(previousNewestItem)) {
    return { snapshot, items: snapshot, anchorTime: null };
  }
  const olderItems = window.items.filter((item) => getTime(item) <= getTime(oldestItem));
  return { ...window, snapshot, items: uniqBy([...snapshot, ...olderItems], ({ id }) => id) };
}
