import LifeBuoy from "lucide-react-native/icons/life-buoy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, EmptyState } from "../../components/ui";
import { useServices } from "../../services";
import { GAP } from "../../theme";

const TEXT_BY_FAILURE = {
  database: {
    title: "Couldn't open your data",
    message:
      "Nothing has been deleted. Check that your phone has free space and that Cardloft is up to date, then try again. Don't uninstall the app: that would erase your cards and decks.",
  },
  render: {
    title: "Something went wrong",
    message: "Cardloft ran into a problem. Your saved cards, decks and drafts are safe.",
  },
};

interface RecoveryScreenProps {
  failure: keyof typeof TEXT_BY_FAILURE;
  onRetry: () => void;
}

/** Uses no navigator, database or keyboard provider, since any of them can be what failed. */
export function RecoveryScreen({ failure, onRetry }: RecoveryScreenProps) {
  const { restartApp } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom + GAP }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState icon={LifeBuoy} colorRole="decorative" {...TEXT_BY_FAILURE[failure]} />
      </ScrollView>
      <View className="gap-2 px-4">
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
        <Button label="Restart Cardloft" variant="plain" onPress={() => void restartApp()} />
      </View>
    </View>
  );
}
