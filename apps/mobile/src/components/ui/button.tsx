import { ActivityIndicator, Pressable } from "react-native";

import { getGradientStyle, PALETTES, usePalette, type ColorRole, type Palette } from "../../theme";
import type { IconComponent } from "./icon";
import { Text } from "./text";

/** `filled` is a screen's main action; `inverse` is for use on artwork and gradients. */
type ButtonVariant = "filled" | "tonal" | "outlined" | "plain" | "inverse";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  variant?: ButtonVariant;
  colorRole?: ColorRole;
  size?: "large" | "small";
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  /** Layout classes only, such as `flex-1`. */
  className?: string;
}

function getButtonColors(palette: Palette, variant: ButtonVariant, colorRole: ColorRole) {
  const { onGradient, container, text } = palette[colorRole];
  return {
    filled: { content: onGradient, background: "transparent" },
    tonal: { content: text, background: container },
    outlined: { content: text, background: palette.panel },
    plain: { content: text, background: "transparent" },
    inverse: { content: PALETTES.light[colorRole].text, background: PALETTES.light.panel },
  }[variant];
}

export function Button({
  label,
  onPress,
  icon: Glyph,
  variant = "filled",
  colorRole = "brand",
  size = "large",
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps) {
  const palette = usePalette();
  const colors = getButtonColors(palette, variant, colorRole);
  const { gradient } = palette[colorRole];
  const hasGlow = variant === "filled" && !isDisabled;
  const sizeClasses = size === "large" ? "min-h-[52px] px-5" : "min-h-11 px-4";
  const borderClasses = variant === "outlined" ? "border border-border" : "";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 active:opacity-75 ${sizeClasses} ${borderClasses} ${isDisabled ? "opacity-45" : ""} ${className}`}
      style={{
        ...(variant === "filled" && getGradientStyle(gradient)),
        backgroundColor: colors.background,
        boxShadow: hasGlow ? `0 6px 16px ${gradient[1]}47` : undefined,
      }}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors.content} />}
      {Glyph && !isLoading && <Glyph size={size === "large" ? 20 : 18} color={colors.content} />}
      <Text
        variant={size === "large" ? "headline" : "bodyStrong"}
        numberOfLines={1}
        className="shrink"
        style={{ color: colors.content }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
