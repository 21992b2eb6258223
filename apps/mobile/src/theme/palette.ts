export type ColorScheme = "light" | "dark";

export const SURFACE_COLORS = ["background", "panel", "border", "foreground", "subtle"] as const;
export type SurfaceColor = (typeof SURFACE_COLORS)[number];

export const COLOR_ROLES = [
  "brand",
  "warning",
  "premium",
  "positive",
  "informative",
  "decorative",
  "negative",
] as const;
export type ColorRole = (typeof COLOR_ROLES)[number];

export interface RoleColors {
  gradient: readonly [string, string];
  /** Label colour on `gradient`. */
  onGradient: string;
  container: string;
  /** Label colour on `container`, `panel` and `background`. */
  text: string;
}

export type Palette = Record<SurfaceColor, string> & Record<ColorRole, RoleColors>;

const WHITE = "#FFFFFF";
const GOLD = { gradient: ["#FFCB45", "#F5AE1B"], onGradient: "#3D2600" } as const;
const PURPLE = { gradient: ["#7C4DEB", "#6234D6"], onGradient: WHITE } as const;
const GREEN = { gradient: ["#0B8568", "#087157"], onGradient: WHITE } as const;
const BLUE = { gradient: ["#2670DD", "#1C5CC0"], onGradient: WHITE } as const;
const PINK = { gradient: ["#CF3389", "#B32374"], onGradient: WHITE } as const;
const RED = { gradient: ["#D92D52", "#BC1C40"], onGradient: WHITE } as const;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: "#F6F3FF",
    panel: WHITE,
    border: "#E0D7F7",
    foreground: "#241B3A",
    subtle: "#655C7D",
    brand: { ...PURPLE, container: "#ECE4FF", text: "#5A2DC9" },
    warning: { ...GOLD, container: "#FFF3CF", text: "#7A4B00" },
    premium: { ...GOLD, container: "#FFF3CF", text: "#7A4B00" },
    positive: { ...GREEN, container: "#D6F7EC", text: "#06654F" },
    informative: { ...BLUE, container: "#DFECFF", text: "#1A56B8" },
    decorative: { ...PINK, container: "#FFE2F2", text: "#A31A67" },
    negative: { ...RED, container: "#FFE3E8", text: "#AE1539" },
  },
  dark: {
    background: "#130F22",
    panel: "#1E1833",
    border: "#372E58",
    foreground: "#F2EEFF",
    subtle: "#ABA2C7",
    brand: { ...PURPLE, container: "#2E2358", text: "#C9B6FF" },
    warning: { ...GOLD, container: "#3A2D10", text: "#FFD873" },
    premium: { ...GOLD, container: "#3A2D10", text: "#FFD873" },
    positive: { ...GREEN, container: "#10362F", text: "#74E6C3" },
    informative: { ...BLUE, container: "#172B52", text: "#9CC4FF" },
    decorative: { ...PINK, container: "#42183A", text: "#FFA3D6" },
    negative: { ...RED, container: "#45172A", text: "#FFA0B3" },
  },
};

/** The colours of text and icons. `white` is for content on artwork and gradients. */
export const CONTENT_COLORS = ["foreground", "subtle", "white", ...COLOR_ROLES] as const;
export type ContentColor = (typeof CONTENT_COLORS)[number];

export function getContentColor(palette: Palette, color: ContentColor): string {
  if (color === "white") {
    return WHITE;
  }
  return color === "foreground" || color === "subtle" ? palette[color] : palette[color].text;
}
