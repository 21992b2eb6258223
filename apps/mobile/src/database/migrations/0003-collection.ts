import { sql, type Migration } from "kysely";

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
];

export const collectionMigration: Migration = {
  async up(database) {
    for (const statement of STATEMENTS) {
      await statement.execute(database);
    }
  },
};
