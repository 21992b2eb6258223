import { PLAY_BOOSTER_SLOTS } from "../booster";
import { chooseBotPick, createCardScorer, type BotDifficulty } from "../bots";
import { isBasicLand, isLand, MANA_COLORS, type Card, type Rarity } from "../cards";
import { dealDraft, isDraftFinished, playRound } from "../draft";
import { createSeededRandom, pickRandomItem, type RandomSource } from "../random";
import { buildCard } from "../testing";

/** Random numbers are stored as integers below this value, which keeps them short and exact. */
const RANDOM_RANGE = 65_536;

const DIFFICULTIES: BotDifficulty[] = [
  "hard",
  "easy",
  "medium",
  "hard",
  "medium",
  "easy",
  "medium",
  "hard",
];

const MANA_COSTS = [
  ...MANA_COLORS.flatMap((color) => [`{1}{${color}}`, `{${color}}{${color}}`]),
  ...["", "{3}", "{C}", "{X}{R}{G}", "{W}{U}{B}", "{W/U}{W/U}", "{1}{B/G}{R}"],
  ...["{2/W}{U}", "{G/P}", "{G/U/P}{G}"],
];

function buildRandomCard(index: number, rarities: Rarity[], random: RandomSource): Card {
  const isLandCard = random() < 0.15;
  return buildCard({
    id: `c${index}`,
    // Neighbouring cards share a name now and then, like the printings of one card.
    name: `Card ${random() < 0.15 ? index - 1 : index}`,
    rarity: pickRandomItem(rarities, random),
    variants: random() < 0.3 ? ["nonfoil"] : ["nonfoil", "foil"],
    // Half of the ratings are equal, which exercises the order of ties.
    draftRating: random() < 0.5 ? 7 : Math.floor(random() * 1500) / 100,
    manaCost: isLandCard ? "" : pickRandomItem(MANA_COSTS, random),
    ...(isLandCard && {
      typeLine: random() < 0.3 ? "Basic Land" : "Land",
      colorIdentity: MANA_COLORS.filter(() => random() < 0.5),
    }),
  });
}

/** Returns the fields of `card` that the server imports from `catalog.jsonl.gz`. */
function toCatalogRecord(card: Card) {
  const { id, name, rarity, variants, colorIdentity, draftRating } = card;
  return {
    ...{ id, name, rarity, variants, colorIdentity, draftRating },
    manaCost: card.faces[0].manaCost,
    isLand: isLand(card),
    isBasicLand: isBasicLand(card),
  };
}

function buildVector(name: string, cardCount: number, rarities: Rarity[]) {
  const seededRandom = createSeededRandom(cardCount);
  const cards = Array.from({ length: cardCount }, (_, index) =>
    buildRandomCard(index, rarities, seededRandom),
  );
  const randomNumbers: number[] = [];
  const recordRandom = () => {
    const randomNumber = Math.floor(seededRandom() * RANDOM_RANGE);
    randomNumbers.push(randomNumber);
    return randomNumber / RANDOM_RANGE;
  };

  const firstSeatScores: number[][] = [];
  let draft = dealDraft(cards, PLAY_BOOSTER_SLOTS, recordRandom);
  while (!isDraftFinished(draft)) {
    draft = playRound(draft, (view, seatNo) => {
      if (seatNo === 1) {
        firstSeatScores.push(view.pack.map(createCardScorer(view.pool)));
      }
      return chooseBotPick(view, DIFFICULTIES[seatNo - 1] ?? "hard", recordRandom).id;
    });
  }
  const listIds = (listedCards: Card[]) => listedCards.map(({ id }) => id);
  return {
    name,
    cards: cards.map(toCatalogRecord),
    slots: PLAY_BOOSTER_SLOTS,
    difficulties: DIFFICULTIES,
    randomNumbers,
    expected: {
      openedPacks: draft.openedPacks.map((packs) => packs.map(listIds)),
      rounds: draft.rounds.map(listIds),
      firstSeatScores,
    },
  };
}

/** Plays whole bot drafts and records their inputs and results, for the Go server to reproduce. */
export function buildConformanceVectors() {
  return [
    buildVector("every rarity", 120, ["common", "common", "uncommon", "rare", "mythic", "special"]),
    buildVector("rarity fallback", 22, ["common", "mythic", "special"]),
  ];
}
