import fc from "fast-check";

import { getFrameRegion, listPossibleRotations, mapRegionToPhoto } from ".";

const VIEW = { width: 300, height: 400 };
const REGION = { x: 30, y: 40, width: 120, height: 20 };

test.each([
  ["the view's aspect ratio", { width: 3000, height: 4000 }, 0, [300, 400, 1200, 200]],
  ["rows hidden above the view", { width: 3000, height: 6000 }, 0, [300, 1400, 1200, 200]],
  ["columns hidden beside the view", { width: 5000, height: 4000 }, 0, [1300, 400, 1200, 200]],
  ["its top on the left", { width: 4000, height: 3000 }, 90, [400, 1500, 200, 1200]],
  ["its top at the bottom", { width: 3000, height: 4000 }, 180, [1500, 3400, 1200, 200]],
  ["its top on the right", { width: 4000, height: 3000 }, 270, [3400, 300, 200, 1200]],
])("maps a region to a photo with %s", (_, photo, rotation, [x, y, width, height]) => {
  expect(mapRegionToPhoto(REGION, { view: VIEW, photo, rotation })).toEqual({
    x,
    y,
    width,
    height,
  });
});

test("a crop is always whole pixels inside the photo", () => {
  const length = fc.integer({ min: 1, max: 5000 });
  const offset = fc.integer({ min: -500, max: 5000 });
  const size = fc.record({ width: length, height: length });
  const region = fc.record({ x: offset, y: offset, width: length, height: length });
  const layout = fc.record({ view: size, photo: size, rotation: fc.constantFrom(0, 90, 180, 270) });
  fc.assert(
    fc.property(region, layout, (viewRegion, { photo, ...rest }) => {
      const { x, y, width, height } = mapRegionToPhoto(viewRegion, { photo, ...rest });
      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(photo.width);
      expect(y + height).toBeLessThanOrEqual(photo.height);
    }),
  );
});

test("getFrameRegion scales fractions to the frame", () => {
  const region = getFrameRegion(REGION, { x: 0.5, y: 0.5, width: 0.25, height: 0.5 });
  expect(region).toEqual({ x: 90, y: 50, width: 30, height: 10 });
});

test("a portrait photo is tried upright first, and a landscape photo turned first", () => {
  expect(listPossibleRotations({ photo: { width: 3, height: 4 }, view: VIEW })).toEqual([0, 180]);
  expect(listPossibleRotations({ photo: { width: 4, height: 3 }, view: VIEW })).toEqual([
    90, 270, 0,
  ]);
});

test.each([
  ["upright", { width: 3000, height: 2840 }],
  ["sideways", { width: 2840, height: 3000 }],
])("a photo cropped to a landscape view and taken %s is tried in every rotation", (_, photo) => {
  const view = { width: 375, height: 355 };

  expect(listPossibleRotations({ photo, view })).toEqual([0, 90, 270, 180]);
});
