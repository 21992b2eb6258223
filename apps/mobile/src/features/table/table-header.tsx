import { router } from "expo-router";
import Dices from "lucide-react-native/icons/dices";

import { IconButton, TabHeader } from "../../components/ui";

export function TableHeader() {
  return (
    <TabHeader title="Table">
      <IconButton icon={Dices} label="Dice and coin" onPress={() => router.navigate("/dice")} />
    </TabHeader>
  );
}
