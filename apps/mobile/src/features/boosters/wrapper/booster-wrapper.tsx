/** @jsxImportSource react */
import type { CardSet } from "@cardloft/rules/cards";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardArt, FaceText, getSetPalette } from "../../../components/card";
import { getGradientStyle } from "../../../theme";
import { SEAL_HEIGHT_RATIO, WrapperSeal } from "./wrapper-seal";

/** Height of a whole wrapper divided by its width. */
export const WRAPPER_HEIGHT_RATIO = 1.64;
const BODY_HEIGHT_RATIO = WRAPPER_HEIGHT_RATIO - 2 * SEAL_HEIGHT_RATIO;

/** Shadows at the sides and two highlights, which make the flat art look like filled foil. */
const SHADING_STYLE = getGradientStyle(
  [
    "#00000066",
    "#FFFFFF00 6%",
    "#FFFFFF47 13%",
    "#FFFFFF00 26%",
    "#FFFFFF00 74%",
    "#FFFFFF24 86%",
    // iOS would draw transparent black as the previous colour, which turns the shadow grey.
    "#01010100 92%",
    "#00000073",
  ],
  "to right",
);
/** Mean advance of a character of the set name, in ems. */
const CHARACTER_WIDTH = 0.58;

interface BoosterWrapperProps {
  set: CardSet;
  width: number;
  /** Replaces the intact top seal. */
  topSeal?: ReactNode;
  /** Drawn over the art, clipped to the body. */
  overlay?: ReactNode;
}

/** Returns a font size, in percent of the wrapper's width, at which `name` fits three lines. */
function fitNameSize(name: string): number {
  const longestWordLength = Math.max(...name.split(" ").map((word) => word.length));
  return Math.min(15, 76 / (CHARACTER_WIDTH * Math.max(longestWordLength, name.length / 2.2)));
}

export function BoosterWrapper({ set, width, topSeal, overlay }: BoosterWrapperProps) {
  const palette = getSetPalette(set);
  const unit = width / 100;
  const nearRidgeColor = palette.ridges[2];
  const scrimStyle = getGradientStyle(
    [`${nearRidgeColor}00 48%`, `${nearRidgeColor} 88%`],
    "to bottom",
  );
  return (
    <View aria-hidden style={{ width }}>
      {topSeal ?? <WrapperSeal width={width} color={palette.sky[0]} edge="top" />}
      <View
        style={{
          height: width * BODY_HEIGHT_RATIO,
          alignItems: "center",
          justifyContent: "space-between",
          padding: 7 * unit,
          overflow: "hidden",
        }}
      >
        <CardArt seed={set.name} palette={palette} aspectRatio={1 / BODY_HEIGHT_RATIO} />
        <View style={[StyleSheet.absoluteFill, scrimStyle]} />
        <View
          style={{
            paddingHorizontal: 4 * unit,
            paddingVertical: unit,
            borderRadius: 6 * unit,
            backgroundColor: "#00000073",
          }}
        >
          <FaceText
            font="extraBold"
            fontSize={4.6 * unit}
            style={[styles.text, { letterSpacing: unit }]}
          >
            {set.isSample ? "SAMPLE SET" : set.code.toUpperCase()}
          </FaceText>
        </View>
        <View style={{ alignSelf: "stretch", gap: unit }}>
          <FaceText
            font="extraBold"
            fontSize={fitNameSize(set.name) * unit}
            numberOfLines={3}
            style={styles.text}
          >
            {set.name}
          </FaceText>
          <FaceText fontSize={4.8 * unit} style={[styles.text, { letterSpacing: 1.4 * unit }]}>
            BOOSTER
          </FaceText>
        </View>
        <View style={[StyleSheet.absoluteFill, SHADING_STYLE]} />
        {overlay}
      </View>
      <WrapperSeal width={width} color={nearRidgeColor} edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({ text: { color: "#FFFFFF", textAlign: "center" } });
