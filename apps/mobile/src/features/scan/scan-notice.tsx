import CircleAlert from "lucide-react-native/icons/circle-alert";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import { Banner, Text, useAnnouncement, type IconComponent } from "../../components/ui";
import type { ScanOutcome } from "./identify-card";

export type ScanProblem = Exclude<ScanOutcome, { kind: "matched" }> | { kind: "failed" };

function describeProblem(problem: ScanProblem): {
  icon: IconComponent;
  title: string;
  advice: string;
} {
  switch (problem.kind) {
    case "nothingRead":
      return {
        icon: Lightbulb,
        title: "Couldn't read a name",
        advice: "Fill the frame, hold still and tilt the card away from glare.",
      };
    case "noMatch":
      return {
        icon: SearchX,
        title: "No card matches that name",
        advice: "Try again in better light, or search for the card.",
      };
    case "outsideSet":
      return {
        icon: Lock,
        title: `${problem.cardName} isn't in the locked set`,
        advice: "Unlock the set and scan it again.",
      };
    case "failed":
      return {
        icon: CircleAlert,
        title: "That scan didn't work",
        advice: "Try again, or search for the card.",
      };
  }
}

export function ProblemNotice({ problem }: { problem: ScanProblem }) {
  const { icon, title, advice } = describeProblem(problem);
  useAnnouncement(`${title}. ${advice}`);
  return (
    <Banner icon={icon} message={title} colorRole="warning">
      <Text variant="caption" color="warning">
        {advice}
      </Text>
    </Banner>
  );
}

export function PrivacyNotice() {
  return (
    <Banner icon={ShieldCheck} message="Works offline" colorRole="brand">
      <Text variant="caption" color="brand">
        Photos are read on this phone, then deleted.
      </Text>
    </Banner>
  );
}
