import type { Camera } from "../../src/services/camera";
import { deviceCamera } from "../../src/services/device/camera";

/** The permission and the crop work in a browser. It has neither settings nor photo files. */
export const browserCamera: Camera = {
  ...deviceCamera,
  openSettings: async () => alert("Allow the camera in this site's settings, then reload."),
  deletePhoto: (photoUri) => URL.revokeObjectURL(photoUri),
};
