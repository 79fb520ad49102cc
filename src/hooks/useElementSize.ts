import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns the size, 0 × 0 until the first layout, and the `onLayout` handler that measures it. */
export function useElementSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  ];
}
