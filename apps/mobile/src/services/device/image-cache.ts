import { Image } from "expo-image";

import type { ImageCache } from "../image-cache";

export const deviceImageCache: ImageCache = {
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
