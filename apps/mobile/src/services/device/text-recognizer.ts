import { recognizeText } from "@infinitered/react-native-mlkit-text-recognition";

import type { TextRecognizer } from "../text-recognizer";

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await recognizeText(imageUri);
    return blocks.flatMap((block) => block.lines.map((line) => line.text));
  },
};
