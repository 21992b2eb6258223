import { useKeepAwake } from "expo-keep-awake";
import DoorClosed from "lucide-react-native/icons/door-closed";

import { ApiError } from "../../../api";
import { Button, EmptyState, navigateBack, QueryState } from "../../../components/ui";
import { PickScreen } from "../pick/pick-screen";
import { CatalogOffer } from "./catalog-offer";
import { describeDraftError } from "./draft-endpoints";
import { toPickingSession } from "./online-session";
import { PodLobby } from "./pod-lobby";
import { ReconnectBanner } from "./reconnect-banner";
import { ResultDownload } from "./result-download";
import { StatusScreen } from "./status-screen";
import { useDraftConnection, type SeatAddress } from "./use-draft-connection";
import { useSetCards } from "./use-set-cards";

export function ConnectedDraft(address: SeatAddress) {
  const { state, confirmPick } = useDraftConnection(address);
  const { status, errorCode, podState } = state;
  const setQuery = useSetCards(podState?.pod.setId);
  const setCards = setQuery.data;
  const session = setCards && toPickingSession(state, setCards);
  const isReconnecting = status === "reconnecting";
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (status === "finished") {
    return <ResultDownload draftId={address.draftId} />;
  }
  if (errorCode !== null) {
    return (
      <StatusScreen>
        <EmptyState
          icon={DoorClosed}
          title="This pod is closed"
          message={describeDraftError(new ApiError(errorCode))}
        >
          <Button label="Go back" variant="tonal" onPress={navigateBack} />
        </EmptyState>
      </StatusScreen>
    );
  }
  if (!podState || !setCards) {
    return (
      <StatusScreen>
        {isReconnecting && <ReconnectBanner />}
        <QueryState query={setQuery} subject="your pod">
          {() => null}
        </QueryState>
      </StatusScreen>
    );
  }
  if (session === "cardsUnavailable" || setCards.cardById.size === 0) {
    return (
      <StatusScreen>
        <CatalogOffer message="This draft has cards that aren't on your phone yet. Update your card catalogue to take part." />
      </StatusScreen>
    );
  }
  return session ? (
    <PickScreen session={session} onPick={confirmPick} />
  ) : (
    <PodLobby pod={podState.pod} setName={setCards.setName} isReconnecting={isReconnecting} />
  );
}
