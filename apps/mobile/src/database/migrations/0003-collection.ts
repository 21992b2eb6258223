import { sql, type Migration } from "kysely";

const INDEXED_ENTRY_COLUMNS =
  "game, cardId, variant, condition, binder, quantity, proxy, virtual, addedAt, deleted";

/** Creates the triggers that mark a card stale when a row of `table` changes in `columns`. */
function createStaleCardTriggers(table: string, columns: string) {
  return [
    { name: "insert", event: "insert", cardIds: "(new.cardId)" },
    { name: "update", event: `update of ${columns}`, cardIds: "(old.cardId), (new.cardId)" },
    { name: "delete", event: "delete", cardIds: "(old.cardId)" },
  ].map(({ name, event, cardIds }) =>
    sql.raw(`create trigger ${table}_${name}_stale after ${event} on ${table} begin
      insert into staleCards values ${cardIds} on conflict do nothing;
    end`),
  );
}

const STATEMENTS = [
  sql`create table collectionEntries (
    id text primary key not null,
    userId text,
    game text not null,
    cardId text not null,
    cardName text not null,
    variant text not null,
    condition text not null,
    language text not null,
    binder text not null,
    notes text not null,
    quantity integer not null,
    proxy integer not null,
    virtual integer not null,
    addedAt integer not null,
    updatedAt integer not null,
    deleted integer not null,
    check (quantity >= 1 or deleted = 1)
  )`,
  sql`create index collectionEntriesByCard on collectionEntries (cardId)`,
  sql`create table collectionImports (
    id text primary key not null,
    game text not null,
    fileName text not null,
    contentHash text not null,
    totalQuantity integer not null,
    importedAt integer not null
  )`,
  sql`create table collectionImportAdditions (
    importId text not null,
    entryId text not null,
    quantity integer not null
  )`,
  sql`create table cardPrices (
    cardId text not null,
    variant text not null,
    priceCents integer not null,
    priceDate text not null,
    primary key (cardId, variant)
  ) without rowid`,
  // Clustered in name order, with the entries of one printing and variant adjacent.
  sql`create table indexedEntries (
    game text not null,
    oracleKey integer not null,
    cardId text not null,
    variant text not null,
    virtual integer not null,
    proxy integer not null,
    quantity integer not null,
    priceCents integer,
    setId text,
    collectorIndex integer,
    rarity text,
    priceDate text,
    condition text not null,
    binder text not null,
    addedAt integer not null,
    entryId text not null,
    primary key (game, oracleKey, cardId, variant, entryId)
  ) without rowid`,
  sql`create index indexedEntriesByCard on indexedEntries (cardId)`,
  sql`create table indexedCards (
    oracleKey integer primary key,
    game text not null,
    priceCents integer,
    setId text not null,
    collectorIndex integer not null,
    rarity text not null,
    cardId text not null,
    variant text not null
  )`,
  sql`create table indexedCatalog (contentVersion text not null)`,
  sql`insert into indexedCatalog values ('')`,
  sql`create table staleCards (cardId text primary key not null) without rowid`,
  ...createStaleCardTriggers("collectionEntries", INDEXED_ENTRY_COLUMNS),
  ...createStaleCardTriggers("cardPrices", "priceCents, priceDate"),
];

export const collectionMigration: Migration = {
  async up(database) {
    for (const statement of STATEMENTS) {
      await statement.execute(database);
    }
  },
};
