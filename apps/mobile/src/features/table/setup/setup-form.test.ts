import { assignColor, createSetupFormValues, setupSchema } from "./setup-form";

const defaultValues = createSetupFormValues(null);
const listColors = (players) => players.map((player) => player.color);

test("the first table has 40 life and leaves life unchanged by commander damage", () => {
  expect(setupSchema.parse(defaultValues)).toMatchObject({
    mode: "commander",
    startingLife: 40,
    commanderDamageLowersLife: false,
  });
});

test.each(["", "0", "-5", "2.5", "1e3", "ten", "10000"])("starting life %j is refused", (text) => {
  const { error } = setupSchema.safeParse({ ...defaultValues, startingLife: text });

  expect(error.issues[0].message).toBe("Enter a whole number from 1 to 9999.");
});

test("a blank name becomes the default name of its position", () => {
  const players = [
    { name: " Mia ", color: "red" },
    { name: "  ", color: "blue" },
  ];

  const setup = setupSchema.parse({ ...defaultValues, players });

  expect(setup.players.map((player) => player.name)).toEqual(["Mia", "Player 2"]);
});

test("a stored setup gives back the form values that produced it", () => {
  expect(createSetupFormValues(setupSchema.parse(defaultValues))).toEqual(defaultValues);
});

test("added players get unused colours", () => {
  const lastSetup = {
    ...setupSchema.parse(defaultValues),
    players: [{ name: "Mia", color: "blue" }],
  };

  const setup = setupSchema.parse({ ...createSetupFormValues(lastSetup), playerCount: 3 });

  expect(listColors(setup.players)).toEqual(["blue", "red", "green"]);
});

test("choosing another player's colour swaps the two colours", () => {
  const players = assignColor(defaultValues.players, 0, "green");

  expect(listColors(players.slice(0, 4))).toEqual(["green", "blue", "red", "black"]);
});
