import Layers from "lucide-react-native/icons/layers";
import { useState } from "react";
import { View } from "react-native";

import {
  EmptyState,
  QueryState,
  Screen,
  SegmentedControl,
  TabHeader,
} from "../../../components/ui";
import { useServices } from "../../../services";
import { DraftHistory } from "../history/draft-history";
import { DraftSetup } from "./draft-setup";
import { useDraftSetChoice } from "./lobby-preferences";
import { OfflineActions } from "./offline-actions";
import { OnlineActions } from "./online-setup";
import { useDifficultyChoice } from "./use-difficulty-choice";

const SECTIONS = [
  { value: "offline", label: "Offline" },
  { value: "online", label: "Online" },
  { value: "history", label: "History" },
] as const;
type Section = (typeof SECTIONS)[number]["value"];

export function LobbyScreen() {
  const hasServer = useServices().apiUrl !== null;
  const [section, setSection] = useState<Section>("offline");
  const { setsQuery, sets, selectedSet, selectSetId } = useDraftSetChoice();
  const difficultyChoice = useDifficultyChoice();
  const Actions = section === "online" ? OnlineActions : OfflineActions;
  return (
    <Screen
      header={<TabHeader title="Draft" />}
      footer={section !== "history" && selectedSet && <Actions set={selectedSet} />}
    >
      <View className="px-4 pb-2">
        <SegmentedControl
          label="Drafts"
          segments={SECTIONS.filter(({ value }) => hasServer || value !== "online")}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === "history" ? (
        <DraftHistory onNewDraft={() => setSection("offline")} />
      ) : (
        <QueryState query={setsQuery} subject="the sets">
          {() =>
            selectedSet ? (
              <DraftSetup
                mode={section}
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
