import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileText from "lucide-react-native/icons/file-text";
import { useEffect, useState } from "react";

import {
  BackHeader,
  Banner,
  Button,
  IconBadge,
  ListItem,
  ListPanel,
  Screen,
  ScreenScrollView,
  TextField,
  useConfirmation,
} from "../../../components/ui";
import { getDeckPath } from "../use-create-deck";
import { describeImportError } from "./import-messages";
import { ImportPreview } from "./import-preview";
import { useDecklistSource, type DecklistSource } from "./use-decklist-source";

const EXAMPLE_LIST = "4 Lightning Bolt\n20 Mountain\n\nSideboard\n2 Abrade";

export function DeckImportScreen() {
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [createdDeckId, setCreatedDeckId] = useState<string | null>(null);
  const reading = useDecklistSource((error) => setErrorMessage(describeImportError(error)));
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  const hasWork = text.trim() !== "" || Boolean(reading.data);
  usePreventRemove(hasWork && createdDeckId === null, async ({ data }) => {
    if (reading.data) {
      reading.reset();
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: "Discard this list?",
      message: "It hasn't been imported yet.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
  // Navigates only after the render that has turned `usePreventRemove` off.
  useEffect(() => {
    if (createdDeckId !== null) {
      router.replace(getDeckPath(createdDeckId));
    }
  }, [createdDeckId]);

  if (reading.data) {
    return (
      <ImportPreview decklist={reading.data} onBack={reading.reset} onCreated={setCreatedDeckId} />
    );
  }

  const readSource = (source: DecklistSource) => {
    setErrorMessage(null);
    reading.mutate(source);
  };
  return (
    <Screen
      header={<BackHeader title="Import a deck" subtitle="From Moxfield, Arena and more" />}
      footer={
        <>
          {errorMessage !== null && (
            <Banner icon={CircleAlert} colorRole="negative" message={errorMessage} />
          )}
          <Button
            label="Preview"
            isDisabled={text.trim() === ""}
            isLoading={reading.isPending}
            onPress={() => readSource({ kind: "text", text })}
          />
        </>
      }
    >
      <ScreenScrollView>
        <ListPanel>
          <ListItem
            title="Paste from the clipboard"
            subtitle="Copy the list in the other app first"
            leading={<IconBadge icon={ClipboardPaste} />}
            onPress={() => readSource({ kind: "clipboard" })}
          />
          <ListItem
            title="Choose a file"
            subtitle="Text, CSV, .dek, .cod or .mwDeck"
            leading={<IconBadge icon={FileText} colorRole="informative" />}
            onPress={() => readSource({ kind: "file" })}
          />
        </ListPanel>
        <TextField
          label="Or type your list"
          placeholder={EXAMPLE_LIST}
          value={text}
          onChangeText={setText}
          multiline
          autoCorrect={false}
          style={{ minHeight: 200, maxHeight: 260 }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
