import { BOT_DIFFICULTIES, type BotDifficulty } from "@cardloft/rules/bots";
import type { CardSet } from "@cardloft/rules/cards";
import { PACK_COUNT, PACK_SIZE } from "@cardloft/rules/draft";
import Crown from "lucide-react-native/icons/crown";
import { useState } from "react";

import { SetPickerSheet } from "../../../components/card";
import { ScreenScrollView, SectionTitle, SegmentedControl, Text } from "../../../components/ui";
import { DIFFICULTY_LABELS } from "../labels";
import { listOfflineSeats, OFFLINE_SEAT_NO } from "../offline/offline-draft-queries";
import { PickTimerChoice, ReadinessBanner } from "./online-setup";
import { ResumeBanners } from "./resume-banners";
import { SeatTable } from "./seat-table";
import { SetBanner } from "./set-banner";
import type { DifficultyChoice } from "./use-difficulty-choice";

const DIFFICULTY_DESCRIPTIONS: Record<BotDifficulty, string> = {
  easy: "They take any decent card, so good ones come round.",
  medium: "They draft well, with the odd misjudged pick.",
  hard: "They always take the best card for their deck.",
};

type DraftMode = "offline" | "online";

/** A new pod starts with the user in the same seat as offline, and the others open. */
function getSeatPreview(mode: DraftMode, difficulty: BotDifficulty) {
  const seats = listOfflineSeats(difficulty);
  return mode === "offline"
    ? { seats, title: "You + 7 bots", caption: `${PACK_COUNT} packs of ${PACK_SIZE}` }
    : {
        seats: seats.filter((seat) => seat.botDifficulty === null),
        title: "You + friends",
        caption: "Bots fill the rest",
      };
}

interface DraftSetupProps {
  mode: DraftMode;
  sets: CardSet[];
  selectedSet: CardSet;
  onSelectSet: (set: CardSet) => void;
  difficultyChoice: DifficultyChoice;
}

export function DraftSetup({
  mode,
  sets,
  selectedSet,
  onSelectSet,
  difficultyChoice,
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
      {mode === "online" && <ReadinessBanner />}
      <SetBanner set={selectedSet} onPress={() => setIsPickerOpen(true)} />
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
      {mode === "online" && <PickTimerChoice />}
      <SeatTable ownSeatNo={OFFLINE_SEAT_NO} {...getSeatPreview(mode, difficulty)} />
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
