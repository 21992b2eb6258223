import { GAMES } from "@cardloft/rules/games";
import { ScrollView } from "react-native";

import { Badge, Chip } from "../../components/ui";
import { useStoredValue } from "../../services";
import { GUTTER } from "../../theme";
import { ACTIVE_GAME } from "./use-active-game";

const STATUS_LABELS = { full: null, beta: "Beta", planned: "Planned" };

export function GameSwitcher() {
  const { value: activeCode, setValue: setActiveCode } = useStoredValue(ACTIVE_GAME);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Game"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
    >
      {GAMES.map(({ code, name, status }) => {
        const statusLabel = STATUS_LABELS[status];
        return (
          <Chip
            key={code}
            role="radio"
            label={name}
            accessibilityLabel={statusLabel ? `${name}, ${statusLabel}` : name}
            isSelected={code === activeCode}
            isDisabled={status === "planned"}
            onPress={() => setActiveCode(code)}
            trailing={statusLabel && <Badge label={statusLabel} colorRole="informative" />}
          />
        );
      })}
    </ScrollView>
  );
}
