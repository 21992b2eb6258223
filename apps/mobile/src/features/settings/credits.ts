export interface Credit {
  name: string;
  detail: string;
  url: string;
}

export const FAN_PROJECT_NOTICES = [
  "Cardloft is an independent fan project with no tie to any game publisher.",
  // The Fan Content Policy requires this wording verbatim.
  "Cardloft is unofficial Fan Content permitted under the Fan Content Policy. Not approved/endorsed by Wizards. Portions of the materials used are property of Wizards of the Coast. ©Wizards of the Coast LLC.",
  "Pokémon, Yu-Gi-Oh! and One Piece are trademarks of their owners, who do not endorse Cardloft.",
];

export const DATA_CREDITS: Credit[] = [
  {
    name: "Scryfall",
    detail: "Magic card data, images and price estimates. Scryfall does not endorse Cardloft.",
    url: "https://scryfall.com",
  },
  {
    name: "17Lands",
    detail:
      "Draft ratings are derived from its public datasets (CC BY 4.0), made by the players who shared their drafts. 17Lands does not endorse Cardloft.",
    url: "https://www.17lands.com/public_datasets",
  },
  {
    name: "Pokémon TCG data",
    detail: "Pokémon card data from the community's pokemon-tcg-data project.",
    url: "https://github.com/PokemonTCG/pokemon-tcg-data",
  },
];

export const LICENSE_CREDITS: Credit[] = [
  {
    name: "Nunito",
    detail: "Typeface. SIL Open Font License 1.1.",
    url: "https://openfontlicense.org",
  },
  {
    name: "Mana",
    detail: "Symbol font. SIL Open Font License 1.1. The symbols are © Wizards of the Coast.",
    url: "https://github.com/andrewgioia/mana",
  },
  { name: "Lucide", detail: "Icons. ISC licence.", url: "https://lucide.dev/license" },
  {
    name: "ML Kit",
    detail: "On-device text recognition by Google, under the ML Kit terms.",
    url: "https://developers.google.com/ml-kit/terms",
  },
  {
    name: "Open-source libraries",
    detail:
      "React, React Native and its community libraries, Expo, NativeWind, Tamagui, FlashList, TanStack Query, Zustand, Kysely, React Hook Form, Zod, axios, date-fns, Papa Parse and Sentry. MIT licence.",
    url: "https://opensource.org/license/mit",
  },
];
