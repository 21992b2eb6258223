import { generateBooster } from "../booster";
import type { BoosterSlot, Card } from "../cards";
import type { RandomSource } from "../random";
import {
  getEarlierHolder,
  getPickPosition,
  PACK_COUNT,
  POOL_SIZE,
  SEAT_NUMBERS,
  type PickPosition,
} from "./passing";

/** The complete record of a draft. The pack that a seat holds at any pick is derived from it. */
export interface Draft {
  /** Indexed by `packNo - 1`, then by the opener's `seatNo - 1`. */
  openedPacks: Card[][][];
  /** One element per completed pick round: the card that each seat took, by `seatNo - 1`. */
  rounds: Card[][];
}

/** Everything that one seat may see while it picks. */
export interface SeatView extends PickPosition {
  pack: Card[];
  /** Earlier picks, in order. */
  pool: Card[];
  /** The neighbour who passed `pack`, or null when this seat opened it. */
  passerSeatNo: number | null;
}

export interface PickRecord extends SeatView {
  pickedCard: Card;
}

function getElement<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`Index ${index} is outside a draft array of length ${items.length}`);
  }
  return item;
}

/** Generates all 24 packs: first those of pack 1 for seats 1 to 8, then of packs 2 and 3. */
export function dealDraft(
  boosterCards: readonly Card[],
  slots: readonly BoosterSlot[],
  random: RandomSource,
): Draft {
  const openedPacks = Array.from({ length: PACK_COUNT }, () =>
    SEAT_NUMBERS.map(() => generateBooster(boosterCards, slots, random).map(({ card }) => card)),
  );
  return { openedPacks, rounds: [] };
}

export function isDraftFinished(draft: Draft): boolean {
  return draft.rounds.length === POOL_SIZE;
}

export function getPool(draft: Draft, seatNo: number): Card[] {
  return draft.rounds.map((round) => getElement(round, seatNo - 1));
}

/** Returns what `seatNo` sees at `pickIndex`, by default the current pick. */
export function getSeatView(
  draft: Draft,
  seatNo: number,
  pickIndex = draft.rounds.length,
): SeatView {
  const { packNo, pickNo } = getPickPosition(pickIndex);
  const takenCardIds = new Set<string>();
  for (let passCount = 1; passCount < pickNo; passCount += 1) {
    const round = getElement(draft.rounds, pickIndex - passCount);
    takenCardIds.add(getElement(round, getEarlierHolder(seatNo, packNo, passCount) - 1).id);
  }
  const openerSeatNo = getEarlierHolder(seatNo, packNo, pickNo - 1);
  const openedPack = getElement(getElement(draft.openedPacks, packNo - 1), openerSeatNo - 1);
  return {
    packNo,
    pickNo,
    pack: openedPack.filter((card) => !takenCardIds.has(card.id)),
    pool: getPool(draft, seatNo).slice(0, pickIndex),
    passerSeatNo: pickNo === 1 ? null : getEarlierHolder(seatNo, packNo, 1),
  };
}

/**
 * Completes one pick round, calling `chooseCardId` for seats 1 to 8 in order. Throws when the draft
 * is finished or a chosen card is not in that seat's pack.
 */
export function playRound(
  draft: Draft,
  chooseCardId: (view: SeatView, seatNo: number) => string,
): Draft {
  if (isDraftFinished(draft)) {
    throw new RangeError("playRound requires an unfinished draft");
  }
  const round = SEAT_NUMBERS.map((seatNo) => {
    const view = getSeatView(draft, seatNo);
    const cardId = chooseCardId(view, seatNo);
    const card = view.pack.find(({ id }) => id === cardId);
    if (card === undefined) {
      throw new RangeError(`The chosen card is not in the pack of seatNo ${seatNo}`);
    }
    return card;
  });
  return { ...draft, rounds: [...draft.rounds, round] };
}

/** Returns each completed pick of `seatNo` with the pack that it was taken from. */
export function listPickRecords(draft: Draft, seatNo: number): PickRecord[] {
  return getPool(draft, seatNo).map((pickedCard, pickIndex) => ({
    ...getSeatView(draft, seatNo, pickIndex),
    pickedCard,
  }));
}
