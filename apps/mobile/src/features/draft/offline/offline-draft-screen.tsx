import { useLocalSearchParams } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import { useMemo } from "react";

import {
  BackHeader,
  Button,
  EmptyState,
  navigateBack,
  QueryState,
  Screen,
} from "../../../components/ui";
import { PickScreen } from "../pick/pick-screen";
import { ResultScreen } from "../result/result-screen";
import type { OfflineDraft } from "./offline-draft-queries";
import { useConfirmPick, useOfflineDraft } from "./offline-hooks";
import { toDraftSession } from "./offline-session";

const UNAVAILABLE_TEXTS = {
  notFound: { title: "Draft not found", message: "It may have been deleted." },
  cardsUnavailable: {
    title: "These cards aren't available",
    message: "Your picks are safe. The draft opens again once your card data includes its set.",
  },
};

function OfflineDraftSession({ offlineDraft }: { offlineDraft: OfflineDraft }) {
  const session = useMemo(() => toDraftSession(offlineDraft), [offlineDraft]);
  const { mutate: confirmPick } = useConfirmPick(offlineDraft);
  return session.status === "picking" ? (
    <PickScreen session={session} onPick={confirmPick} />
  ) : (
    <ResultScreen session={session} />
  );
}

/** Shows Draft Pick until the last pick, and Draft Result from then on. */
export function OfflineDraftScreen() {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const query = useOfflineDraft(draftId);
  if (typeof query.data === "object") {
    return <OfflineDraftSession offlineDraft={query.data} />;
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
