import Hourglass from "lucide-react-native/icons/hourglass";
import Share from "lucide-react-native/icons/share";

import { Banner, Button } from "../../components/ui";
import { useFeatureFlag } from "../access";
import { useShareCollection } from "../collection";
import { useShareAllDecks } from "../decks";

/** The exports that Reset offers before it erases anything. */
export function ExportOffer() {
  const collectionExport = useShareCollection();
  const decksExport = useShareAllDecks();
  if (!useFeatureFlag("export")) {
    return <Banner icon={Hourglass} message="Export is coming soon." />;
  }
  return (
    <>
      <Button
        label="Export collection"
        icon={Share}
        variant="tonal"
        isLoading={collectionExport.isPending}
        onPress={() => collectionExport.mutate()}
      />
      <Button
        label="Export decks"
        icon={Share}
        variant="tonal"
        isLoading={decksExport.isPending}
        onPress={() => decksExport.mutate()}
      />
    </>
  );
}
