import { NameIndex } from "@cardloft/rules/scan";

import { readCardPhoto } from "./read-card-photo";

const CARD_PHOTO = {
  photo: { uri: "photo", width: 4000, height: 3000 },
  view: { width: 300, height: 400 },
  frame: { x: 24, y: 24, width: 252, height: 352 },
};

const nameIndex = new NameIndex();
nameIndex.addNameKeys(["gravebloom"]);

/** Creates services whose recogniser reads `readings` in turn, and the set of existing files. */
function createReader(readings) {
  const fileUris = new Set(["photo"]);
  const services = {
    camera: {
      cropPhoto: jest.fn(async () => {
        const uri = `crop-${readings.length}`;
        fileUris.add(uri);
        return uri;
      }),
      deletePhoto: (uri) => fileUris.delete(uri),
    },
    textRecognizer: {
      recognizeLines: async () => readings.shift() ?? Promise.reject(new Error("No reading")),
    },
  };
  return {
    services,
    fileUris,
    readPhoto: () => readCardPhoto(services, CARD_PHOTO, async () => nameIndex),
  };
}

test("tries rotations until the name matches, then reads the footer in that rotation", async () => {
  const { services, readPhoto } = createReader([["~~"], ["Gravebloom 2"], ["U 0094"]]);

  expect(await readPhoto()).toMatchObject({
    matches: [{ nameKey: "gravebloom" }],
    footerLines: ["U 0094"],
  });
  expect(services.camera.cropPhoto.mock.calls.map(([, , rotation]) => rotation)).toEqual([
    90, 270, 270,
  ]);
});

test("keeps unmatched text, so that it differs from nothing read", async () => {
  const { readPhoto } = createReader([[], ["xyzzy"], []]);
  expect(await readPhoto()).toEqual({ nameLines: ["xyzzy"], matches: [], footerLines: [] });
});

test("deletes the photo and its crops", async () => {
  const { fileUris, readPhoto } = createReader([["Gravebloom"], []]);
  await readPhoto();
  expect([...fileUris]).toEqual([]);
});

test("deletes the photo and its crop when recognition fails", async () => {
  const { fileUris, readPhoto } = createReader([]);
  await expect(readPhoto()).rejects.toThrow("No reading");
  expect([...fileUris]).toEqual([]);
});
