import { FREE_DECK_LIMIT, type GatedFeature } from "@cardloft/rules/access";
import Bot from "lucide-react-native/icons/bot";
import Swords from "lucide-react-native/icons/swords";

import type { IconComponent } from "../../components/ui";
import type { ColorRole } from "../../theme";

interface FeatureDescription {
  name: string;
  benefit: string;
  /** Why the lock sheet has opened. */
  lockReason: string;
  icon: IconComponent;
  colorRole: ColorRole;
}

export const FEATURE_DESCRIPTIONS: Record<GatedFeature, FeatureDescription> = {
  hardBots: {
    name: "Hard bots",
    benefit: "Draft against the strongest pickers",
    lockReason:
      "Hard bots always take the best card and commit to their colours. Easy and medium bots stay free.",
    icon: Bot,
    colorRole: "decorative",
  },
  unlimitedDecks: {
    name: "Unlimited decks",
    benefit: `Save more than ${FREE_DECK_LIMIT} decks`,
    lockReason: `The free plan saves ${FREE_DECK_LIMIT} decks. Unlock more, or delete one to make room. Decks you've saved always stay yours.`,
    icon: Swords,
    colorRole: "informative",
  },
};
