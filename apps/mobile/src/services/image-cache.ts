/** The card images that have been downloaded to the device. */
export interface ImageCache {
  clear(): Promise<void>;
}
