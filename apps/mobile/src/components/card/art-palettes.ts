import { isBasicLand, isLand, type Card, type CardFace, type Rarity } from "@cardloft/rules/cards";

export type RidgeShape = "dunes" | "waves" | "spires" | "peaks" | "pines" | "towers";

export interface ArtPalette {
  ridgeShape: RidgeShape;
  frame: readonly [string, string];
  textBox: string;
  sky: readonly [string, string];
  disc: string;
  /** From far to near. */
  ridges: readonly [string, string, string];
}

export const ART_PALETTES = {
  W: {
    ridgeShape: "dunes",
    frame: ["#F6EDCF", "#DCC88F"],
    textBox: "#FFFBEF",
    sky: ["#8FC3EC", "#FFE9B8"],
    disc: "#FFFDF2",
    ridges: ["#EBCB86", "#D3A459", "#9C6F35"],
  },
  U: {
    ridgeShape: "waves",
    frame: ["#6DB4EA", "#2A6FBD"],
    textBox: "#E9F4FF",
    sky: ["#16306E", "#7FD0F0"],
    disc: "#F0FBFF",
    ridges: ["#4BA3DD", "#2673BE", "#123F85"],
  },
  B: {
    ridgeShape: "spires",
    frame: ["#6B5C7B", "#2C2338"],
    textBox: "#ECE6F1",
    sky: ["#1B1230", "#9A62A8"],
    disc: "#E9F7C9",
    ridges: ["#5B3B78", "#38224F", "#170E24"],
  },
  R: {
    ridgeShape: "peaks",
    frame: ["#F2866A", "#C63A2C"],
    textBox: "#FFEEE7",
    sky: ["#5E1531", "#FFA24D"],
    disc: "#FFE9A8",
    ridges: ["#D9542F", "#992A26", "#4A1220"],
  },
  G: {
    ridgeShape: "pines",
    frame: ["#6FC088", "#27794B"],
    textBox: "#EAF7EA",
    sky: ["#2E8C86", "#E4F5A9"],
    disc: "#FFFFE3",
    ridges: ["#62B56F", "#2F8354", "#12482F"],
  },
  multicolor: {
    ridgeShape: "peaks",
    frame: ["#F7D774", "#C8922A"],
    textBox: "#FFF7DF",
    sky: ["#4B2A8F", "#FFB37A"],
    disc: "#FFF4CE",
    ridges: ["#C86C8E", "#7D3F86", "#35205A"],
  },
  colorless: {
    ridgeShape: "towers",
    frame: ["#C9D0DA", "#858FA0"],
    textBox: "#F1F3F7",
    sky: ["#3D4A66", "#D5E0EA"],
    disc: "#FFFFFF",
    ridges: ["#93A1B8", "#62718E", "#303B54"],
  },
} as const satisfies Record<string, ArtPalette>;

/** Keys are the values of `Card.colors`: Magic colour codes and Pokémon energy types. */
const PALETTE_BY_COLOR: Record<string, ArtPalette> = {
  ...ART_PALETTES,
  Grass: ART_PALETTES.G,
  Fire: ART_PALETTES.R,
  Water: ART_PALETTES.U,
  Lightning: ART_PALETTES.W,
  Fighting: ART_PALETTES.R,
  Psychic: ART_PALETTES.multicolor,
  Darkness: ART_PALETTES.B,
  Fairy: ART_PALETTES.multicolor,
  Dragon: ART_PALETTES.multicolor,
};

function getColorsPalette(colors: readonly string[]): ArtPalette {
  if (colors.length > 1) {
    return ART_PALETTES.multicolor;
  }
  return PALETTE_BY_COLOR[colors[0] ?? ""] ?? ART_PALETTES.colorless;
}

/** A basic land takes the colour of its mana, and any other land is colourless. */
export function getCardPalette(card: Card, face: CardFace = card.faces[0]): ArtPalette {
  if (isLand({ faces: [face] })) {
    return getColorsPalette(isBasicLand(card) ? card.colorIdentity : []);
  }
  return getColorsPalette(face.colors.length > 0 ? face.colors : card.colors);
}

/** Border and text colour of a drawn card, in both colour schemes. */
export const CARD_INK = "#17121F";

export const RARITY_COLORS: Record<Rarity, string> = {
  common: "#2C2338",
  uncommon: "#8BA3B8",
  rare: "#D9A521",
  mythic: "#F0601E",
  special: "#9B59D0",
};
