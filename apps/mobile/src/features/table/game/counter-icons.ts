import type { Counter } from "@cardloft/rules/table";
import Biohazard from "lucide-react-native/icons/biohazard";
import Coins from "lucide-react-native/icons/coins";
import Heart from "lucide-react-native/icons/heart";
import Star from "lucide-react-native/icons/star";
import Swords from "lucide-react-native/icons/swords";
import Tag from "lucide-react-native/icons/tag";
import Zap from "lucide-react-native/icons/zap";

import type { IconComponent } from "../../../components/ui";

export const COUNTER_ICONS: Record<Counter["kind"], IconComponent> = {
  life: Heart,
  poison: Biohazard,
  energy: Zap,
  experience: Star,
  custom: Tag,
  commanderDamage: Swords,
  commanderTax: Coins,
};
