import type { BotDifficulty } from "@cardloft/rules/bots";
import type { CardSet } from "@cardloft/rules/cards";
import { PACK_COUNT, PACK_SIZE } from "@cardloft/rules/draft";
import Play from "lucide-react-native/icons/play";

import { Button } from "../../../components/ui";
import { listOfflineSeats, OFFLINE_SEAT_NO } from "../offline/offline-draft-queries";
import { useStartDraft } from "../offline/offline-hooks";
import { SeatTable } from "./seat-table";
import { useDifficultyChoice } from "./use-difficulty-choice";

export function OfflineSeats({ difficulty }: { difficulty: BotDifficulty }) {
  return (
    <SeatTable
      seats={listOfflineSeats(difficulty)}
      ownSeatNo={OFFLINE_SEAT_NO}
      title="You + 7 bots"
      caption={`${PACK_COUNT} packs of ${PACK_SIZE}`}
    />
  );
}

export function OfflineActions({ set }: { set: CardSet }) {
  const { difficulty, requestAccess } = useDifficultyChoice();
  const startMutation = useStartDraft(set);

  async function startDraft() {
    if (await requestAccess()) {
      startMutation.mutateOnce(difficulty);
    }
  }

  return (
    <Button
      label="Start draft"
      icon={Play}
      isLoading={startMutation.isPending}
      onPress={() => void startDraft()}
    />
  );
}
