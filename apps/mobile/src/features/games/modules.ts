import type { GameModule } from "@cardloft/rules/games";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Layers from "lucide-react-native/icons/layers";
import Library from "lucide-react-native/icons/library";
import Sparkles from "lucide-react-native/icons/sparkles";
import Swords from "lucide-react-native/icons/swords";

import type { IconComponent } from "../../components/ui";
import type { ColorRole } from "../../theme";

export interface ModuleAppearance {
  label: string;
  icon: IconComponent;
  colorRole: ColorRole;
}

/** Each key is also the name of the module's tab route. */
export const MODULE_APPEARANCES: Record<GameModule, ModuleAppearance> = {
  draft: { label: "Draft", icon: Layers, colorRole: "brand" },
  boosters: { label: "Boosters", icon: Sparkles, colorRole: "premium" },
  collection: { label: "Collection", icon: Library, colorRole: "positive" },
  decks: { label: "Decks", icon: Swords, colorRole: "informative" },
  table: { label: "Table", icon: HeartPulse, colorRole: "decorative" },
};
