import { useMutation } from "@tanstack/react-query";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";

import { IconButton, Sheet, showErrorToast } from "../../../components/ui";
import { useServices } from "../../../services";
import { ComingSoon, useFeatureFlag } from "../../access";
import type { FinishedSession } from "../draft-session";
import { formatDraftLog } from "./pick-reviews";

export function ShareResultButton({ session }: { session: FinishedSession }) {
  const { files } = useServices();
  const isExportEnabled = useFeatureFlag("export");
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const { mutate: shareResult } = useMutation({
    mutationFn: () =>
      files.shareTextFile({
        name: "cardloft-draft.txt",
        mimeType: "text/plain",
        text: formatDraftLog(session),
      }),
    onError: () => showErrorToast("The result couldn't be shared. Please try again."),
  });
  return (
    <>
      <IconButton
        icon={Share2}
        label="Share result"
        onPress={() => (isExportEnabled ? shareResult() : setIsNoticeOpen(true))}
      />
      <Sheet isOpen={isNoticeOpen} onClose={() => setIsNoticeOpen(false)} title="Share result">
        <ComingSoon featureName="Export" />
      </Sheet>
    </>
  );
}
