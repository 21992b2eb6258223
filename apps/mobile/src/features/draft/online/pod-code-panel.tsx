import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { IconButton, Panel, showErrorToast, Text, useAnnouncement } from "../../../components/ui";
import { useServices } from "../../../services";
import type { Pod } from "./draft-endpoints";

const COPIED_DURATION_MS = 2500;

/** Confirms a copy inside the panel, because a toast would cover the code. */
export function PodCodePanel({ pod, setName }: { pod: Pod; setName: string }) {
  const { clipboard, shareMessage } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const { mutate: shareLink } = useMutation({
    mutationFn: () =>
      shareMessage(`Draft ${setName} with me on Cardloft. Pod code ${pod.code}: ${pod.shareUrl}`),
    onError: () => showErrorToast("The link couldn't be shared. Copy the code instead."),
  });
  useAnnouncement(isCopied ? "Code copied" : undefined);
  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(() => setIsCopied(false), COPIED_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  function copyCode() {
    clipboard.setString(pod.code);
    setIsCopied(true);
  }

  return (
    <Panel className="flex-row items-center gap-2 px-4 py-3">
      <View className="flex-1">
        <Text variant="caption" color={isCopied ? "positive" : "subtle"}>
          {isCopied ? "Code copied" : "Pod code"}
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
      <IconButton
        icon={isCopied ? Check : Copy}
        color={isCopied ? "positive" : "brand"}
        label="Copy code"
        onPress={copyCode}
      />
      <IconButton icon={Share2} label="Share link" onPress={() => shareLink()} />
    </Panel>
  );
}
