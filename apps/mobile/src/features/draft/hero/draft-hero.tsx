import { getPickPosition } from "@cardloft/rules/draft";
import { skipToken, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";

import { CardPicture } from "../../../components/card";
import { Button, Text } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { getGradientStyle } from "../../../theme";
import { openStoredDraft, useUnfinishedDraft } from "../history/history-hooks";
import type { DraftSummary } from "../history/history-queries";
import { formatPickPosition, POD_STATUS_LABELS } from "../labels";
import { useDraftSetChoice } from "../lobby/lobby-preferences";
import { openPod, useActivePod, type PodSummary } from "../online/pod-hooks";
import { listShowcaseCards } from "./showcase-queries";

const HERO_GRADIENT = ["#6234D6", "#5A2DC9", "#A23AB0"] as const;
const CARD_WIDTH = 84;
/** By rank of the card, so that the best one is in the middle and on top. */
const FAN_STYLES = [
  { zIndex: 1, transform: [{ translateY: -4 }] },
  { transform: [{ translateX: -26 }, { translateY: 8 }, { rotate: "-12deg" }] },
  { transform: [{ translateX: 26 }, { translateY: 8 }, { rotate: "12deg" }] },
];

function CardFan({ setId }: { setId: string | undefined }) {
  const database = useDatabase();
  const { data: cards = [] } = useQuery({
    queryKey: ["catalog", "showcase", setId],
    queryFn:
      setId === undefined ? skipToken : () => listShowcaseCards(database, setId, FAN_STYLES.length),
  });
  return (
    <View aria-hidden className="w-[140px] items-center justify-center">
      {cards.map((card, index) => (
        <View
          key={card.id}
          className="absolute rounded"
          style={{ ...FAN_STYLES[index], boxShadow: "0 4px 12px rgba(20, 8, 56, 0.45)" }}
        >
          <CardPicture card={card} width={CARD_WIDTH} />
        </View>
      ))}
    </View>
  );
}

function getHeroContent(pod?: PodSummary, summary?: DraftSummary, setName = "Three packs") {
  if (pod) {
    return {
      title: "Your seat is waiting",
      caption: `${pod.setName}\n${POD_STATUS_LABELS[pod.status]}`,
      label: "Rejoin",
      onPress: () => openPod(pod.id),
    };
  }
  if (summary) {
    return {
      title: "Pick up where you left off",
      caption: `${summary.setName}\n${formatPickPosition(getPickPosition(summary.pickCount))}`,
      label: "Resume",
      onPress: () => openStoredDraft(summary.id),
    };
  }
  return {
    title: "Take a seat at the table",
    caption: `${setName}\nWith friends or bots`,
    label: "New draft",
    onPress: () => router.navigate("/draft"),
  };
}

/** Home's draft card: leads to the user's pod, the newest unfinished draft, or else the lobby. */
export function DraftHero() {
  const pod = useActivePod();
  const summary = useUnfinishedDraft();
  const { selectedSet } = useDraftSetChoice();
  const content = getHeroContent(pod, summary, selectedSet?.name);
  return (
    <View
      className="min-h-44 flex-row overflow-hidden rounded-panel pr-5"
      style={getGradientStyle(HERO_GRADIENT)}
    >
      <View className="flex-1 items-start justify-center gap-1 py-4 pl-5">
        <Text variant="label" color="white" className="uppercase tracking-widest">
          Draft
        </Text>
        <Text role="heading" variant="heading" color="white" maxFontSizeMultiplier={1.2}>
          {content.title}
        </Text>
        <Text variant="caption" color="white" className="pb-2">
          {content.caption}
        </Text>
        <Button
          label={content.label}
          icon={Play}
          variant="inverse"
          size="small"
          onPress={content.onPress}
        />
      </View>
      <CardFan setId={pod?.setId ?? summary?.setId ?? selectedSet?.id} />
    </View>
  );
}
