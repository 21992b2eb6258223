import { useId } from "react";
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { CARD_ASPECT_RATIO, CARD_INK, CARD_RADIUS_RATIO } from "../../../components/card";
import { createRaysPath, createStarPath } from "./shapes";

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = VIEW_WIDTH / CARD_ASPECT_RATIO;
const VIEW_BOX = `${-VIEW_WIDTH / 2} ${-VIEW_HEIGHT / 2} ${VIEW_WIDTH} ${VIEW_HEIGHT}`;
const GOLD = "#FFD666";

const RAYS_PATH = createRaysPath(16, 39);
const STARS_PATH = [
  createStarPath(0, 0, 19),
  ...[-1, 1].flatMap((sign) => [
    createStarPath(0, sign * 50, 5),
    createStarPath(-33, sign * 53, 3),
    createStarPath(33, sign * 53, 3),
  ]),
].join("");

function getInsetRectangle(inset: number) {
  return {
    x: inset - VIEW_WIDTH / 2,
    y: inset - VIEW_HEIGHT / 2,
    width: VIEW_WIDTH - 2 * inset,
    height: VIEW_HEIGHT - 2 * inset,
  };
}

/** Cardloft's own card back, used for every game. */
export function CardBack({ width }: { width: number }) {
  const gradientId = `back${useId().replace(/\W/g, "")}`;
  return (
    <Svg width={width} height={width / CARD_ASPECT_RATIO} viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={80} gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor="#8A5CF5" />
          <Stop offset="1" stopColor="#2A1470" />
        </RadialGradient>
      </Defs>
      <Rect
        {...getInsetRectangle(0.25)}
        rx={VIEW_WIDTH * CARD_RADIUS_RATIO}
        fill={CARD_INK}
        stroke="#54478A"
        strokeWidth={0.5}
      />
      <Rect {...getInsetRectangle(3.4)} rx={2.6} fill={`url(#${gradientId})`} />
      <Rect
        {...getInsetRectangle(8)}
        rx={2}
        fill="none"
        stroke={GOLD}
        strokeWidth={0.6}
        opacity={0.8}
      />
      <Path d={RAYS_PATH} fill="#FFFFFF" opacity={0.12} />
      <Circle r={39} fill="none" stroke={GOLD} strokeWidth={0.3} opacity={0.6} />
      <Circle r={25} fill="#2A1470" stroke={GOLD} strokeWidth={1.2} />
      <Path d={STARS_PATH} fill={GOLD} />
    </Svg>
  );
}
