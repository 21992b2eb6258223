import { RULES_BY_FORMAT } from "@cardloft/rules/deck";

const { limited, standard, commander } = RULES_BY_FORMAT;
const DECK_SIZES = [limited.deckSize, standard.deckSize, commander.deckSize];

function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/**
 * Decides where the sideboard starts in a list that does not name one. `blockSizes` holds the
 * quantity of each run of card lines between blank lines. Returns the index of the first
 * sideboard block, or null when the blank lines only group the main deck.
 */
export function findSideboardBlockIndex(blockSizes: readonly number[]): number | null {
  const [firstSize = 0, secondSize = 0] = blockSizes;
  const totalSize = sumNumbers(blockSizes);

  if (blockSizes.length === 2) {
    const isOneDeck =
      secondSize > standard.sideboardLimit &&
      firstSize !== limited.deckSize &&
      DECK_SIZES.includes(totalSize);
    return isOneDeck ? null : 1;
  }
  if (blockSizes.length > 2 && firstSize >= commander.deckSize - 2) {
    return 1;
  }
  if (totalSize > standard.deckSize + standard.sideboardLimit) {
    return null;
  }
  const index = blockSizes.findIndex(
    (_, blockIndex) => sumNumbers(blockSizes.slice(0, blockIndex)) === standard.deckSize,
  );
  return index === -1 ? null : index;
}
