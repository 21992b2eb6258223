import { VARIANTS } from "@cardloft/rules/cards";

export const CREATE_TABLE_STATEMENTS = [
  `create table catalogInfo (
    schemaVersion integer not null,
    contentVersion text not null,
    builtAt integer not null,
    priceDate text,
    printingCount integer not null
  )`,
  `create table cardSets (
    id text primary key,
    game text not null,
    code text not null,
    name text not null,
    releaseDate text not null,
    cardCount integer not null,
    boosterSlots text,
    isDraftable integer not null,
    isSample integer not null
  ) without rowid`,
  `create table oracleCards (
    oracleKey integer primary key,
    oracleId text not null,
    game text not null,
    name text not null,
    typeLine text not null,
    colors text not null,
    colorIdentity text not null,
    manaValue real not null,
    isDeckCard integer not null,
    isPrimaryForName integer not null,
    isCommanderCandidate integer not null,
    defaultPrintingId text not null,
    searchNames text not null
  )`,
  `create table nameBlocks (
    firstOracleKey integer primary key,
    searchNames text not null
  )`,
  `create table oracleTexts (
    oracleKey integer primary key,
    searchType text not null,
    searchText text not null,
    legalities text not null,
    faces text not null
  )`,
  `create table cardNames (
    nameKey text not null,
    oracleKey integer not null,
    kind integer not null,
    printingId text,
    primary key (nameKey, oracleKey)
  ) without rowid`,
  // Clustered by id, so that a join from the user's rows costs one lookup per row.
  `create table printings (
    id text primary key,
    oracleKey integer not null,
    setId text not null,
    collectorNo text not null,
    collectorIndex integer not null,
    rarity text not null,
    ${VARIANTS.map((variant) => `${variant}PriceCents integer`).join(", ")},
    priceDate text,
    printedRarity text,
    printedName text,
    layout text not null,
    variants text not null,
    imageCount integer not null,
    isBoosterCard integer not null,
    draftRating real not null,
    tcgplayerId integer,
    tcgplayerEtchedId integer,
    cardmarketId integer,
    mtgoId integer,
    mtgoFoilId integer
  ) without rowid`,
  `create table draftRatings (
    setId text not null,
    oracleKey integer not null,
    draftRating real not null,
    primary key (setId, oracleKey)
  ) without rowid`,
];

export const CREATE_INDEX_STATEMENTS = [
  "create unique index oracleCardsByOracleId on oracleCards (oracleId)",
  "create index printingsByOracleKey on printings (oracleKey, rarity)",
  "create index printingsBySet on printings (setId, collectorNo)",
];

/** Value for `pragma cache_size`, in negated KiB, that keeps the searched tables in memory. */
export const CATALOG_CACHE_SIZE = -32_000;
