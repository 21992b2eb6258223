import type { CardSet } from "@cardloft/rules/cards";
import Layers from "lucide-react-native/icons/layers";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  SegmentedControl,
  TabHeader,
} from "../../../components/ui";
import { useStartDraft } from "../offline/offline-hooks";
import { DraftHistory } from "./draft-history";
import { DraftSetup } from "./draft-setup";
import { useDraftSetChoice } from "./lobby-preferences";
import { useDifficultyChoice } from "./use-difficulty-choice";

const SECTIONS = [
  { value: "setup", label: "New draft" },
  { value: "history", label: "History" },
] as const;

export function LobbyScreen() {
  const [section, setSection] = useState<"setup" | "history">("setup");
  const { setsQuery, sets, selectedSet, selectSetId } = useDraftSetChoice();
  const difficultyChoice = useDifficultyChoice();
  const startMutation = useStartDraft();

  async function startDraft(set: CardSet) {
    if (await difficultyChoice.requestAccess()) {
      startMutation.mutate({ set, difficulty: difficultyChoice.difficulty });
    }
  }

  const startButton = section === "setup" && selectedSet && (
    <Button
      label="Start draft"
      icon={Play}
      isLoading={startMutation.isPending}
      onPress={() => void startDraft(selectedSet)}
    />
  );
  return (
    <Screen header={<TabHeader title="Draft" />} footer={startButton}>
      <View className="px-4 pb-2">
        <SegmentedControl
          label="Drafts"
          segments={SECTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === "history" ? (
        <DraftHistory onNewDraft={() => setSection("setup")} />
      ) : (
        <QueryState query={setsQuery} subject="the sets">
          {() =>
            selectedSet ? (
              <DraftSetup
                sets={sets}
                selectedSet={selectedSet}
                onSelectSet={(set) => selectSetId(set.id)}
                difficultyChoice={difficultyChoice}
              />
            ) : (
              <EmptyState
                icon={Layers}
                title="No sets to draft"
                message="Your card data has no set that is large enough. Check for an update in Settings."
              />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
