import { BOT_DIFFICULTIES, type BotDifficulty } from "@cardloft/rules/bots";
import type { CardSet } from "@cardloft/rules/cards";
import { getPickPosition, PACK_COUNT, PACK_SIZE } from "@cardloft/rules/draft";
import Crown from "lucide-react-native/icons/crown";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";

import { describeSet, SetPickerSheet, SetThumbnail } from "../../../components/card";
import {
  Banner,
  ListItem,
  ListPanel,
  ScreenScrollView,
  SectionTitle,
  SegmentedControl,
  Text,
} from "../../../components/ui";
import { DIFFICULTY_LABELS, formatPickPosition } from "../labels";
import { openOfflineDraft, useUnfinishedDraft } from "../offline/offline-hooks";
import { listOfflineSeats } from "../offline/offline-session";
import { SeatTable } from "./seat-table";
import type { DifficultyChoice } from "./use-difficulty-choice";

const DIFFICULTY_DESCRIPTIONS: Record<BotDifficulty, string> = {
  easy: "They take any decent card, so good ones come round.",
  medium: "They draft well, with the odd misjudged pick.",
  hard: "They always take the best card for their deck.",
};

function ResumeBanner() {
  const summary = useUnfinishedDraft();
  if (summary === undefined) {
    return null;
  }
  const position = formatPickPosition(getPickPosition(summary.pickCount));
  return (
    <Banner
      icon={Play}
      message={`Resume ${summary.setName} · ${position}`}
      onPress={() => openOfflineDraft(summary.id)}
    />
  );
}

interface DraftSetupProps {
  sets: CardSet[];
  selectedSet: CardSet;
  onSelectSet: (set: CardSet) => void;
  difficultyChoice: DifficultyChoice;
}

export function DraftSetup({ sets, selectedSet, onSelectSet, difficultyChoice }: DraftSetupProps) {
  const { difficulty, isHardUnlocked, selectDifficulty } = difficultyChoice;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const segments = BOT_DIFFICULTIES.map((value) => ({
    value,
    label: DIFFICULTY_LABELS[value],
    ...(value === "hard" && !isHardUnlocked && { icon: Crown, accessibilityLabel: "Hard, locked" }),
  }));
  return (
    <ScreenScrollView>
      <ResumeBanner />
      <ListPanel>
        <ListItem
          title={selectedSet.name}
          subtitle={`${describeSet(selectedSet)}${selectedSet.isSample ? " · Sample" : ""}`}
          leading={<SetThumbnail set={selectedSet} />}
          accessibilityLabel={`Set: ${selectedSet.name}. Change set`}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListPanel>
      <SectionTitle title="Bot difficulty" />
      <SegmentedControl
        label="Bot difficulty"
        segments={segments}
        value={difficulty}
        onChange={(value) => void selectDifficulty(value)}
      />
      <Text variant="caption" color="subtle">
        {DIFFICULTY_DESCRIPTIONS[difficulty]}
      </Text>
      <SeatTable
        seats={listOfflineSeats(difficulty)}
        title="You + 7 bots"
        caption={`${PACK_COUNT} packs of ${PACK_SIZE}`}
      />
      <SetPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        sets={sets}
        selectedSetId={selectedSet.id}
        onSelect={onSelectSet}
      />
    </ScreenScrollView>
  );
}
