/** The measured size of a view. It is null until the first layout. */
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../types/device';

export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.width > 0 && layout.height > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
    [],
  );
  return [size, handleLayout];
}
