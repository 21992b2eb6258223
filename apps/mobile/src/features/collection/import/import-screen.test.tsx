import { screen, waitFor } from "expo-router/testing-library";

import { BEAR, SPARKMOUSE } from "../../../../test/collection-fixture";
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

let services, database;

beforeEach(async () => {
  ({ services, database } = await createCollector());
});

async function chooseFile(text, byteCount = text.length) {
  const file = { name: "cards.csv", byteCount, readText: async () => text };
  services.files.pickTextFile.mockResolvedValue(file);
  renderApp(services, "/collection/import");
  await pressButton("Choose a file");
}

test("a file over the size limit is refused with a message", async () => {
  await chooseFile("", 60_000_000);
  expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
});

test("a double tap on Import adds the file once", async () => {
  await chooseFile(`Count,Scryfall ID\n2,${BEAR.id}`);
  await pressTwice("Import 2 cards");
  expect(await listEntries(database, [BEAR.id])).toMatchObject([{ quantity: 2 }]);
});

test("a changed column role reads the file again", async () => {
  await chooseFile("Name,Stack\nBear,4");
  await pressButton(/^Column Stack/);
  await pressLast("radio", "Quantity");
  expect(await findButton("Import 4 cards")).toBeOnTheScreen();
});

test("the skipped rows can be saved while the Export flag is off", async () => {
  await disableExport(services);
  await chooseFile("Count,Name\n1,Bear\n2,Nonsense");
  await pressButton("Save the skipped rows");
  await waitFor(() =>
    expect(services.files.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: expect.stringMatching(/Count,Name\s+2,Nonsense\s*$/) }),
    ),
  );
});

test("See your collection shows the imported cards of another game", async () => {
  await chooseFile(`Count,Name\n1,${SPARKMOUSE.name}`);
  await pressButton("Import 1 card");
  await pressButton("See your collection");
  expect(await findButton(/^Sparkmouse, .*1 owned/)).toBeOnTheScreen();
});
