import type { ReactNode } from "react";
import { View } from "react-native";

import { useMeasuredSize } from "../../../components/ui";
import { rotateSize, type Rotation, type Size } from "../seat-layouts";

interface RotatedViewProps {
  rotation: Rotation;
  /** Receives the size of the content as its player sees it. */
  children: (contentSize: Size) => ReactNode;
}

/** Fills its parent with content that is turned by `rotation`. */
export function RotatedView({ rotation, children }: RotatedViewProps) {
  const [size, measureProps] = useMeasuredSize();
  const contentSize = size && rotateSize(size, rotation);
  return (
    <View testID="rotated-view" className="flex-1" {...measureProps}>
      {size && contentSize && (
        <View
          style={{
            position: "absolute",
            left: (size.width - contentSize.width) / 2,
            top: (size.height - contentSize.height) / 2,
            ...contentSize,
            transform: [{ rotate: `${rotation}deg` }],
          }}
        >
          {children(contentSize)}
        </View>
      )}
    </View>
  );
}
