import { getPickPosition } from "@cardloft/rules/draft";
import History from "lucide-react-native/icons/history";
import Trash2 from "lucide-react-native/icons/trash-2";
import { View } from "react-native";

import { ManaSymbolRow, SetThumbnail } from "../../../components/card";
import { formatDate } from "../../../components/format";
import {
  Button,
  EmptyState,
  IconButton,
  List,
  ListItem,
  Panel,
  QueryState,
  Text,
  useConfirmation,
} from "../../../components/ui";
import { DIFFICULTY_LABELS, formatPickPosition } from "../labels";
import { usePods } from "../online/pod-hooks";
import { openStoredDraft, useDeleteDraft, useDraftHistory } from "./history-hooks";
import type { DraftSummary } from "./history-queries";
import { PodRow } from "./pod-row";

function HistoryRow({ summary }: { summary: DraftSummary }) {
  const { id, mode, setName, createdAt, difficulty, pickCount, evaluation } = summary;
  const requestConfirmation = useConfirmation();
  const { mutate: deleteDraft } = useDeleteDraft();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: "Delete this draft?",
      message: `Your ${setName} picks will be gone for good. A deck you built from them stays.`,
      confirmLabel: "Delete draft",
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft(id);
    }
  }

  return (
    <Panel className="mb-2 py-1 pl-4 pr-1">
      <ListItem
        title={setName}
        subtitle={
          <>
            <View className="flex-row items-center gap-2">
              <Text variant="captionStrong" color={evaluation ? "brand" : "informative"}>
                {evaluation
                  ? `Score ${evaluation.score}`
                  : `Resume at ${formatPickPosition(getPickPosition(pickCount))}`}
              </Text>
              <ManaSymbolRow symbols={evaluation?.colors ?? []} size={16} />
            </View>
            <Text variant="caption" color="subtle">
              {formatDate(createdAt)} ·{" "}
              {mode === "online" ? "Online" : `${DIFFICULTY_LABELS[difficulty]} bots`}
            </Text>
          </>
        }
        leading={<SetThumbnail set={{ name: setName }} />}
        trailing={
          <IconButton
            icon={Trash2}
            label={`Delete ${setName} draft of ${formatDate(createdAt)}`}
            variant="plain"
            color="subtle"
            onPress={() => void confirmDeletion()}
          />
        }
        onPress={() => openStoredDraft(id)}
      />
    </Panel>
  );
}

export function DraftHistory({ onNewDraft }: { onNewDraft: () => void }) {
  const query = useDraftHistory();
  const { data: pods = [] } = usePods();
  return (
    <QueryState query={query} subject="your drafts">
      {(summaries) =>
        summaries.length + pods.length === 0 ? (
          <EmptyState
            icon={History}
            title="No drafts yet"
            message="Every draft is kept here, with its score, picks and pod."
          >
            <Button label="Set up a draft" variant="tonal" onPress={onNewDraft} />
          </EmptyState>
        ) : (
          <List
            data={[...pods, ...summaries].sort(
              (first, second) => second.createdAt - first.createdAt,
            )}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) =>
              "status" in item ? <PodRow pod={item} /> : <HistoryRow summary={item} />
            }
          />
        )
      }
    </QueryState>
  );
}
