import {
  MAX_CUSTOM_COUNTER_COUNT,
  type TableAction,
  type TablePlayer,
} from "@cardloft/rules/table";
import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { useForm } from "react-hook-form";
import { z } from "zod";

import {
  Button,
  FormTextField,
  IconButton,
  ListItem,
  ListPanel,
  Sheet,
} from "../../../components/ui";

const MAX_COUNTER_NAME_LENGTH = 16;

function createCounterSchema(existingNames: string[]) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, "Enter a name for the counter.")
      .refine((name) => !existingNames.includes(name), "You already have this counter.")
      .refine(
        () => existingNames.length < MAX_CUSTOM_COUNTER_COUNT,
        `You can have ${MAX_CUSTOM_COUNTER_COUNT} custom counters. Remove one first.`,
      ),
  });
}

interface CustomCountersSheetProps {
  player: TablePlayer;
  dispatch: (action: TableAction) => void;
  onClose: () => void;
}

/** Adds and removes named counters. It is upright for every seat, like the keyboard. */
export function CustomCountersSheet({ player, dispatch, onClose }: CustomCountersSheetProps) {
  const { seat, customCounterNames } = player;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCounterSchema(customCounterNames)),
    defaultValues: { name: "" },
  });
  const submitCounter = handleSubmit(({ name }) => {
    dispatch({ type: "addCustomCounter", seat, name });
    onClose();
  });
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Custom counters"
      subtitle={player.name}
      footer={<Button label="Add counter" onPress={() => void submitCounter()} />}
    >
      {customCounterNames.length > 0 && (
        <ListPanel>
          {customCounterNames.map((name) => (
            <ListItem
              key={name}
              title={name}
              trailing={
                <IconButton
                  icon={Trash}
                  label={`Remove ${name}`}
                  variant="plain"
                  color="negative"
                  onPress={() => dispatch({ type: "removeCustomCounter", seat, name })}
                />
              }
            />
          ))}
        </ListPanel>
      )}
      <FormTextField
        control={control}
        name="name"
        label="Counter name"
        placeholder="Rad, Storm, Treasure…"
        maxLength={MAX_COUNTER_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitCounter()}
      />
    </Sheet>
  );
}
