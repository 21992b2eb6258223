import type { Rectangle, Rotation } from "@cardloft/rules/scan";

export type CameraPermission = "granted" | "denied" | "undetermined";

/** The camera's permission, and the photo files that the camera view produces. */
export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Saves `pixels` of a photo, turned by `rotation`, as a new file and returns its URI. */
  cropPhoto(photoUri: string, pixels: Rectangle, rotation: Rotation): Promise<string>;
  deletePhoto(photoUri: string): void;
}
