import type { Card } from "@cardloft/rules/cards";
import { FlashList } from "@shopify/flash-list";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { Banner, SegmentedControl, Text, useListPadding } from "../../../components/ui";
import type { FinishedSession } from "../draft-session";
import { PoolCurve } from "../pool/pool-curve";
import { PoolGroupView } from "../pool/pool-group-view";
import { groupByColor, selectCardIds, type PoolGroup } from "../pool/pool-groups";
import { PickReviewRow } from "./pick-review-row";
import { PickReviewSheet } from "./pick-review-sheet";
import { matchesHardBot, type PickReview } from "./pick-reviews";
import { PodOverview } from "./pod-overview";
import { ScorePanel } from "./score-panel";

const SECTIONS = [
  { value: "pool", label: "Pool" },
  { value: "picks", label: "Picks" },
  { value: "pod", label: "Pod" },
] as const;
type Section = (typeof SECTIONS)[number]["value"];

const NOTE_APPEARANCES = {
  strength: { icon: ThumbsUp, colorRole: "positive" },
  advice: { icon: Lightbulb, colorRole: "warning" },
} as const;

type ResultRow =
  | { type: "pool"; key: string; group: PoolGroup }
  | { type: "picks"; key: string; review: PickReview; pickIndex: number }
  | { type: "pod"; key: string };

function buildRows(pool: Card[], reviews: PickReview[]): Record<Section, ResultRow[]> {
  return {
    pool: groupByColor(pool).map((group) => ({ type: "pool", key: group.key, group })),
    picks: reviews.map((review, pickIndex) => ({
      type: "picks",
      key: String(pickIndex),
      review,
      pickIndex,
    })),
    pod: [{ type: "pod", key: "pod" }],
  };
}

interface ResultListProps {
  session: FinishedSession;
  pool: Card[];
  reviews: PickReview[];
}

/** The score and its notes, above the selected one of the pool, the pick review and the pod. */
export function ResultList({ session, pool, reviews }: ResultListProps) {
  const { evaluation } = session.ownSeat;
  const [section, setSection] = useState<Section>("pool");
  const [openPickIndex, setOpenPickIndex] = useState<number | null>(null);
  const rowsBySection = useMemo(() => buildRows(pool, reviews), [pool, reviews]);
  const automaticCardIds = selectCardIds(pool, session.automaticPickIndexes);
  const padding = useListPadding();

  function renderRow({ item: row }: { item: ResultRow }) {
    switch (row.type) {
      case "pool":
        return <PoolGroupView group={row.group} automaticCardIds={automaticCardIds} />;
      case "picks":
        return (
          <PickReviewRow review={row.review} onPress={() => setOpenPickIndex(row.pickIndex)} />
        );
      case "pod":
        return <PodOverview session={session} />;
    }
  }

  const header = (
    <View className="gap-2 pb-2 pt-1">
      <ScorePanel evaluation={evaluation} />
      {evaluation.notes.map(({ kind, text }) => (
        <Banner key={text} message={text} {...NOTE_APPEARANCES[kind]} />
      ))}
      <SegmentedControl label="Result" segments={SECTIONS} value={section} onChange={setSection} />
      {section === "picks" && (
        <Text variant="caption" color="subtle" className="pt-1 text-center">
          You matched the hard bot on {reviews.filter(matchesHardBot).length} of {reviews.length}{" "}
          picks.
        </Text>
      )}
    </View>
  );
  return (
    <>
      <FlashList
        data={rowsBySection[section]}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={section === "pool" ? <PoolCurve cards={pool} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
      />
      {openPickIndex !== null && (
        <PickReviewSheet
          reviews={reviews}
          pickIndex={openPickIndex}
          onChangePickIndex={setOpenPickIndex}
          onClose={() => setOpenPickIndex(null)}
        />
      )}
    </>
  );
}
