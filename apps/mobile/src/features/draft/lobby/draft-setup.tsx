import { BOT_DIFFICULTIES, type BotDifficulty } from "@cardloft/rules/bots";
import type { CardSet } from "@cardloft/rules/cards";
import Crown from "lucide-react-native/icons/crown";
import { useState, type ReactNode } from "react";

import { describeSet, SetPickerSheet, SetThumbnail } from "../../../components/card";
import {
  ListItem,
  ListPanel,
  ScreenScrollView,
  SectionTitle,
  SegmentedControl,
  Text,
} from "../../../components/ui";
import { DIFFICULTY_LABELS } from "../labels";
import { ResumeBanners } from "./resume-banners";
import type { DifficultyChoice } from "./use-difficulty-choice";

const DIFFICULTY_DESCRIPTIONS: Record<BotDifficulty, string> = {
  easy: "They take any decent card, so good ones come round.",
  medium: "They draft well, with the odd misjudged pick.",
  hard: "They always take the best card for their deck.",
};

interface DraftSetupProps {
  sets: CardSet[];
  selectedSet: CardSet;
  onSelectSet: (set: CardSet) => void;
  difficultyChoice: DifficultyChoice;
  /** What the mode adds below the set and the bot difficulty. */
  children: ReactNode;
}

export function DraftSetup({
  sets,
  selectedSet,
  onSelectSet,
  difficultyChoice,
  children,
}: DraftSetupProps) {
  const { difficulty, isHardUnlocked, selectDifficulty } = difficultyChoice;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const segments = BOT_DIFFICULTIES.map((value) => ({
    value,
    label: DIFFICULTY_LABELS[value],
    ...(value === "hard" && !isHardUnlocked && { icon: Crown, accessibilityLabel: "Hard, locked" }),
  }));
  return (
    <ScreenScrollView>
      <ResumeBanners />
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
      {children}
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
