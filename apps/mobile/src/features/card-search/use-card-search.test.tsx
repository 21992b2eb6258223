import { buildCard } from "@cardloft/rules/testing";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";

import { createTestDatabase } from "../../../test/test-database";
import { DatabaseContext } from "../../database/database-context";
import { useCardSearch } from "./use-card-search";

test("text matches follow a short page of name matches without a scroll", async () => {
  const database = await createTestDatabase({
    cards: [buildCard({ name: "Flying Men" }), buildCard({ name: "Owl", rulesText: "Flying" })],
  });
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <DatabaseContext value={database}>{children}</DatabaseContext>
    </QueryClientProvider>
  );

  const { result, unmount } = renderHook(
    () => useCardSearch({ game: "mtg", text: "flying", field: "all" }),
    { wrapper },
  );

  await waitFor(() =>
    expect(result.current.data?.map((card) => card.name)).toEqual(["Flying Men", "Owl"]),
  );
  unmount();
  queryClient.clear();
});
