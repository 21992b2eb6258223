import LogOut from "lucide-react-native/icons/log-out";

import { SetThumbnail } from "../../../components/card";
import { formatDate } from "../../../components/format";
import { IconButton, ListItem, Panel, Text, useConfirmation } from "../../../components/ui";
import { POD_STATUS_LABELS } from "../labels";
import { openPod, useLeavePod, type PodSummary } from "../online/pod-hooks";

/** An online draft that is running, or whose result is not on this device yet. */
export function PodRow({ pod }: { pod: PodSummary }) {
  const requestConfirmation = useConfirmation();
  const { mutate: leavePod } = useLeavePod();

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: "Give up your seat?",
      message: "The pod goes on without you, and any picks you made are gone for good.",
      confirmLabel: "Give up seat",
      isDestructive: true,
    });
    if (isConfirmed) {
      leavePod(pod.id);
    }
  }

  return (
    <Panel className="mb-2 py-1 pl-4 pr-1">
      <ListItem
        title={pod.setName}
        subtitle={
          <>
            <Text variant="captionStrong" color="positive">
              {POD_STATUS_LABELS[pod.status]}
            </Text>
            <Text variant="caption" color="subtle">
              {formatDate(pod.createdAt)} · Pod {pod.code}
            </Text>
          </>
        }
        leading={<SetThumbnail set={{ name: pod.setName }} />}
        trailing={
          pod.status !== "finished" && (
            <IconButton
              icon={LogOut}
              label={`Give up your seat in pod ${pod.code}`}
              variant="plain"
              color="subtle"
              onPress={() => void confirmLeaving()}
            />
          )
        }
        onPress={() => openPod(pod.id)}
      />
    </Panel>
  );
}
