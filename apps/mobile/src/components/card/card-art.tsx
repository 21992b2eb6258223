import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { ART_WIDTH, createArtGeometry } from "./art-geometry";
import type { ArtPalette } from "./art-palettes";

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
export const CardArt = memo(function CardArt({
  seed,
  palette,
  aspectRatio = 1.4,
  hasStars = true,
}: CardArtProps) {
  const skyId = `sky${useId().replace(/\W/g, "")}`;
  const height = ART_WIDTH / aspectRatio;
  const { starsPath, disc, ridgePaths } = createArtGeometry(seed, palette.ridgeShape, height);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${ART_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.sky[0]} />
            <Stop offset="0.75" stopColor={palette.sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={ART_WIDTH} height={height} fill={`url(#${skyId})`} />
        {hasStars && <Path d={starsPath} fill="#FFFFFF" opacity={0.85} />}
        <Circle cx={disc.x} cy={disc.y} r={disc.radius * 1.9} fill={palette.disc} opacity={0.2} />
        <Circle cx={disc.x} cy={disc.y} r={disc.radius} fill={palette.disc} />
        {ridgePaths.map((path, index) => (
          <Path key={index} d={path} fill={palette.ridges[index]} />
        ))}
      </Svg>
    </View>
  );
});
