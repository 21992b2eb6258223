import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";

import { EmptyState } from "../../components/ui";

interface ComingSoonProps {
  /** The subject of the message, such as "Sideboard" or "Pokémon". */
  featureName: string;
  children?: ReactNode;
}

/** Replaces the content of a feature whose flag is off. */
export function ComingSoon({ featureName, children }: ComingSoonProps) {
  return (
    <EmptyState
      icon={Hourglass}
      colorRole="informative"
      title="Coming soon"
      message={`${featureName} isn't available just yet. Anything you've saved is kept.`}
    >
      {children}
    </EmptyState>
  );
}
