import { useMutation } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { Share, View } from "react-native";

import { IconButton, Panel, showErrorToast, showToast, Text } from "../../../components/ui";
import { useServices } from "../../../services";
import type { Pod } from "./draft-endpoints";

export function PodCodePanel({ pod, setName }: { pod: Pod; setName: string }) {
  const { clipboard } = useServices();
  const { mutate: shareLink } = useMutation({
    mutationFn: () =>
      Share.share({
        message: `Draft ${setName} with me on Cardloft. Pod code ${pod.code}: ${pod.shareUrl}`,
      }),
    onError: () => showErrorToast("The link couldn't be shared. Copy the code instead."),
  });

  function copyCode() {
    clipboard.setString(pod.code);
    showToast("Code copied");
  }

  return (
    <Panel className="flex-row items-center gap-2 px-4 py-3">
      <View className="flex-1">
        <Text variant="caption" color="subtle">
          Pod code
        </Text>
        <Text
          selectable
          variant="title"
          color="brand"
          maxFontSizeMultiplier={1.1}
          style={{ letterSpacing: 3 }}
        >
          {pod.code}
        </Text>
      </View>
      <IconButton icon={Copy} label="Copy code" onPress={copyCode} />
      <IconButton icon={Share2} label="Share link" onPress={() => shareLink()} />
    </Panel>
  );
}
