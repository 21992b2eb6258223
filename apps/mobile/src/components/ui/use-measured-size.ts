import { useLayoutEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, View } from "react-native";

interface Size {
  width: number;
  height: number;
}

function keepEqualSize(previous: Size | null, { width, height }: Size): Size | null {
  const isEqual = previous?.width === width && previous.height === height;
  return isEqual || !(width > 0 && height > 0) ? previous : { width, height };
}

/**
 * Returns the size of a `View` in whole points, and the props to spread onto that view. The size is
 * null in the first render only: it is read before the first paint, and again on each layout.
 */
export function useMeasuredSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);

  function updateSize(width: number, height: number) {
    const roundedSize = { width: Math.round(width), height: Math.round(height) };
    setSize((previous) => keepEqualSize(previous, roundedSize));
  }

  useLayoutEffect(() => {
    updateSize(ref.current?.offsetWidth ?? 0, ref.current?.offsetHeight ?? 0);
  }, []);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    updateSize(layout.width, layout.height);
  return [size, { ref, onLayout }] as const;
}
