import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './projection';

/** `size` is null until the first layout. Fitting a camera needs it. */
export function useMapSize() {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen behind the one in front can report a zero size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { size, onLayout };
}
