import { DEFAULT_ENTRY_ATTRIBUTES, groupEqualEntries, MAX_ENTRY_QUANTITY } from ".";

const buildEntry = (id, overrides = {}) => ({
  ...DEFAULT_ENTRY_ATTRIBUTES,
  id,
  cardId: "card",
  variant: "nonfoil",
  quantity: 1,
  ...overrides,
});

test("sums entries with equal attributes", () => {
  expect(groupEqualEntries([buildEntry("a"), buildEntry("b", { quantity: 2 })])).toMatchObject([
    { id: "a", quantity: 3, members: [{ quantity: 1 }, { quantity: 2 }] },
  ]);
});

test("keeps entries with different notes apart", () => {
  expect(groupEqualEntries([buildEntry("a"), buildEntry("b", { notes: "Signed" })])).toHaveLength(
    2,
  );
});

test("does not sum beyond the maximum quantity", () => {
  expect(
    groupEqualEntries([buildEntry("a", { quantity: MAX_ENTRY_QUANTITY }), buildEntry("b")]),
  ).toHaveLength(2);
});

test("orders by condition, with virtual copies last", () => {
  const entries = [
    buildEntry("virtual", { isVirtual: true }),
    buildEntry("played", { condition: "HP" }),
    buildEntry("mint", { condition: "M" }),
  ];
  expect(groupEqualEntries(entries).map((group) => group.id)).toEqual([
    "mint",
    "played",
    "virtual",
  ]);
});
