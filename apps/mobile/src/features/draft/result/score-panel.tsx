import type { DraftEvaluation } from "@cardloft/rules/evaluation";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import { Panel, ProgressBar, Text } from "../../../components/ui";
import { usePalette } from "../../../theme";

const RING_SIZE = 108;
const RING_WIDTH = 11;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: "none",
};

const SCORE_PARTS = [
  { key: "pickValue", label: "Pick value", colorRole: "brand" },
  { key: "colorFocus", label: "Colour focus", colorRole: "positive" },
  { key: "curve", label: "Curve", colorRole: "informative" },
] as const;

function ScoreRing({ score }: { score: number }) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} of 100`}
      className="items-center justify-center"
      style={{ width: RING_SIZE, height: RING_SIZE }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Defs>
            <LinearGradient id="scoreRing" x1="1" y1="1" x2="0" y2="0">
              <Stop offset="0" stopColor={palette.brand.gradient[0]} />
              <Stop offset="1" stopColor={palette.decorative.gradient[0]} />
            </LinearGradient>
          </Defs>
          <Circle {...RING_CIRCLE} stroke={palette.brand.container} />
          <Circle
            {...RING_CIRCLE}
            stroke="url(#scoreRing)"
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text variant="display" isTabular allowFontScaling={false}>
        {score}
      </Text>
      <Text variant="caption" color="subtle" allowFontScaling={false} className="-mt-1.5">
        of 100
      </Text>
    </View>
  );
}

export function ScorePanel({ evaluation }: { evaluation: DraftEvaluation }) {
  return (
    <Panel className="flex-row items-center gap-4 p-4">
      <ScoreRing score={evaluation.score} />
      <View className="flex-1 gap-2">
        {SCORE_PARTS.map(({ key, label, colorRole }) => (
          <View key={key} className="gap-1">
            <View aria-hidden className="flex-row justify-between">
              <Text variant="caption" color="subtle">
                {label}
              </Text>
              <Text variant="captionStrong" isTabular>
                {evaluation[key]}
              </Text>
            </View>
            <ProgressBar label={label} fraction={evaluation[key] / 100} colorRole={colorRole} />
          </View>
        ))}
      </View>
    </Panel>
  );
}
