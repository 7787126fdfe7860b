import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { CatalogueRow } from './catalogueRows';
import { spacing } from '../../theme';

const SCROLL_IDLE_DELAY_MS = 250;

interface CatalogueScrollOptions {
  rows: CatalogueRow[] | undefined;
  barHeight: number;
  coverHeight: number;
  onSectionChange: (sectionId: string) => void;
}

/** Derives the top bar's phase and the current section from the list's scroll offset. */
export function useCatalogueScroll(options: CatalogueScrollOptions) {
  const { rows = [], barHeight, coverHeight, onSectionChange } = options;
  const listRef = useRef<FlashListRef<CatalogueRow>>(null);
  const chipsHeightRef = useRef(0);
  const isJumpingRef = useRef(false);
  const [phase, setPhase] = useState<'expanded' | 'collapsed' | 'pinned'>('expanded');

  // A tapped chip stays selected, even when the list ends before its heading reaches the bar.
  const endJumpWhenIdle = useDebouncedCallback(() => {
    isJumpingRef.current = false;
  }, SCROLL_IDLE_DELAY_MS);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const list = listRef.current;
    if (!list) return;
    const barBottom = event.nativeEvent.contentOffset.y + barHeight;
    // The chips end the list's header, so this is 0 at the moment they reach the bar.
    const rowOffset = barBottom + chipsHeightRef.current - list.getFirstItemOffset();
    setPhase(rowOffset > 0 ? 'pinned' : barBottom > coverHeight ? 'collapsed' : 'expanded');
    if (isJumpingRef.current) {
      endJumpWhenIdle();
      return;
    }
    const heading = rows
      .filter(
        (row, index) =>
          row.kind === 'heading' &&
          (list.getLayout(index)?.y ?? Infinity) <= Math.max(0, rowOffset) + spacing.xxl,
      )
      .pop();
    if (heading) onSectionChange(heading.id);
  }

  /** Scrolls the heading of `sectionId` to just under the pinned chips. */
  async function scrollToSection(sectionId: string) {
    isJumpingRef.current = true;
    await listRef.current?.scrollToIndex({
      index: rows.findIndex((row) => row.id === sectionId),
      viewOffset: -(barHeight + chipsHeightRef.current),
      animated: true,
    });
    endJumpWhenIdle();
  }

  function scrollToFirstRow() {
    const list = listRef.current;
    if (!list || phase !== 'pinned') return;
    const offset = list.getFirstItemOffset() - barHeight - chipsHeightRef.current;
    list.scrollToOffset({ offset, animated: false });
  }

  function handleChipsLayout(event: LayoutChangeEvent) {
    chipsHeightRef.current = event.nativeEvent.layout.height;
  }

  return { listRef, phase, handleScroll, handleChipsLayout, scrollToSection, scrollToFirstRow };
}
