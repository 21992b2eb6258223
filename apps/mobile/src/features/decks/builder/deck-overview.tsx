import { View } from "react-native";
import { useStore } from "zustand";

import type { DeckEditor } from "./deck-editor";
import { DeckStatistics } from "./deck-statistics";
import { DeckToolbar } from "./deck-toolbar";
import { ValidityBanner } from "./validity-banner";
import { useIsZoneDisabled, ZoneTabs } from "./zone-tabs";

/** Everything above the cards. Each part subscribes to the editor on its own. */
export function DeckOverview({ editor }: { editor: DeckEditor }) {
  const isEmpty = useStore(editor, ({ deck }) => deck.entries.length === 0);
  const isCommandZone = useStore(editor, ({ zone }) => zone === "commander");
  const isZoneDisabled = useIsZoneDisabled(editor);
  return (
    <View className="gap-3 pt-1">
      <ValidityBanner editor={editor} />
      {!isEmpty && <DeckStatistics editor={editor} />}
      <ZoneTabs editor={editor} />
      {!isCommandZone && !isZoneDisabled && <DeckToolbar editor={editor} />}
    </View>
  );
}
