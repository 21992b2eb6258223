import {
  DEFAULT_STARTING_LIFE,
  PLAYER_COUNTS,
  TABLE_MODES,
  type TableMode,
  type TableSetup,
} from "@cardloft/rules/table";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { useController, useForm } from "react-hook-form";

import {
  Button,
  ListPanel,
  Screen,
  ScreenScrollView,
  SectionTitle,
  SegmentedControl,
  showErrorToast,
  SwitchItem,
} from "../../../components/ui";
import { useStartGame } from "../state/use-table";
import { TableHeader } from "../table-header";
import { MODE_LABELS } from "../table-text";
import { SeatingEditor } from "./seating-editor";
import { createSetupFormValues, setupSchema } from "./setup-form";
import { StartingLifeField } from "./starting-life-field";

const MODE_SEGMENTS = TABLE_MODES.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }));
const PLAYER_COUNT_SEGMENTS = PLAYER_COUNTS.map((count) => ({
  value: count,
  label: String(count),
  accessibilityLabel: `${count} players`,
}));

export function SetupScreen({ lastSetup }: { lastSetup: TableSetup | null }) {
  const startGame = useStartGame(() => router.navigate("/table/game"));
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: createSetupFormValues(lastSetup),
  });
  const { field: mode } = useController({ control, name: "mode" });
  const { field: playerCount } = useController({ control, name: "playerCount" });
  const { field: players } = useController({ control, name: "players" });
  const { field: randomFirstPlayer } = useController({ control, name: "hasRandomFirstPlayer" });
  const { field: damageLowersLife } = useController({ control, name: "commanderDamageLowersLife" });

  function selectMode(newMode: TableMode) {
    if (newMode === mode.value) {
      return;
    }
    mode.onChange(newMode);
    setValue("startingLife", String(DEFAULT_STARTING_LIFE[newMode]), { shouldValidate: true });
  }

  const submitSetup = handleSubmit(
    (setup) => startGame.mutate(setup),
    () => showErrorToast("Check the starting life."),
  );

  return (
    <Screen
      header={<TableHeader />}
      footer={
        <Button
          label="Start game"
          icon={Play}
          isLoading={startGame.isPending}
          onPress={() => void submitSetup()}
        />
      }
    >
      <ScreenScrollView>
        <SegmentedControl
          label="Mode"
          segments={MODE_SEGMENTS}
          value={mode.value}
          onChange={selectMode}
        />
        <StartingLifeField control={control} />
        <SectionTitle title="Players" detail="Clockwise around the phone" />
        <SegmentedControl<number>
          label="Number of players"
          segments={PLAYER_COUNT_SEGMENTS}
          value={playerCount.value}
          onChange={playerCount.onChange}
        />
        <SeatingEditor
          players={players.value}
          playerCount={playerCount.value}
          onChange={players.onChange}
        />
        <SectionTitle title="Table options" />
        <ListPanel>
          <SwitchItem
            title="Random first player"
            subtitle="Otherwise Player 1 goes first."
            value={randomFirstPlayer.value}
            onChange={randomFirstPlayer.onChange}
          />
          {mode.value === "commander" && (
            <SwitchItem
              title="Commander damage lowers life"
              subtitle="Enter a hit once instead of twice."
              value={damageLowersLife.value}
              onChange={damageLowersLife.onChange}
            />
          )}
        </ListPanel>
      </ScreenScrollView>
    </Screen>
  );
}
