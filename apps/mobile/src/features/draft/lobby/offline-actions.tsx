import type { CardSet } from "@cardloft/rules/cards";
import Play from "lucide-react-native/icons/play";

import { Button } from "../../../components/ui";
import { useStartDraft } from "../offline/offline-hooks";
import { useDifficultyChoice } from "./use-difficulty-choice";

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
