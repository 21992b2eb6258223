import { sql, type Migration } from "kysely";

/** Creates the trigger that adds an inserted entry to the totals, or subtracts a deleted one. */
function buildTotalsTrigger(event: "insert" | "delete"): string {
  const [entry, sign] = event === "insert" ? ["new", 1] : ["old", -1];
  const quantity = `${sign} * ${entry}.quantity`;
  const isPriced = `not ${entry}.proxy and ${entry}.priceCents is not null`;
  const isUnpriced = `not ${entry}.proxy and ${entry}.priceCents is null`;
  const valueCents = `iif(${isPriced}, ${quantity} * ${entry}.priceCents, 0)`;
  const buildSetUpsert = (virtualFilter: string, matchesFilter: string) => {
    const hasOtherEntry = `exists (
      select 1 from indexedEntries
      where setId = ${entry}.setId and collectorIndex = ${entry}.collectorIndex
        and game = ${entry}.game and entryId <> ${entry}.entryId and ${matchesFilter})`;
    return `insert into setTotals
      values (${entry}.game, ${virtualFilter}, coalesce(${entry}.setId, ''),
        iif(${hasOtherEntry}, 0, ${sign}), ${quantity}, ${valueCents})
      on conflict do update set ownedCount = ownedCount + excluded.ownedCount,
        quantity = quantity + excluded.quantity,
        valueCents = valueCents + excluded.valueCents`;
  };

  // A full rebuild empties the totals first, so that each deletion skips this trigger.
  const condition = event === "delete" ? "when exists (select 1 from valueTotals)" : "";

  return `create trigger indexedEntries_${event}_totals after ${event} on indexedEntries ${condition} begin
    insert into valueTotals
    values (${entry}.game, ${entry}.virtual, coalesce(${entry}.rarity, ''),
      iif(${isPriced}, coalesce(${entry}.priceDate, ''), ''),
      ${quantity}, iif(${isUnpriced}, ${quantity}, 0), ${valueCents})
    on conflict do update set quantity = quantity + excluded.quantity,
      unpricedQuantity = unpricedQuantity + excluded.unpricedQuantity,
      valueCents = valueCents + excluded.valueCents;
    ${buildSetUpsert("'include'", "true")};
    ${buildSetUpsert(`iif(${entry}.virtual, 'only', 'exclude')`, `virtual = ${entry}.virtual`)};
  end`;
}

const STATEMENTS = [
  // The next refresh of the entry index inserts these rows again, which fills the totals.
  "insert or ignore into staleCards select cardId from indexedEntries",
  "delete from indexedEntries",
  "create index indexedEntriesBySet on indexedEntries (setId, collectorIndex)",
  `create table valueTotals (
    game text not null,
    virtual integer not null,
    rarity text not null,
    priceDate text not null,
    quantity integer not null,
    unpricedQuantity integer not null,
    valueCents integer not null,
    primary key (game, virtual, rarity, priceDate)
  ) without rowid`,
  `create table setTotals (
    game text not null,
    virtualFilter text not null,
    setId text not null,
    ownedCount integer not null,
    quantity integer not null,
    valueCents integer not null,
    primary key (game, virtualFilter, setId)
  ) without rowid`,
  "create index setTotalsByOwnedCount on setTotals (game, virtualFilter, ownedCount)",
  buildTotalsTrigger("insert"),
  buildTotalsTrigger("delete"),
];

export const collectionTotalsMigration: Migration = {
  async up(database) {
    for (const statement of STATEMENTS) {
      await sql.raw(statement).execute(database);
    }
  },
};
