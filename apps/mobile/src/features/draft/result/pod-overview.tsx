import { listBasicLands } from "@cardloft/catalog/queries";
import type { Card } from "@cardloft/rules/cards";
import { suggestDeck } from "@cardloft/rules/deck";
import { getOpponentSeatNo, getPool } from "@cardloft/rules/draft";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { ManaSymbolRow } from "../../../components/card";
import {
  Badge,
  ListItem,
  ListPanel,
  QueryState,
  SectionTitle,
  Sheet,
  Text,
} from "../../../components/ui";
import { useDatabase } from "../../../database";
import type { EvaluatedSeat, FinishedSession } from "../draft-session";
import { DIFFICULTY_LABELS } from "../labels";
import { PoolList } from "../pool/pool-list";
import { SeatAvatar } from "../seat-avatar";

function describeSeat({ seatNo, botDifficulty }: EvaluatedSeat): string {
  return `Seat ${seatNo}${botDifficulty ? ` · ${DIFFICULTY_LABELS[botDifficulty]} bot` : ""}`;
}

function SeatRow({ seat, onPress }: { seat: EvaluatedSeat; onPress: () => void }) {
  return (
    <ListItem
      title={seat.name}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ManaSymbolRow symbols={seat.evaluation.colors} size={16} />
          <Text variant="caption" color="subtle">
            {describeSeat(seat)}
          </Text>
        </View>
      }
      leading={<SeatAvatar seat={seat} />}
      trailing={<Badge label={`Score ${seat.evaluation.score}`} />}
      onPress={onPress}
    />
  );
}

function useBasicLands(setId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["catalog", "basicLands", setId],
    queryFn: () => listBasicLands(database, setId),
  });
}

function SuggestedDeck({ pool, basicLands }: { pool: Card[]; basicLands: Card[] }) {
  const { spells, lands } = suggestDeck(pool, basicLands);
  return <PoolList cards={[...spells, ...lands]} automaticCardIds={[]} />;
}

/** The first-round opponent and all seats by score. Pressing a seat opens its deck. */
export function PodOverview({ session }: { session: FinishedSession }) {
  const [openSeat, setOpenSeat] = useState<EvaluatedSeat | null>(null);
  const basicLandsQuery = useBasicLands(session.setId);
  const opponentSeatNo = getOpponentSeatNo(session.ownSeat.seatNo);
  const rankedSeats = [...session.seats].sort(
    (first, second) => second.evaluation.score - first.evaluation.score,
  );
  const renderRow = (seat: EvaluatedSeat) => (
    <SeatRow key={seat.seatNo} seat={seat} onPress={() => setOpenSeat(seat)} />
  );
  return (
    <View className="gap-2">
      <SectionTitle title="First-round opponent" detail="Four seats away" />
      <ListPanel>
        {session.seats.filter((seat) => seat.seatNo === opponentSeatNo).map(renderRow)}
      </ListPanel>
      <SectionTitle title="The pod" detail="Tap a seat to see its deck" />
      <ListPanel>{rankedSeats.map(renderRow)}</ListPanel>
      {openSeat && (
        <Sheet
          isOpen
          onClose={() => setOpenSeat(null)}
          title={
            openSeat.seatNo === session.ownSeat.seatNo
              ? "Your suggested deck"
              : `${openSeat.name}'s deck`
          }
          subtitle={`${describeSeat(openSeat)} · Score ${openSeat.evaluation.score}`}
          size="full"
        >
          <QueryState query={basicLandsQuery} subject="the deck">
            {(basicLands) => (
              <SuggestedDeck
                pool={getPool(session.draft, openSeat.seatNo)}
                basicLands={basicLands}
              />
            )}
          </QueryState>
        </Sheet>
      )}
    </View>
  );
}
