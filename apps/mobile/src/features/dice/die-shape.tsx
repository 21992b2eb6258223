import type { RollKind } from "@cardloft/rules/dice";
import { View } from "react-native";
import Svg, { Circle, G, Path, Polygon } from "react-native-svg";

import { Text } from "../../components/ui";
import { usePalette, type ColorRole, type RoleColors } from "../../theme";
import { DIE_GEOMETRY, type DieGeometry } from "./die-geometry";

export const COLOR_ROLE_BY_KIND: Record<RollKind, ColorRole> = {
  d4: "positive",
  d6: "negative",
  d8: "informative",
  d10: "decorative",
  d12: "positive",
  d20: "brand",
  coin: "premium",
};

const COIN_TEXT_LAYOUT = { numberCenterY: 50, numberSize: 20 };

function CoinFaces({ colors }: { colors: RoleColors }) {
  return (
    <>
      <Circle cx={50} cy={50} r={45} fill={colors.gradient[1]} />
      <Circle cx={50} cy={50} r={36} fill={colors.gradient[0]} />
      <G fill="none" stroke={colors.onGradient} strokeOpacity={0.3}>
        <Circle cx={50} cy={50} r={36} />
        <Circle cx={50} cy={50} r={40.5} strokeWidth={3} strokeDasharray="1 3.24" />
      </G>
    </>
  );
}

function DieFaces({ geometry, colors }: { geometry: DieGeometry; colors: RoleColors }) {
  const [frontColor, sideColor] = colors.gradient;
  return (
    <G strokeLinejoin="round">
      <Polygon points={geometry.outline} fill={sideColor} stroke={sideColor} strokeWidth={4} />
      {geometry.shadedFaces.map((points) => (
        <Polygon key={points} points={points} fill="black" opacity={0.2} />
      ))}
      <G fill="none" stroke="white" strokeOpacity={0.45}>
        <Polygon points={geometry.frontFace} fill={frontColor} />
        <Polygon points={geometry.outline} />
        {geometry.edges !== undefined && <Path d={geometry.edges} />}
      </G>
    </G>
  );
}

interface DieShapeProps {
  kind: RollKind;
  size: number;
  faceText?: string;
}

/** A die or the coin, drawn as its shape. Decorative: state the result in text as well. */
export function DieShape({ kind, size, faceText }: DieShapeProps) {
  const colors = usePalette()[COLOR_ROLE_BY_KIND[kind]];
  const geometry = kind === "coin" ? null : DIE_GEOMETRY[kind];
  const { numberCenterY, numberSize } = geometry ?? COIN_TEXT_LAYOUT;
  const fontSize = (numberSize * size) / 100;
  const lineHeight = fontSize * 1.4;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {geometry ? (
          <DieFaces geometry={geometry} colors={colors} />
        ) : (
          <CoinFaces colors={colors} />
        )}
      </Svg>
      {faceText !== undefined && (
        <Text
          variant="display"
          allowFontScaling={false}
          className="absolute inset-x-0 text-center"
          style={{
            top: (numberCenterY * size) / 100 - lineHeight / 2,
            fontSize,
            lineHeight,
            color: colors.onGradient,
          }}
        >
          {faceText}
        </Text>
      )}
    </View>
  );
}
