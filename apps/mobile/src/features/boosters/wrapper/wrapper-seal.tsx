import Svg, { G, Path } from "react-native-svg";

/** Height of a seal as a share of the wrapper's width. */
export const SEAL_HEIGHT_RATIO = 0.11;

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = VIEW_WIDTH * SEAL_HEIGHT_RATIO;
const TOOTH_COUNT = 25;
const TOOTH_WIDTH = VIEW_WIDTH / TOOTH_COUNT;
const TOOTH_HEIGHT = 1.8;

const TEETH = `l${TOOTH_WIDTH / 2} ${-TOOTH_HEIGHT}l${TOOTH_WIDTH / 2} ${TOOTH_HEIGHT}`.repeat(
  TOOTH_COUNT,
);
const OUTLINE_PATH = `M0 ${VIEW_HEIGHT}V${TOOTH_HEIGHT}${TEETH}V${VIEW_HEIGHT}Z`;
const RIBS_PATH = Array.from(
  { length: 2 * TOOTH_COUNT },
  (_, ribIndex) => `M${((ribIndex + 0.5) * TOOTH_WIDTH) / 2} 3V${VIEW_HEIGHT - 1.6}`,
).join("");

interface WrapperSealProps {
  width: number;
  color: string;
  edge: "top" | "bottom";
}

/** The crimped, serrated end of a booster wrapper. */
export function WrapperSeal({ width, color, edge }: WrapperSealProps) {
  return (
    <Svg
      width={width}
      height={width * SEAL_HEIGHT_RATIO}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <G transform={edge === "bottom" ? `translate(0 ${VIEW_HEIGHT}) scale(1 -1)` : undefined}>
        <Path d={OUTLINE_PATH} fill={color} />
        <Path d={OUTLINE_PATH} fill="#FFFFFF" opacity={0.14} />
        <Path d={RIBS_PATH} stroke="#FFFFFF" strokeWidth={0.7} opacity={0.45} />
      </G>
    </Svg>
  );
}
