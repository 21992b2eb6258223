export interface TextRecognizer {
  /** Reads the lines of text in a local image file, on the device. */
  recognizeLines(imageUri: string): Promise<string[]>;
}
