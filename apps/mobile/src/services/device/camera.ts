import { Camera as ExpoCamera } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { openSettings } from "expo-linking";

import type { Camera } from "../camera";

export const deviceCamera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  openSettings,

  async cropPhoto(photoUri, { x, y, width, height }, rotation) {
    // The context and the image hold native bitmaps until they are released.
    const context = ImageManipulator.manipulate(photoUri);
    try {
      context.crop({ originX: x, originY: y, width, height }).rotate(rotation);
      const image = await context.renderAsync();
      const { uri } = await image
        .saveAsync({ format: SaveFormat.JPEG })
        .finally(() => image.release());
      return uri;
    } finally {
      context.release();
    }
  },

  deletePhoto: (photoUri) => new File(photoUri).delete(),
};
