import {
  CARD_REGIONS,
  getFrameRegion,
  isConfidentMatch,
  listPossibleRotations,
  mapRegionToPhoto,
  matchNames,
  type NameIndex,
  type NameMatch,
  type Rectangle,
  type Rotation,
  type Size,
} from "@cardloft/rules/scan";

import type { Services } from "../../services/services";

/** A photo with the layout of the camera view at the time it was taken. */
export interface CardPhoto {
  photo: Size & { uri: string };
  view: Size;
  /** The card frame, in points of `view`. */
  frame: Rectangle;
}

export interface CardReading {
  nameLines: string[];
  matches: NameMatch[];
  footerLines: string[];
}

type ReaderServices = Pick<Services, "camera" | "textRecognizer">;

function getBestScore({ matches }: Pick<CardReading, "matches">): number {
  return matches[0]?.score ?? 0;
}

async function readRegion(
  { camera, textRecognizer }: ReaderServices,
  { photo, view, frame }: CardPhoto,
  cardRegion: Rectangle,
  rotation: Rotation,
): Promise<string[]> {
  const pixels = mapRegionToPhoto(getFrameRegion(frame, cardRegion), { view, photo, rotation });
  const cropUri = await camera.cropPhoto(photo.uri, pixels, rotation);
  try {
    return await textRecognizer.recognizeLines(cropUri);
  } finally {
    camera.deletePhoto(cropUri);
  }
}

/**
 * Reads the name line in each possible rotation until one matches well, then the footer in the best
 * rotation. Deletes the photo and every crop of it, also when reading fails.
 */
export async function readCardPhoto(
  services: ReaderServices,
  cardPhoto: CardPhoto,
  getNameIndex: () => Promise<NameIndex>,
): Promise<CardReading> {
  try {
    const nameIndex = await getNameIndex();
    let best = { rotation: 0 as Rotation, nameLines: [] as string[], matches: [] as NameMatch[] };
    for (const rotation of listPossibleRotations(cardPhoto)) {
      const nameLines = await readRegion(services, cardPhoto, CARD_REGIONS.nameLine, rotation);
      const attempt = { rotation, nameLines, matches: matchNames(nameIndex, nameLines) };
      if (best.nameLines.length === 0 || getBestScore(attempt) > getBestScore(best)) {
        best = attempt;
      }
      if (best.matches[0] && isConfidentMatch(best.matches[0])) {
        break;
      }
    }
    const { rotation, nameLines, matches } = best;
    const footerLines =
      matches.length > 0
        ? await readRegion(services, cardPhoto, CARD_REGIONS.footer, rotation)
        : [];
    return { nameLines, matches, footerLines };
  } finally {
    services.camera.deletePhoto(cardPhoto.photo.uri);
  }
}
