import type { ResolvedPrinting } from "@cardloft/catalog/queries";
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

export interface RowOutcome {
  entries: EntryContent[];
  remarks: RowRemark[];
}

interface TargetCard extends Pick<ResolvedPrinting, "id" | "game" | "name"> {
  /** Empty when the row's finish must be kept even if the catalog lists another. */
  variants: Variant[];
}

function describePrinting({ setCode, setName, collectorNo }: CardIdentifiers): string {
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

/** Turns a matched row into entries, and into the remarks that the preview lists. */
export function getRowOutcome(row: MatchedRow, layout: FileLayout, now: number): RowOutcome {
  const { identifiers, records, match } = row;
  const createRemark = (kind: RowRemarkKind, message: string): RowRemark => ({
    kind,
    lineNumber: row.source.lineNumber,
    cardName: identifiers.name || match?.card.name || "",
    message,
  });
  const ownExportCard = layout.sourceApp === CARDLOFT_APP ? findOwnExportCard(row) : null;
  const card = ownExportCard ?? match?.card;
  if (row.rejectionMessage !== null || !card) {
    return {
      entries: [],
      remarks: [createRemark("skipped", row.rejectionMessage ?? describeMissingMatch(identifiers))],
    };
  }

  const remarks: RowRemark[] = [];
  let printingNote = "";
  if (!ownExportCard && match?.isPrintingGuessed) {
    const statedPrinting = describePrinting(identifiers);
    const chosenPrinting = `${match.card.setId.replace(/^.*?:/, "").toUpperCase()} ${match.card.collectorNo}`;
    printingNote = statedPrinting && `Printing in the file: ${statedPrinting}`;
    remarks.push(
      createRemark(
        "guessed",
        `The file says ${statedPrinting || "no set"}. Imported as ${chosenPrinting}.`,
      ),
    );
  }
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
    notes: [record.notes, printingNote].filter(Boolean).join("\n").slice(0, MAX_NOTES_LENGTH),
    isProxy: record.isProxy,
    isVirtual: record.isVirtual,
    quantity: record.quantity,
    addedAt: record.addedAt ?? now,
  }));
  return { entries, remarks };
}
