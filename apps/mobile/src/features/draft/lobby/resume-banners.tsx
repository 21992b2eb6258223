import { getPickPosition } from "@cardloft/rules/draft";
import Play from "lucide-react-native/icons/play";
import Users from "lucide-react-native/icons/users";

import { Banner } from "../../../components/ui";
import { openStoredDraft, useUnfinishedDraft } from "../history/history-hooks";
import { formatPickPosition, POD_STATUS_LABELS } from "../labels";
import { openPod, useActivePod } from "../online/pod-hooks";

/** Lead back to the user's running pod and to the newest unfinished offline draft. */
export function ResumeBanners() {
  const pod = useActivePod();
  const summary = useUnfinishedDraft();
  return (
    <>
      {pod && (
        <Banner
          icon={Users}
          colorRole="positive"
          message={`Rejoin ${pod.setName} · ${POD_STATUS_LABELS[pod.status]}`}
          onPress={() => openPod(pod.id)}
        />
      )}
      {summary && (
        <Banner
          icon={Play}
          message={`Resume ${summary.setName} · ${formatPickPosition(getPickPosition(summary.pickCount))}`}
          onPress={() => openStoredDraft(summary.id)}
        />
      )}
    </>
  );
}
