import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { rotateSize, type Rotation, type Size } from "../seat-layouts";

interface RotatedViewProps {
  rotation: Rotation;
  /** Receives the size of the content as its player sees it. */
  children: (contentSize: Size) => ReactNode;
}

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

/** Fills its parent with content that is turned by `rotation`. Invisible until it is measured. */
export function RotatedView({ rotation, children }: RotatedViewProps) {
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const contentSize = rotateSize(size, rotation);
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(layout.width > 0 && layout.height > 0 ? layout : UNMEASURED_SIZE)
      }
    >
      <View
        style={{
          position: "absolute",
          left: (size.width - contentSize.width) / 2,
          top: (size.height - contentSize.height) / 2,
          width: contentSize.width,
          height: contentSize.height,
          opacity: size === UNMEASURED_SIZE ? 0 : 1,
          transform: [{ rotate: `${rotation}deg` }],
        }}
      >
        {children(contentSize)}
      </View>
    </View>
  );
}
