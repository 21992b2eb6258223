import { XMLParser, XMLValidator, type XMLMetaData } from "fast-xml-parser";

import { DecklistError, type Decklist, type DecklistLine, type DecklistZone } from "./decklist";
import { parseFormatLabel, parseQuantity, parseZoneLabel } from "./labels";
import { toScryfallSetCode } from "./set-codes";

/** Attribute values by lower-case name with an `@` prefix, and child elements by lower-case tag. */
interface XmlElement {
  [attribute: `@${string}`]: string | undefined;
  [metadata: symbol]: XMLMetaData | undefined;
  "#text"?: string;
  deck?: XmlElement[];
  cockatrice_deck?: XmlElement[];
  deckname?: XmlElement[];
  format?: XmlElement[];
  zone?: XmlElement[];
  card?: XmlElement[];
  cards?: XmlElement[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  alwaysCreateTextNode: true,
  captureMetaData: true,
  htmlEntities: true,
  parseTagValue: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  transformTagName: (name) => name.toLowerCase(),
  transformAttributeName: (name) => name.toLowerCase(),
});

function parseDocument(text: string): XmlElement {
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new DecklistError(
      "malformedXml",
      `Invalid XML: ${validation.err.msg}`,
      validation.err.line,
    );
  }
  try {
    return parser.parse(text) as XmlElement;
  } catch (error) {
    throw new DecklistError("malformedXml", `Unsupported XML: ${String(error)}`);
  }
}

function getStartIndex(element: XmlElement): number {
  return element[XMLParser.getMetaDataSymbol() as symbol]?.startIndex ?? 0;
}

function readCardElement(
  element: XmlElement,
  zone: DecklistZone,
  lineNumber: number,
): DecklistLine {
  const quantity = element["@quantity"] ?? element["@number"] ?? "";
  const name = element["@name"] ?? "";
  const setCode = element["@setshortname"];
  return {
    lineNumber,
    text: `${quantity} ${name}`.trim(),
    quantity: parseQuantity(quantity),
    zone,
    finish: "nonfoil",
    reference: {
      name,
      setCode: setCode && toScryfallSetCode(setCode),
      collectorNo: element["@collectornumber"],
      mtgoId: Number(element["@catid"]) || undefined,
    },
  };
}

/** Parses MTGO's `.dek` and Cockatrice's `.cod`. `text` has LF line breaks. */
export function parseXmlDecklist(text: string): Decklist {
  const leadingSpaceLength = text.length - text.trimStart().length;
  const document = parseDocument(text.trimStart());
  const root = document.deck?.[0] ?? document.cockatrice_deck?.[0] ?? {};
  const mtgoCards = (root.cards ?? []).map((element): [XmlElement, DecklistZone] => [
    element,
    element["@sideboard"]?.toLowerCase() === "true" ? "side" : "main",
  ]);
  const cockatriceCards = (root.zone ?? []).flatMap((zoneElement) =>
    (zoneElement.card ?? []).map((element): [XmlElement, DecklistZone] => [
      element,
      parseZoneLabel(zoneElement["@name"] ?? "") ?? "excluded",
    ]),
  );

  let [lineNumber, scannedLength] = [1, 0];
  const lines = [...mtgoCards, ...cockatriceCards].map(([element, zone]) => {
    const startIndex = leadingSpaceLength + getStartIndex(element);
    lineNumber += text.slice(scannedLength, startIndex).split("\n").length - 1;
    scannedLength = startIndex;
    return readCardElement(element, zone, lineNumber);
  });
  return {
    name: root.deckname?.[0]?.["#text"] || null,
    format: parseFormatLabel(root.format?.[0]?.["#text"] ?? ""),
    lines,
  };
}
