import { useFocusEffect, useLocalSearchParams } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import { useCallback } from "react";

import {
  BackHeader,
  Button,
  EmptyState,
  navigateBack,
  QueryState,
  Screen,
} from "../../../components/ui";
import { useConfirmPick } from "../offline/offline-hooks";
import { PickScreen } from "../pick/pick-screen";
import { ResultScreen } from "../result/result-screen";
import { useRefreshHistory, useStoredDraft } from "./history-hooks";
import type { StoredDraft } from "./stored-draft-queries";
import { toDraftSession } from "./stored-session";

const UNAVAILABLE_TEXTS = {
  notFound: { title: "Draft not found", message: "It may have been deleted." },
  cardsUnavailable: {
    title: "These cards aren't available",
    message: "Your picks are safe. The draft opens again once your card data includes its set.",
  },
};

export function StoredDraftSession({ storedDraft }: { storedDraft: StoredDraft }) {
  const session = toDraftSession(storedDraft);
  const { mutate: confirmPick, isPending } = useConfirmPick(storedDraft);
  const refreshHistory = useRefreshHistory();
  // The screens that list drafts are covered until this one loses focus.
  useFocusEffect(useCallback(() => refreshHistory, [refreshHistory]));
  return session.status === "picking" ? (
    <PickScreen session={session} onPick={confirmPick} isSaving={isPending} />
  ) : (
    <ResultScreen session={session} />
  );
}

/** Shows Draft Pick until the last pick, and Draft Result from then on. */
export function StoredDraftScreen() {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const query = useStoredDraft(draftId);
  if (typeof query.data === "object") {
    return <StoredDraftSession storedDraft={query.data} />;
  }
  return (
    <Screen header={<BackHeader title="Draft" />}>
      <QueryState query={{ ...query, data: query.data }} subject="your draft">
        {(reason) => (
          <EmptyState icon={Layers} {...UNAVAILABLE_TEXTS[reason]}>
            <Button label="Go back" variant="tonal" onPress={navigateBack} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
