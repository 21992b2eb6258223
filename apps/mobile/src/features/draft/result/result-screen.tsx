import { useMutation } from "@tanstack/react-query";
import Hammer from "lucide-react-native/icons/hammer";
import Share2 from "lucide-react-native/icons/share-2";
import { useEffect, useMemo, useState } from "react";

import { formatCount } from "../../../components/format";
import { BackHeader, Button, IconButton, Screen, showErrorToast } from "../../../components/ui";
import { useServices } from "../../../services";
import { useOpenDraftDeck } from "../../decks";
import type { FinishedSession } from "../draft-session";
import { formatDraftLog, listPickReviews } from "./pick-reviews";
import { ResultList } from "./result-list";

/** Build deck replaces Confirm, so it must not receive the second half of a double tap on it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

function BuildDeckButton({
  session,
  poolCardIds,
}: {
  session: FinishedSession;
  poolCardIds: string[];
}) {
  const { openDraftDeck, isPending } = useOpenDraftDeck();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      label="Build deck"
      icon={Hammer}
      isDisabled={!isEnabled}
      isLoading={isPending}
      onPress={() =>
        openDraftDeck({ draftId: session.id, name: `${session.setName} draft`, poolCardIds })
      }
    />
  );
}

export function ResultScreen({ session }: { session: FinishedSession }) {
  const { files } = useServices();
  const reviews = useMemo(() => listPickReviews(session), [session]);
  const pool = useMemo(() => reviews.map((review) => review.pickedCard), [reviews]);
  const { mutate: shareResult } = useMutation({
    mutationFn: () =>
      files.shareTextFile({
        name: "cardloft-draft.txt",
        mimeType: "text/plain",
        text: formatDraftLog(session, reviews),
      }),
    onError: () => showErrorToast("The result couldn't be shared. Please try again."),
  });
  return (
    <Screen
      header={
        <BackHeader
          title="Draft result"
          subtitle={`${session.setName} · ${formatCount(pool.length, "card")}`}
        >
          <IconButton icon={Share2} label="Share result" onPress={() => shareResult()} />
        </BackHeader>
      }
      footer={<BuildDeckButton session={session} poolCardIds={pool.map((card) => card.id)} />}
    >
      <ResultList session={session} pool={pool} reviews={reviews} />
    </Screen>
  );
}
