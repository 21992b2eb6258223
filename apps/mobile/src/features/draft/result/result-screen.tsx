import { getPool } from "@cardloft/rules/draft";
import Hammer from "lucide-react-native/icons/hammer";
import { useEffect, useState } from "react";

import { formatCount } from "../../../components/format";
import { BackHeader, Button, Screen } from "../../../components/ui";
import { useOpenDraftDeck } from "../../decks";
import type { FinishedSession } from "../draft-session";
import { ResultList } from "./result-list";
import { ShareResultButton } from "./share-result-button";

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
  const pool = getPool(session.draft, session.ownSeat.seatNo);
  return (
    <Screen
      header={
        <BackHeader
          title="Draft result"
          subtitle={`${session.setName} · ${formatCount(pool.length, "card")}`}
        >
          <ShareResultButton session={session} />
        </BackHeader>
      }
      footer={<BuildDeckButton session={session} poolCardIds={pool.map((card) => card.id)} />}
    >
      <ResultList session={session} pool={pool} />
    </Screen>
  );
}
