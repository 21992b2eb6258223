import { isBasicLand, type Card } from "../cards";
import { pickRandomItem, type RandomSource } from "../random";
import { createCardScorer } from "./card-score";

export const BOT_DIFFICULTIES = ["easy", "medium", "hard"] as const;
export type BotDifficulty = (typeof BOT_DIFFICULTIES)[number];

/** What a seat knows when it picks. `pool` holds its earlier picks in order. */
export interface PickSituation {
  pack: readonly Card[];
  pool: readonly Card[];
}

const EASY_CANDIDATE_COUNT = 5;
const MEDIUM_NOISE = 0.2;

/** Sorts best first; ties keep pack order. Basic lands are left out while any other card remains. */
function rankCandidates(
  pack: readonly Card[],
  scoreCard: (card: Card) => number,
): [Card, ...Card[]] {
  const nonbasics = pack.filter((card) => !isBasicLand(card));
  const [bestCard, ...otherCards] = (nonbasics.length > 0 ? nonbasics : pack)
    .map((card) => ({ card, score: scoreCard(card) }))
    .sort((first, second) => second.score - first.score)
    .map(({ card }) => card);
  if (bestCard === undefined) {
    throw new RangeError("A bot requires a non-empty pack");
  }
  return [bestCard, ...otherCards];
}

/** Returns the highest-scoring card, which is the hard bot's pick. */
export function chooseTopCard({ pack, pool }: PickSituation): Card {
  return rankCandidates(pack, createCardScorer(pool))[0];
}

/** Easy consumes one random number, medium one per candidate in pack order, and hard none. */
export function chooseBotPick(
  situation: PickSituation,
  difficulty: BotDifficulty,
  random: RandomSource,
): Card {
  if (difficulty === "hard") {
    return chooseTopCard(situation);
  }
  const scoreCard = createCardScorer(situation.pool);
  if (difficulty === "easy") {
    const candidates = rankCandidates(situation.pack, scoreCard).slice(0, EASY_CANDIDATE_COUNT);
    return pickRandomItem(candidates, random);
  }
  const scoreWithNoise = (card: Card) =>
    scoreCard(card) * (1 - MEDIUM_NOISE + 2 * MEDIUM_NOISE * random());
  return rankCandidates(situation.pack, scoreWithNoise)[0];
}
