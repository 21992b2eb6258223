import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";

import { getDraftKey, useCacheDraft } from "./history-hooks";

test("a read that began before a pick does not overwrite it", async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(useCacheDraft, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  const queryKey = getDraftKey("draft-1");
  const earlierDraft = { id: "draft-1", draft: { rounds: [] } };
  const laterDraft = { id: "draft-1", draft: { rounds: [[]] } };
  queryClient.setQueryData(queryKey, earlierDraft);

  const read = queryClient.prefetchQuery({ queryKey, queryFn: async () => earlierDraft });
  result.current(laterDraft);
  await read;

  expect(queryClient.getQueryData(queryKey)).toEqual(laterDraft);
});
