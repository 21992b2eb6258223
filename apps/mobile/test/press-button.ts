import { fireEvent, screen } from "expo-router/testing-library";

/** Waits for the button with the accessible `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
}
