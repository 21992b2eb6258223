import { router } from "expo-router";
import Library from "lucide-react-native/icons/library";
import Swords from "lucide-react-native/icons/swords";
import TvMinimalPlay from "lucide-react-native/icons/tv-minimal-play";

import { IconBadge, ListItem } from "../../components/ui";
import type { RejectedRow } from "./outbox-queries";

const ICON_BY_TABLE_NAME = { collectionEntries: Library, decks: Swords, unlocks: TvMinimalPlay };

function openRecord({ recordId, cardId }: RejectedRow): void {
  router.push(
    cardId === null
      ? { pathname: "/decks/[deckId]", params: { deckId: recordId } }
      : { pathname: "/cards/[cardId]", params: { cardId } },
  );
}

/** A row that the server refused. It opens the card or deck, where an edit retries it. */
export function RejectedRowItem({ row }: { row: RejectedRow }) {
  return (
    <ListItem
      title={row.name ?? "Ad unlock"}
      subtitle={
        row.rejection === "quota_exceeded" ? "Your account is full" : "Not accepted by your account"
      }
      leading={<IconBadge icon={ICON_BY_TABLE_NAME[row.tableName]} colorRole="warning" size={40} />}
      onPress={row.tableName === "unlocks" ? undefined : () => openRecord(row)}
    />
  );
}
