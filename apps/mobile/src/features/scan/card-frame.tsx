import type { Rectangle, Size } from "@cardloft/rules/scan";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { CARD_ASPECT_RATIO, CARD_RADIUS_RATIO } from "../../components/card";
import { Text, useAnnouncement } from "../../components/ui";
import { usePalette } from "../../theme";

const MAX_FRAME_WIDTH_SHARE = 0.8;
const TOP_MARGIN = 20;
const HINT_HEIGHT = 48;
const CORNER_LENGTH = 30;
/** Where the name is printed, in fractions of the card. */
const NAME_GUIDE = { inset: 0.05, top: 0.04, height: 0.085 };

/** Returns the largest card-shaped rectangle that leaves room for the hint below it. */
export function getCardFrame(view: Size): Rectangle {
  const availableHeight = view.height - TOP_MARGIN - HINT_HEIGHT;
  const width = Math.min(view.width * MAX_FRAME_WIDTH_SHARE, availableHeight * CARD_ASPECT_RATIO);
  const height = width / CARD_ASPECT_RATIO;
  return {
    x: (view.width - width) / 2,
    y: TOP_MARGIN + (availableHeight - height) / 2,
    width,
    height,
  };
}

/** Returns the SVG path of each rounded corner of `frame`, clockwise from the top left. */
function listCornerPaths({ x, y, width, height }: Rectangle): string[] {
  const radius = width * CARD_RADIUS_RATIO;
  const [right, bottom] = [x + width, y + height];
  const arc = `A ${radius} ${radius} 0 0 1`;
  return [
    `${x} ${y + CORNER_LENGTH} V ${y + radius} ${arc} ${x + radius} ${y} H ${x + CORNER_LENGTH}`,
    `${right - CORNER_LENGTH} ${y} H ${right - radius} ${arc} ${right} ${y + radius} V ${y + CORNER_LENGTH}`,
    `${right} ${bottom - CORNER_LENGTH} V ${bottom - radius} ${arc} ${right - radius} ${bottom} H ${right - CORNER_LENGTH}`,
    `${x + CORNER_LENGTH} ${bottom} H ${x + radius} ${arc} ${x} ${bottom - radius} V ${bottom - CORNER_LENGTH}`,
  ];
}

interface CardFrameProps {
  view: Size;
  hint: string;
  colorRole: "brand" | "positive" | "warning";
}

/** Dims the camera picture around the card's area, and marks its corners and name line. */
export function CardFrame({ view, hint, colorRole }: CardFrameProps) {
  const palette = usePalette();
  const frame = getCardFrame(view);
  const corners = listCornerPaths(frame);
  const color = palette[colorRole].text;
  useAnnouncement(hint);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={view.width} height={view.height}>
        <Path
          d={`M 0 0 H ${view.width} V ${view.height} H 0 Z M ${corners.join(" L ")} Z`}
          fill={palette.background}
          fillOpacity={0.72}
          fillRule="evenodd"
        />
        <Path
          d={`M ${corners.join(" M ")}`}
          fill="none"
          stroke={color}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect
          x={frame.x + frame.width * NAME_GUIDE.inset}
          y={frame.y + frame.height * NAME_GUIDE.top}
          width={frame.width * (1 - 2 * NAME_GUIDE.inset)}
          height={frame.height * NAME_GUIDE.height}
          rx={8}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      </Svg>
      <View
        className="absolute inset-x-4 items-center justify-center"
        style={{ top: frame.y + frame.height, height: HINT_HEIGHT }}
      >
        <Text variant="captionStrong" numberOfLines={2} className="text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}
