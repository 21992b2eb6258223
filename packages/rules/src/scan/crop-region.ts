export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Clockwise degrees that turn a photo to the orientation of the preview. */
export type Rotation = 0 | 90 | 180 | 270;

/** Parts of a card in fractions of its size, with a margin for a card that is off the frame. */
export const CARD_REGIONS = {
  nameLine: { x: -0.04, y: -0.04, width: 1.08, height: 0.22 },
  footer: { x: -0.04, y: 0.88, width: 1.08, height: 0.16 },
} satisfies Record<string, Rectangle>;

/** Converts `region`, in fractions of `frame`, to the coordinates of `frame`. */
export function getFrameRegion(frame: Rectangle, region: Rectangle): Rectangle {
  return {
    x: frame.x + region.x * frame.width,
    y: frame.y + region.y * frame.height,
    width: region.width * frame.width,
    height: region.height * frame.height,
  };
}

/**
 * Lists the rotations that `photo` can need, the most likely first. The app is always portrait,
 * but the camera orients a photo by gravity, which is arbitrary when the phone is flat over a table.
 */
export function listPossibleRotations({ photo, view }: { photo: Size; view: Size }): Rotation[] {
  // iOS crops a photo to the aspect ratio of `view` and Android does not, so an upright photo can be
  // either portrait or landscape.
  if (view.width >= view.height) {
    return [0, 90, 270, 180];
  }
  // A camera that is mounted in landscape, as in a laptop, needs no rotation.
  return photo.width > photo.height ? [90, 270, 0] : [0, 180];
}

function rotateCounterclockwise({ x, y, width, height }: Rectangle): Rectangle {
  return { x: y, y: 1 - x - width, width: height, height: width };
}

/** Converts a range in fractions of `pixelCount` to at least one whole pixel inside the photo. */
function toPixelRange(start: number, length: number, pixelCount: number) {
  const first = Math.min(Math.max(Math.round(start * pixelCount), 0), pixelCount - 1);
  const end = Math.min(Math.max(Math.round((start + length) * pixelCount), first + 1), pixelCount);
  return { first, length: end - first };
}

/**
 * Maps `region`, in points of a `view`, to pixels of the unrotated `photo`. The view shows the
 * photo after `rotation`, centred and scaled to cover it.
 */
export function mapRegionToPhoto(
  region: Rectangle,
  { view, photo, rotation }: { view: Size; photo: Size; rotation: Rotation },
): Rectangle {
  const upright = rotation % 180 === 0 ? photo : { width: photo.height, height: photo.width };
  const scale = Math.max(view.width / upright.width, view.height / upright.height);
  const shownWidth = upright.width * scale;
  const shownHeight = upright.height * scale;

  let fractions: Rectangle = {
    x: (region.x + (shownWidth - view.width) / 2) / shownWidth,
    y: (region.y + (shownHeight - view.height) / 2) / shownHeight,
    width: region.width / shownWidth,
    height: region.height / shownHeight,
  };
  for (let degrees = 0; degrees < rotation; degrees += 90) {
    fractions = rotateCounterclockwise(fractions);
  }
  const columns = toPixelRange(fractions.x, fractions.width, photo.width);
  const rows = toPixelRange(fractions.y, fractions.height, photo.height);
  return { x: columns.first, y: rows.first, width: columns.length, height: rows.length };
}
