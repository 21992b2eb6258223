import { fireEvent, screen, waitFor, within } from "expo-router/testing-library";

import { BEAR, BEAR_REPRINT } from "../../../../test/collection-fixture";
import {
  createCollector,
  disableExport,
  findButton,
  pressLast,
  pressTwice,
} from "../../../../test/collection-screens";
import { pressButton } from "../../../../test/press-button";
import { renderApp } from "../../../../test/render-app";
import { listEntries } from "../queries/entry-queries";

const CARD_URL = `/cards/${encodeURIComponent(BEAR.id)}`;

async function openCard(copies = []) {
  const collector = await createCollector(copies);
  renderApp(collector.services, CARD_URL);
  return collector;
}

const expectEntries = (database, entries) =>
  waitFor(async () =>
    expect(await listEntries(database, [BEAR.id, BEAR_REPRINT.id])).toMatchObject(entries),
  );

test("Export says coming soon while its flag is off", async () => {
  const { services } = await createCollector();
  await disableExport(services);
  renderApp(services, CARD_URL);
  await pressButton("Export");
  expect(await screen.findByText("Coming soon")).toBeOnTheScreen();
});

test("Export shares the copies of the printing", async () => {
  const { services } = await openCard([{ card: BEAR, quantity: 2 }, { card: BEAR_REPRINT }]);
  await findButton("Increase Near mint");
  await pressButton("Export");
  await pressButton(/^Share as text/);
  await waitFor(() => expect(services.files.shareTextFile).toHaveBeenCalled());
  expect(services.files.shareTextFile.mock.calls[0][0].text.trim()).toBe("2 Bear (TST) 10");
});

test("a double tap on Add to collection adds the copies once", async () => {
  const { database } = await openCard();
  await pressButton("Add copies");
  await pressTwice("Add to collection");
  await expectEntries(database, [{ quantity: 1 }]);
});

test("the form saves each of its fields", async () => {
  const { database } = await openCard();
  await pressButton("Add copies");
  await pressLast("tab", /^Foil/);
  await pressButton("Increase quantity");
  await pressLast("tab", "Damaged");
  fireEvent.changeText(screen.getByLabelText("Binder"), "Trade");
  await pressButton(/^Language/);
  await pressLast("radio", "German");
  fireEvent(screen.getByLabelText("Proxy"), "valueChange", true);
  await pressButton("Add to collection");
  await expectEntries(database, [
    {
      variant: "foil",
      quantity: 2,
      condition: "D",
      binder: "Trade",
      language: "de",
      isProxy: true,
    },
  ]);
});

test("the form suggests an existing binder", async () => {
  await openCard([{ card: BEAR_REPRINT, binder: "Trade" }]);
  await pressButton("Add copies");
  await pressLast("checkbox", "Trade");
  expect(screen.getByLabelText("Binder")).toHaveDisplayValue("Trade");
});

test("an edit moves copies to another printing", async () => {
  const { database } = await openCard([{ card: BEAR, quantity: 2 }]);
  await pressButton(/^Near mint/);
  await pressButton(/^Printing: /);
  await screen.findByText("Bear · 2 printings");
  const picker = within(screen.getByLabelText("Printings"));
  fireEvent.press(picker.getByRole("button", { name: /^Second Set/ }));
  await pressButton("Save");
  await expectEntries(database, [{ cardId: BEAR_REPRINT.id, quantity: 2 }]);
});

test("a printing without copies leads to the owned printing", async () => {
  await openCard([{ card: BEAR_REPRINT, quantity: 3 }]);
  await pressButton(/You own 3 copies, but not this printing/);
  expect(await findButton("Increase Near mint")).toBeOnTheScreen();
});

test("a listed printing opens in place", async () => {
  await openCard();
  await pressButton(/^Second Set/);
  expect(await screen.findByText("Second Set · No. 10 · Common")).toBeOnTheScreen();
});
