import { router, useLocalSearchParams } from "expo-router";
import LogIn from "lucide-react-native/icons/log-in";

import { useSession } from "../../../api";
import { Button, EmptyState, LoadingState } from "../../../components/ui";
import { useServices } from "../../../services";
import { useStoredDraft } from "../history/history-hooks";
import { StoredDraftSession } from "../history/stored-draft-screen";
import { ConnectedDraft } from "./connected-draft";
import { StatusScreen } from "./status-screen";

/** Shows the pod's lobby, Draft Pick and Draft Result in turn. A stored result needs no server. */
export function OnlineDraftScreen() {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const { apiUrl } = useServices();
  const { session, isLoaded } = useSession();
  const { data: storedDraft, isPending } = useStoredDraft(draftId);
  if (typeof storedDraft === "object") {
    return <StoredDraftSession storedDraft={storedDraft} />;
  }
  if (isPending || !isLoaded) {
    return (
      <StatusScreen>
        <LoadingState label="Finding your pod" />
      </StatusScreen>
    );
  }
  if (session === null || apiUrl === null) {
    return (
      <StatusScreen>
        <EmptyState
          icon={LogIn}
          title="Sign in to rejoin"
          message="Your seat and your picks are kept with your account."
        >
          <Button label="Sign in" onPress={() => router.navigate("/sign-in")} />
        </EmptyState>
      </StatusScreen>
    );
  }
  return <ConnectedDraft apiUrl={apiUrl} token={session.token} draftId={draftId} />;
}
