import type { Card } from "@cardloft/rules/cards";
import { useState } from "react";
import { View } from "react-native";

import { List, SegmentedControl } from "../../../components/ui";
import type { FinishedSession } from "../draft-session";
import { PoolCurve } from "../pool/pool-curve";
import { PoolGroupView } from "../pool/pool-group-view";
import { groupByColor, selectCardIds, type PoolGroup } from "../pool/pool-groups";
import { EvaluationNotes } from "./evaluation-notes";
import { MatchCount, PickReviewRow } from "./pick-review-row";
import { PickReviewSheet } from "./pick-review-sheet";
import { listPickReviews, type PickReview } from "./pick-reviews";
import { PodOverview } from "./pod-overview";
import { ScorePanel } from "./score-panel";

const SECTIONS = [
  { value: "pool", label: "Pool" },
  { value: "picks", label: "Picks" },
  { value: "pod", label: "Pod" },
] as const;
type Section = (typeof SECTIONS)[number]["value"];

type ResultRow =
  | { type: "score" | "notes" | "curve" | "matchCount" | "pod" }
  | { type: "group"; group: PoolGroup }
  | { type: "pick"; review: PickReview };

const SCORE_ROW: ResultRow = { type: "score" };

function buildRows(section: Section, pool: Card[], reviews: PickReview[]): ResultRow[] {
  switch (section) {
    case "pool": {
      const groupRows = groupByColor(pool).map((group) => ({ type: "group" as const, group }));
      return [SCORE_ROW, { type: "notes" }, ...groupRows, { type: "curve" }];
    }
    case "picks": {
      const pickRows = reviews.map((review) => ({ type: "pick" as const, review }));
      return [SCORE_ROW, { type: "matchCount" }, ...pickRows];
    }
    case "pod":
      return [SCORE_ROW, { type: "pod" }];
  }
}

/** The score, above the selected one of the pool, the pick review and the pod. */
export function ResultList({ session, pool }: { session: FinishedSession; pool: Card[] }) {
  const { evaluation } = session.ownSeat;
  const [section, setSection] = useState<Section>("pool");
  const [openPickIndex, setOpenPickIndex] = useState<number | null>(null);
  const reviews = section === "picks" ? listPickReviews(session) : [];
  const automaticCardIds = selectCardIds(pool, session.automaticPickIndexes);

  function renderRow({ item: row }: { item: ResultRow }) {
    switch (row.type) {
      case "score":
        return (
          <View className="gap-2 pb-2 pt-1">
            <ScorePanel evaluation={evaluation} />
            <SegmentedControl
              label="Result"
              segments={SECTIONS}
              value={section}
              onChange={setSection}
            />
          </View>
        );
      case "notes":
        return <EvaluationNotes notes={evaluation.notes} />;
      case "group":
        return <PoolGroupView group={row.group} automaticCardIds={automaticCardIds} />;
      case "curve":
        return <PoolCurve cards={pool} />;
      case "matchCount":
        return <MatchCount reviews={reviews} />;
      case "pick":
        return <PickReviewRow review={row.review} onOpen={setOpenPickIndex} />;
      case "pod":
        return <PodOverview session={session} />;
    }
  }

  return (
    <>
      <List
        hasTallRows
        data={buildRows(section, pool, reviews)}
        keyExtractor={(row, index) => `${row.type}-${index}`}
        getItemType={(row) => row.type}
        renderItem={renderRow}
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
