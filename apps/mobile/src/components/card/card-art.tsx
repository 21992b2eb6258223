/** @jsxImportSource react */
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { getGradientStyle } from "../../theme";
import { ART_WIDTH, createArtGeometry } from "./art-geometry";
import type { ArtPalette } from "./art-palettes";

/** Width of the disc's stroke, which draws its halo, in radii. */
const HALO_WIDTH = 1.8;

interface CardArtProps {
  /** Determines the landscape, usually a card or set name. */
  seed: string;
  palette: ArtPalette;
  /** Approximate width divided by height of the view. The art is cropped to cover it. */
  aspectRatio?: number;
  /** Turn off in small formats, and behind numbers, where a star reads as a decimal point. */
  hasStars?: boolean;
  /** Size and shape. By default the art covers its parent, which clips it. */
  style?: StyleProp<ViewStyle>;
  /** Absolutely positioned views above the art. */
  children?: ReactNode;
}

/** A drawn landscape. */
export function CardArt({
  seed,
  palette,
  aspectRatio = 1.4,
  hasStars = true,
  style = styles.cover,
  children,
}: CardArtProps) {
  const height = ART_WIDTH / aspectRatio;
  const { starsPath, disc, ridgePaths } = createArtGeometry(seed, palette.ridgeShape, height);
  const skyStyle = getGradientStyle([palette.sky[0], `${palette.sky[1]} 75%`], "to bottom");
  return (
    <View aria-hidden style={[styles.sky, skyStyle, style]}>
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
      {children}
    </View>
  );
}

interface ArtThumbnailProps extends Pick<CardArtProps, "seed" | "palette"> {
  width?: number;
  height?: number;
}

/** A small landscape with round corners, for list rows. */
export function ArtThumbnail({ seed, palette, width = 56, height = 44 }: ArtThumbnailProps) {
  return (
    <CardArt
      seed={seed}
      palette={palette}
      aspectRatio={width / height}
      hasStars={false}
      style={[styles.thumbnail, { width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  sky: { overflow: "hidden", pointerEvents: "none" },
  cover: { position: "absolute", inset: 0 },
  thumbnail: { borderRadius: 12 },
});
