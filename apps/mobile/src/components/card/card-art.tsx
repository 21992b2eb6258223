/** @jsxImportSource react */
import { useDeferredValue, useMemo, type ReactNode } from "react";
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
  /** Draws the sky at once and the rest in a deferred render, so that a list's text comes first. */
  isDeferred?: boolean;
  /** Size and shape. By default the art covers its parent, which clips it. */
  style?: StyleProp<ViewStyle>;
  /** Absolutely positioned views above the art. */
  children?: ReactNode;
}

type ShapesProps = Required<Pick<CardArtProps, "seed" | "palette" | "hasStars">> & {
  height: number;
};

function LandscapeShapes({ seed, palette, hasStars, height }: ShapesProps) {
  const { starsPath, disc, ridgePaths } = createArtGeometry(seed, palette.ridgeShape, height);
  return (
    <>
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
    </>
  );
}

/** A drawn landscape. */
export function CardArt({
  seed,
  palette,
  aspectRatio = 1.4,
  hasStars = true,
  isDeferred = false,
  style = styles.cover,
  children,
}: CardArtProps) {
  const height = ART_WIDTH / aspectRatio;
  const shapes = useMemo(
    () => <LandscapeShapes seed={seed} palette={palette} hasStars={hasStars} height={height} />,
    [seed, palette, hasStars, height],
  );
  const deferredShapes = useDeferredValue(isDeferred ? shapes : null, null);
  const shownShapes = isDeferred ? deferredShapes : shapes;
  const skyStyle = getGradientStyle([palette.sky[0], `${palette.sky[1]} 75%`], "to bottom");
  return (
    <View aria-hidden style={[styles.sky, skyStyle, style]}>
      {shownShapes && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${ART_WIDTH} ${height}`}
          preserveAspectRatio="xMidYMid slice"
          opacity={shownShapes === shapes ? 1 : 0}
        >
          {shownShapes}
        </Svg>
      )}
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
      isDeferred
      style={[styles.thumbnail, { width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  sky: { overflow: "hidden", pointerEvents: "none" },
  cover: { position: "absolute", inset: 0 },
  thumbnail: { borderRadius: 12 },
});
