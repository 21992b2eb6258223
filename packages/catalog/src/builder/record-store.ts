import type { CatalogCard } from "../writer";
import type { BulkFileRecord, PickRecord, RatingRecord, SetRecord, SourceRecord } from "./records";

interface PickTotals extends Pick<PickRecord, "setId" | "name"> {
  pickNoSum: number;
  pickCount: number;
}

/** Collects the records of all sources. Sources overlap, so each kind is upserted by its key. */
export class RecordStore {
  readonly bulkFiles: (BulkFileRecord & { location: string })[] = [];
  private readonly cardById = new Map<string, CatalogCard>();
  private readonly listedSetById = new Map<string, SetRecord>();
  private readonly impliedSetById = new Map<string, SetRecord>();
  private readonly ratingByKey = new Map<string, RatingRecord>();
  private readonly pickTotalsByKey = new Map<string, PickTotals>();

  addRecord(record: SourceRecord, location: string): void {
    switch (record.type) {
      case "card":
        this.addCard(record.card, record.set);
        break;
      case "set":
        this.listedSetById.set(record.set.id, record.set);
        break;
      case "bulkFile":
        this.bulkFiles.push({ ...record, location });
        break;
      case "rating":
        this.ratingByKey.set(`${record.setId} ${record.name}`, record);
        break;
      case "pick":
        this.addPick(record);
        break;
      case "leftOut":
        break;
    }
  }

  /** The later of two rows with one id wins, unless its prices are older. */
  private addCard(card: CatalogCard, set: SetRecord | null): void {
    const storedPriceDate = this.cardById.get(card.id)?.priceDate;
    if (!storedPriceDate || storedPriceDate <= (card.priceDate ?? "")) {
      this.cardById.set(card.id, card);
    }
    // Release dates vary within a set; the earliest stands for it.
    const storedSet = this.impliedSetById.get(card.setId);
    if (set && (!storedSet || set.releaseDate < storedSet.releaseDate)) {
      this.impliedSetById.set(set.id, set);
    }
  }

  private addPick({ setId, name, pickNo }: PickRecord): void {
    const key = `${setId} ${name}`;
    const totals = this.pickTotalsByKey.get(key) ?? { setId, name, pickNoSum: 0, pickCount: 0 };
    totals.pickNoSum += pickNo;
    totals.pickCount += 1;
    this.pickTotalsByKey.set(key, totals);
  }

  listCards(): CatalogCard[] {
    return [...this.cardById.values()];
  }

  getSet(setId: string): SetRecord | undefined {
    return this.listedSetById.get(setId) ?? this.impliedSetById.get(setId);
  }

  /** A row of a ratings file, which can have a win rate, overrides the mean of the card's picks. */
  listRatings(): RatingRecord[] {
    const pickRatings = [...this.pickTotalsByKey].map(
      ([key, { setId, name, pickNoSum, pickCount }]): [string, RatingRecord] => [
        key,
        { type: "rating", setId, name, averagePick: pickNoSum / pickCount, winRate: null },
      ],
    );
    return [...new Map([...pickRatings, ...this.ratingByKey]).values()];
  }
}
