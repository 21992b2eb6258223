import type { TextRecognizer } from "../../src/services/text-recognizer";

/** A sample card's name with a misread letter and mana symbols, then its footer. */
const DEFAULT_TEXT = "Gravebloorn 1 ee\nU 0083\nEMB • EN";

/** Ignores the image and reads `localStorage.recognizedText`, one line per line of text. */
export const browserTextRecognizer: TextRecognizer = {
  recognizeLines: async () =>
    (localStorage.getItem("recognizedText") ?? DEFAULT_TEXT).split("\n").filter(Boolean),
};
