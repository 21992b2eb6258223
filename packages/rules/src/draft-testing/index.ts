import { PLAY_BOOSTER_SLOTS } from "../booster";
import { chooseBotPick, type BotDifficulty } from "../bots";
import { MANA_COLORS, type Card, type Rarity } from "../cards";
import {
  dealDraft,
  isDraftFinished,
  listPickRecords,
  playRound,
  SEAT_NUMBERS,
  type Draft,
} from "../draft";
import { evaluateDraft } from "../evaluation";
import { getMean } from "../math";
import { createSeededRandom, pickRandomItem } from "../random";
import { buildCard } from "../testing";

export type PickStrategy = BotDifficulty | "random";

const RARITY_PROFILES: { rarity: Rarity; countPerColor: number; baseRating: number }[] = [
  { rarity: "common", countPerColor: 16, baseRating: 2 },
  { rarity: "uncommon", countPerColor: 12, baseRating: 4 },
  { rarity: "rare", countPerColor: 8, baseRating: 7 },
  { rarity: "mythic", countPerColor: 2, baseRating: 9 },
];

/** Builds the booster cards of a draftable set for tests: 190 spells and one basic land. */
export function buildBoosterCards(): Card[] {
  const spells = RARITY_PROFILES.flatMap(({ rarity, countPerColor, baseRating }) =>
    MANA_COLORS.flatMap((color) =>
      Array.from({ length: countPerColor }, (_, index) =>
        buildCard({
          name: `${rarity} ${color} ${index}`,
          rarity,
          manaCost: `{${(index % 5) + 1}}{${color}}`,
          typeLine: index % 3 === 2 ? "Instant" : "Creature — Bear",
          draftRating: baseRating + (index % 7),
        }),
      ),
    ),
  );
  const forest = buildCard({ name: "Forest", manaCost: "", typeLine: "Basic Land — Forest" });
  return [...spells, { ...forest, colorIdentity: ["G"], draftRating: 0 }];
}

/** Plays a whole draft in which every seat follows `strategy`. */
export function simulateDraft(boosterCards: Card[], strategy: PickStrategy, seed: number): Draft {
  const random = createSeededRandom(seed);
  let draft = dealDraft(boosterCards, PLAY_BOOSTER_SLOTS, random);
  while (!isDraftFinished(draft)) {
    draft = playRound(draft, (view) =>
      strategy === "random"
        ? pickRandomItem(view.pack, random).id
        : chooseBotPick(view, strategy, random).id,
    );
  }
  return draft;
}

/** Returns the mean evaluation score of all seats in `draftCount` drafts that follow `strategy`. */
export function getMeanScore(
  boosterCards: Card[],
  strategy: PickStrategy,
  draftCount: number,
): number {
  const drafts = Array.from({ length: draftCount }, (_, seed) =>
    simulateDraft(boosterCards, strategy, seed),
  );
  return getMean(
    drafts.flatMap((draft) =>
      SEAT_NUMBERS.map((seatNo) => evaluateDraft(listPickRecords(draft, seatNo)).score),
    ),
  );
}
