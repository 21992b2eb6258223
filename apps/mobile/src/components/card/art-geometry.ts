import { createSeededRandom, hashText, type RandomSource } from "@cardloft/rules/random";

import type { RidgeShape } from "./art-palettes";

/** The art is drawn 100 units wide. Its height follows from the aspect ratio. */
export const ART_WIDTH = 100;

export interface ArtGeometry {
  starsPath: string;
  disc: { x: number; y: number; radius: number };
  /** From far to near. */
  ridgePaths: string[];
}

interface RidgeStyle {
  /** Mean width of one element, such as a peak or a tree. */
  width: number;
  /** Mean height of one element, as a share of the art's height. */
  height: number;
  /** Returns path commands, relative to the current point, that end on the baseline. */
  drawElement: (width: number, height: number) => string;
}

/** Rounds the numbers of an SVG path template to one decimal. */
function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return commands.map((command, index) => command + (values[index]?.toFixed(1) ?? "")).join("");
}

const RIDGE_STYLES: Record<RidgeShape, RidgeStyle> = {
  dunes: {
    width: 44,
    height: 0.15,
    drawElement: (width, height) => formatPath`q${width / 2} ${-2 * height} ${width} 0`,
  },
  waves: {
    width: 22,
    height: 0.12,
    drawElement: (width, height) =>
      formatPath`q${width * 0.35} 0 ${width / 2} ${-height}q${width * 0.15} ${height} ${width / 2} ${height}`,
  },
  spires: {
    width: 19,
    height: 0.26,
    drawElement: (width, height) =>
      formatPath`q${width * 0.45} 0 ${width / 2} ${-height}q${width * 0.05} ${height} ${width / 2} ${height}`,
  },
  peaks: {
    width: 30,
    height: 0.24,
    drawElement: (width, height) => formatPath`l${width / 2} ${-height}l${width / 2} ${height}`,
  },
  pines: {
    width: 14,
    height: 0.28,
    drawElement: (width, height) => {
      const [run, rise, notch] = [width * 0.26, height / 3, width * 0.14];
      const ascent = formatPath`l${run} ${-rise}`;
      const descent = formatPath`l${run} ${rise}`;
      const step = formatPath`h${-notch}`;
      return [ascent, ascent, ascent].join(step) + [descent, descent, descent].join(step);
    },
  },
  towers: {
    width: 12,
    height: 0.17,
    drawElement: (width, height) =>
      formatPath`v${-height}l${width * 0.4} ${-Math.max(0, height - 14)}l${width * 0.4} ${Math.max(0, height - 14)}v${height}h${width * 0.2}`,
  },
};

/** Baseline of each ridge, as a share of the art's height. */
const RIDGE_BASELINES = [0.64, 0.79, 0.96];
const STAR_COUNT = 6;
/** Limits element heights in tall formats, such as booster wrappers. */
const MAXIMUM_RIDGE_SCALE = 110;

function drawRidge(
  style: RidgeStyle,
  { baseline, artHeight }: { baseline: number; artHeight: number },
  random: RandomSource,
): string {
  let x = -random() * style.width;
  let path = formatPath`M${x} ${artHeight}V${baseline * artHeight}`;
  while (x < ART_WIDTH) {
    const width = style.width * (0.7 + 0.6 * random());
    const height = style.height * Math.min(artHeight, MAXIMUM_RIDGE_SCALE) * (0.5 + random());
    path += style.drawElement(width, height);
    x += width;
  }
  // The extra unit absorbs the rounding of the relative commands.
  return path + formatPath`h1V${artHeight}Z`;
}

function drawStar(artHeight: number, random: RandomSource): string {
  const radius = 0.4 + 0.4 * random();
  const [x, y] = [4 + 92 * random(), artHeight * (0.04 + 0.3 * random())];
  return formatPath`M${x} ${y}a${radius} ${radius} 0 1 0 0.1 0Z`;
}

/** Returns the same landscape for the same arguments. */
export function createArtGeometry(
  seed: string,
  ridgeShape: RidgeShape,
  artHeight: number,
): ArtGeometry {
  const random = createSeededRandom(hashText(seed));
  return {
    disc: {
      x: 22 + 56 * random(),
      y: artHeight * (0.28 + 0.14 * random()),
      radius: Math.min(artHeight, MAXIMUM_RIDGE_SCALE) * (0.13 + 0.07 * random()),
    },
    starsPath: Array.from({ length: STAR_COUNT }, () => drawStar(artHeight, random)).join(""),
    ridgePaths: RIDGE_BASELINES.map((baseline) =>
      drawRidge(RIDGE_STYLES[ridgeShape], { baseline, artHeight }, random),
    ),
  };
}
