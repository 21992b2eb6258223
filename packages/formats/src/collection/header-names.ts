/** What the importer does with a column. `extra` copies a cell into the entry's notes. */
export type ColumnRole = keyof typeof HEADER_KEYS_BY_ROLE | "extra" | "ignored";

/** Header keys (see `getColumnKey`) of each role, most specific first. */
export const HEADER_KEYS_BY_ROLE = {
  quantity:
    "regqty regularquantity quantity count qty groupcount quantityx amount copies totalqty totalquantity owned have",
  foilQuantity: "foilqty foilquantity foilcount",
  name: "simplename cardname name englishname card productname title",
  cardId: "scryfallid scryfalluuid cardid id",
  tcgplayerId: "tcgplayerproductid tcgplayerid productid",
  cardmarketId: "cardmarketid idproduct mkmid",
  setCode: "setcode editioncode expansioncode setabbreviation setid",
  setName: "setname editionname expansionname",
  set: "set edition expansion",
  collectorNo:
    "collectornumber collectorsnumber collectorno collectornum cardnumber cardno collector# card# number cn no #",
  finish: "finish foil isfoil printing foiling premium variant variance extras",
  reverseHolo: "isreverseholo reverseholo",
  condition: "condition cardcondition cond",
  language: "language lang idlanguage",
  binder: "binder bindername foldername folder location box",
  binderType: "bindertype",
  proxy: "proxy isproxy",
  virtual: "virtual",
  notes: "notes note comment comments",
  purchasePrice: "purchaseprice pricebought acquiredprice pricepaid",
  currency: "purchasepricecurrency currency",
  addedAt: "dateadded added addedat acquireddate createdat lastmodified",
  game: "game productline",
};

/** Columns that repeat catalog data, market prices or another app's internal ids. */
export const IGNORED_HEADER_KEYS = [
  "rarity type typeline types color colors colour colours manacost manavalue cmc artist rulestext oracletext imageurl",
  "manaboxid multiverseid mtgoid oracleid printingid sku lastmodified",
  "low mid avg market trend marketprice marketpriceeur currentprice singlecurrentprice totalcurrentprice",
].flatMap((keys) => keys.split(" "));
