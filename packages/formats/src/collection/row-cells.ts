import type { FileLayout } from "./file-layout";
import type { ColumnRole } from "./header-names";

/** Matches what apps write for "no value": blank, false, or zero with or without a currency. */
const EMPTY_VALUE = /^(false|no|[$€£]?\s?(0+([.,]0+)?)?\s?[$€£]?)$/i;

/** What the rows of one file share. */
export class ColumnLookup {
  readonly indexByRole: Map<ColumnRole, number>;
  /** Parsed cells by role and text. A column has few distinct values, and parsing one is slow. */
  readonly parsedValues = new Map<string, unknown>();

  constructor(readonly layout: FileLayout) {
    this.indexByRole = new Map(layout.columns.map(({ role }, index) => [role, index]));
  }
}

/** Reads the cells of one row by role, and collects what belongs in the entry's notes. */
export class RowCells {
  readonly unreadCells: string[] = [];

  constructor(
    private readonly cells: string[],
    private readonly lookup: ColumnLookup,
  ) {}

  getIndex(role: ColumnRole): number {
    return this.lookup.indexByRole.get(role) ?? -1;
  }

  getRawText(role: ColumnRole): string {
    const index = this.getIndex(role);
    return index < 0 ? "" : (this.cells[index] ?? "");
  }

  getText(role: ColumnRole): string {
    return this.getRawText(role).trim();
  }

  describeCell(index: number): string {
    return `${this.lookup.layout.columns[index]?.header}: ${this.cells[index]?.trim()}`;
  }

  /** Returns null for a blank cell, and for one that `parseCell` rejects, which is recorded. */
  parseValue<Value>(
    role: ColumnRole,
    parseCell: (cell: string) => Value | undefined,
  ): Value | null {
    const text = this.getText(role);
    if (text === "") {
      return null;
    }
    const key = `${role} ${text}`;
    const value = (this.lookup.parsedValues.get(key) as Value | undefined) ?? parseCell(text);
    this.lookup.parsedValues.set(key, value);
    if (value === undefined) {
      this.unreadCells.push(this.describeCell(this.getIndex(role)));
    }
    return value ?? null;
  }

  /** Returns `Header: value` for each cell of the user's own data that has no field. */
  describeExtraCells(): string[] {
    return this.lookup.layout.columns.flatMap(({ role }, index) => {
      if (
        (role !== "extra" && role !== "purchasePrice") ||
        EMPTY_VALUE.test(this.cells[index]?.trim() ?? "")
      ) {
        return [];
      }
      const currency = role === "purchasePrice" ? this.getText("currency") : "";
      return [`${this.describeCell(index)} ${currency}`.trim()];
    });
  }
}
