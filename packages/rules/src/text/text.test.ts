import fc from "fast-check";

import { getNameKey, normalizeSearchText } from ".";

test.each([
  ["Lim-Dûl’s Vault", "lim duls vault"],
  ["  Æther,  Vial! ", "aether vial"],
  ["100%_\\", "100"],
  ["稲妻", "稲妻"],
])("normalizeSearchText(%j) is %j", (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test("normalised text has no SQL wildcard", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary" }),
      (text) => !/[%_*?[]/.test(normalizeSearchText(text)),
    ),
  );
});

test("getNameKey ignores the separator between faces", () => {
  expect(getNameKey("Wear/Tear")).toBe(getNameKey("Wear // Tear"));
});

test("getNameKey keeps a name that has only symbols", () => {
  expect(getNameKey("_____")).toBe("_____");
});
