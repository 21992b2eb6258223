import type { ResolvedPrinting, ResolvedReference } from "@cardloft/catalog/queries";
import {
  CARDLOFT_APP,
  chooseVariant,
  type CardIdentifiers,
  type FileLayout,
  type ImportRecord,
} from "@cardloft/formats/collection";
import type { Variant } from "@cardloft/rules/cards";
import {
  DEFAULT_ENTRY_ATTRIBUTES,
  MAX_NOTES_LENGTH,
  type EntryContent,
} from "@cardloft/rules/collection";
import { getGame } from "@cardloft/rules/games";

import type { MatchedRow } from "./match-rows";

const MAX_CARD_ID_LENGTH = 64;
const MAX_CARD_NAME_LENGTH = 200;

/** `skipped` rows are not imported. The other kinds are, with a remark in the preview. */
export type RowRemarkKind = "skipped" | "guessed" | "unread";

export interface RowRemark {
  kind: RowRemarkKind;
  lineNumber: number;
  cardName: string;
  /** Shown to the user. */
  message: string;
}

interface RowOutcome {
  entries: EntryContent[];
  remarks: RowRemark[];
}

interface TargetCard extends Pick<ResolvedPrinting, "id" | "game" | "name"> {
  /** Empty when the row's finish must be kept even if the catalog lists another. */
  variants: Variant[];
}

function describeStatedPrinting({ setCode, setName, collectorNo }: CardIdentifiers): string {
  return [setName || setCode, collectorNo].filter(Boolean).join(" ");
}

function describeMissingMatch(identifiers: CardIdentifiers): string {
  if (identifiers.name) {
    return "No card in the catalogue has this name.";
  }
  return Object.values(identifiers).some(Boolean)
    ? "The row has no card name, and its ID or number is not in the catalogue."
    : "The row names no card.";
}

/** A row of the app's own export keeps its id and finish, also when the catalog lacks the card. */
function findOwnExportCard({ identifiers, game, match }: MatchedRow): TargetCard | null {
  if (match?.matchedBy === "id") {
    return { ...match.card, variants: [] };
  }
  const { cardId, name } = identifiers;
  const isValid =
    cardId.length > 0 &&
    cardId.length <= MAX_CARD_ID_LENGTH &&
    name.length <= MAX_CARD_NAME_LENGTH &&
    getGame(game).modules.includes("collection");
  return isValid ? { id: cardId, game, name, variants: [] } : null;
}

function chooseEntryVariant({ finish }: ImportRecord, card: TargetCard): Variant {
  const gameVariants = getGame(card.game).variants.map((variant) => variant.value);
  const printedVariant = finish === null ? card.variants[0] : chooseVariant(finish, card.variants);
  return printedVariant ?? chooseVariant(finish ?? "regular", gameVariants) ?? "nonfoil";
}

/** Where a name does not identify a card, a match by name in another set is a different card. */
function isFromUnknownSet({ identifiers, match }: MatchedRow): boolean {
  return (
    match?.matchedBy === "name" &&
    Boolean(identifiers.setCode || identifiers.setName) &&
    !getGame(match.card.game).hasUniqueCardNames
  );
}

/** `note` keeps a stated printing that the match does not have. */
function describeGuess(
  { card, matchedBy }: ResolvedReference,
  identifiers: CardIdentifiers,
  setNameById: Map<string, string>,
) {
  const isContradicted = matchedBy === "name" || identifiers.collectorNo !== "";
  const statedPrinting = isContradicted ? describeStatedPrinting(identifiers) : "";
  const cause = statedPrinting ? `The file says ${statedPrinting}.` : "Several printings fit.";
  return {
    message: `${cause} Imported as ${setNameById.get(card.setId)} ${card.collectorNo}.`,
    note: statedPrinting && `Printing in the file: ${statedPrinting}`,
  };
}

interface OutcomeContext {
  layout: FileLayout;
  setNameById: Map<string, string>;
  /** The date added of a row that states none. */
  now: number;
}

/** Turns a matched row into entries, and into the remarks that the preview lists. */
export function getRowOutcome(
  row: MatchedRow,
  { layout, setNameById, now }: OutcomeContext,
): RowOutcome {
  const { identifiers, records, match } = row;
  const createRemark = (kind: RowRemarkKind, message: string): RowRemark => ({
    kind,
    lineNumber: row.source.lineNumber,
    cardName: identifiers.name || match?.card.name || "",
    message,
  });
  const skipRow = (message: string) => ({
    entries: [],
    remarks: [createRemark("skipped", message)],
  });
  const ownExportCard = layout.sourceApp === CARDLOFT_APP ? findOwnExportCard(row) : null;
  const card = ownExportCard ?? match?.card;
  if (row.rejectionMessage !== null || !card) {
    return skipRow(row.rejectionMessage ?? describeMissingMatch(identifiers));
  }
  if (!ownExportCard && isFromUnknownSet(row)) {
    return skipRow(
      `The catalogue has no such card in ${identifiers.setName || identifiers.setCode}.`,
    );
  }

  const guess =
    !ownExportCard && match?.isPrintingGuessed
      ? describeGuess(match, identifiers, setNameById)
      : null;
  const remarks = guess ? [createRemark("guessed", guess.message)] : [];
  if (records[0]?.unreadCells.length) {
    remarks.push(createRemark("unread", `Kept in the notes: ${records[0].unreadCells.join(", ")}`));
  }
  const entries = records.map((record) => ({
    game: card.game,
    cardId: card.id,
    cardName: card.name,
    variant: chooseEntryVariant(record, card),
    condition: record.condition ?? DEFAULT_ENTRY_ATTRIBUTES.condition,
    language: record.language,
    binder: record.binder,
    notes: [record.notes, guess?.note].filter(Boolean).join("\n").slice(0, MAX_NOTES_LENGTH),
    isProxy: record.isProxy,
    isVirtual: record.isVirtual,
    quantity: record.quantity,
    addedAt: record.addedAt ?? now,
  }));
  return { entries, remarks };
}
