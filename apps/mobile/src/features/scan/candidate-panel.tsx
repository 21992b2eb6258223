import type { Card } from "@cardloft/rules/cards";
import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Button, Chip, IconButton, Panel, useBackButton } from "../../components/ui";
import { GUTTER } from "../../theme";
import { describePrinting } from "../collection";
import { ConfirmSheet } from "./confirm-sheet";
import { CopiesItem } from "./copies-item";
import type { Copies, ScanSession } from "./use-scan-session";

/** Different cards can share a name, as Pokémon and tokens do; their printing tells them apart. */
function getCandidateLabel(card: Card, candidates: Card[]): string {
  const isNameShared = candidates.some((other) => other !== card && other.name === card.name);
  return isNameShared ? `${card.faces[0].name} · ${describePrinting(card)}` : card.faces[0].name;
}

interface CandidatePanelProps {
  candidates: [Card, ...Card[]];
  session: ScanSession;
  onClose: () => void;
  onScanNext: () => void;
  onSearch: () => void;
}

/** Offers the candidates of one photo, the best one selected, for the user to confirm. */
export function CandidatePanel(props: CandidatePanelProps) {
  const { candidates, session, onClose, onScanNext, onSearch } = props;
  const [copies, setCopies] = useState(() => session.createCopies(candidates[0]));
  const [isEditing, setIsEditing] = useState(false);
  useBackButton(onClose);

  async function addCopies(confirmedCopies: Copies, onAdded: () => void) {
    if (await session.addCopies(confirmedCopies)) {
      onAdded();
    }
  }

  return (
    <>
      <View className="-mr-4 flex-row gap-2">
        <IconButton icon={Search} label="Search for another card" onPress={onSearch} />
        <View role="radiogroup" aria-label="Matching cards" className="flex-1">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ gap: 8, paddingRight: GUTTER }}
          >
            {candidates.map((card) => (
              <Chip
                key={card.id}
                role="radio"
                label={getCandidateLabel(card, candidates)}
                isSelected={card.id === copies.card.id}
                onPress={() => setCopies(session.createCopies(card))}
              />
            ))}
          </ScrollView>
        </View>
      </View>
      <Panel className="px-3">
        <CopiesItem
          copies={copies}
          onPress={() => setIsEditing(true)}
          trailing={
            <IconButton
              icon={Pencil}
              label="Change printing, finish, condition or quantity"
              variant="tonal"
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </Panel>
      <View className="flex-row items-center gap-2">
        <IconButton icon={X} label="Discard this scan" onPress={onClose} />
        <Button label="Add" variant="tonal" onPress={() => void addCopies(copies, onClose)} />
        <Button
          label="Add & next"
          accessibilityLabel="Add and scan next"
          className="flex-1"
          onPress={() => void addCopies(copies, onScanNext)}
        />
      </View>
      {isEditing && (
        <ConfirmSheet
          initialCopies={copies}
          onConfirm={(editedCopies) => void addCopies(editedCopies, onClose)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
