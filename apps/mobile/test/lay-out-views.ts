import { fireEvent, screen } from "expo-router/testing-library";

/** Waits for the views with `testId` and gives each a size, since Jest computes no layout. */
export async function layOutViews(testId: string, size = { width: 390, height: 600 }) {
  for (const view of await screen.findAllByTestId(testId)) {
    fireEvent(view, "layout", { nativeEvent: { layout: size } });
  }
}
