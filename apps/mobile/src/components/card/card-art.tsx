/** @jsxImportSource react */
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { ART_WIDTH, createArtGeometry } from "./art-geometry";
import type { ArtPalette } from "./art-palettes";

const SKY_STOPS = [0, 0.75] as const;
/** Width of the disc's stroke, which draws its halo, in radii. */
const HALO_WIDTH = 1.8;

interface CardArtProps {
  /** Determines the landscape, usually a card or set name. */
  seed: string;
  palette: ArtPalette;
  /** Approximate width divided by height of the parent. The art is cropped to cover it. */
  aspectRatio?: number;
  /** Turn off behind numbers, where a star reads as a decimal point. */
  hasStars?: boolean;
}

/** A drawn landscape that covers its parent. The parent clips it with `overflow: "hidden"`. */
export function CardArt({ seed, palette, aspectRatio = 1.4, hasStars = true }: CardArtProps) {
  const height = ART_WIDTH / aspectRatio;
  const { starsPath, disc, ridgePaths } = createArtGeometry(seed, palette.ridgeShape, height);
  return (
    <LinearGradient aria-hidden colors={palette.sky} locations={SKY_STOPS} style={styles.sky}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ART_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {hasStars && <Path d={starsPath} fill="#FFFFFFD9" />}
        <Circle
          cx={disc.x}
          cy={disc.y}
          r={disc.radius}
          fill={palette.disc}
          stroke={palette.disc}
          strokeOpacity={0.2}
          strokeWidth={disc.radius * HALO_WIDTH}
        />
        {ridgePaths.map((path, index) => (
          <Path key={index} d={path} fill={palette.ridges[index]} />
        ))}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, pointerEvents: "none" },
});
