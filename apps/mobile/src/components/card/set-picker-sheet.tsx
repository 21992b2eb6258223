import { MANA_COLORS, type CardSet } from "@cardloft/rules/cards";
import { hashText } from "@cardloft/rules/random";
import { normalizeSearchText } from "@cardloft/rules/text";
import Check from "lucide-react-native/icons/check";
import SearchX from "lucide-react-native/icons/search-x";
import { startTransition, useState } from "react";
import { View } from "react-native";

import { formatCount } from "../format";
import { Badge, EmptyState, Icon, ListItem, SearchField, Sheet, SheetList } from "../ui";
import { ART_PALETTES, type ArtPalette } from "./art-palettes";
import { ArtThumbnail } from "./card-art";

const SET_PALETTES = [...MANA_COLORS, "multicolor" as const].map((name) => ART_PALETTES[name]);

const PALETTES_BY_THEME: [RegExp, ArtPalette][] = [
  [/ember|fire|flame|dragon/i, ART_PALETTES.R],
  [/tide|sea|ocean|frost/i, ART_PALETTES.U],
  [/wild|bloom|wood|jungle/i, ART_PALETTES.G],
  [/dusk|shadow|horror|murder/i, ART_PALETTES.B],
];

/** Returns the palette of a set's drawn art, which follows from its name. */
export function getSetPalette(set: Pick<CardSet, "name">): ArtPalette {
  const themePalette = PALETTES_BY_THEME.find(([pattern]) => pattern.test(set.name))?.[1];
  return (
    themePalette ??
    SET_PALETTES[hashText(set.name) % SET_PALETTES.length] ??
    ART_PALETTES.multicolor
  );
}

export function SetThumbnail({ set }: { set: Pick<CardSet, "name"> }) {
  return <ArtThumbnail seed={set.name} palette={getSetPalette(set)} />;
}

/** Formats a set as "EMB · 2027 · 240 cards". */
export function describeSet(set: CardSet): string {
  return [set.code.toUpperCase(), set.releaseDate.slice(0, 4), formatCount(set.cardCount, "card")]
    .filter(Boolean)
    .join(" · ");
}

/** Returns the sets whose name or code contains `searchText`, an exact code first. */
export function searchSets<Item extends Pick<CardSet, "name" | "code">>(
  sets: readonly Item[],
  searchText: string,
): readonly Item[] {
  const query = normalizeSearchText(searchText);
  if (query === "") {
    return sets;
  }
  return sets
    .filter((set) => normalizeSearchText(`${set.name} ${set.code}`).includes(query))
    .sort((first, second) => Number(second.code === query) - Number(first.code === query));
}

interface SetPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  sets: readonly CardSet[];
  selectedSetId?: string | null;
  /** Called after `onClose`. */
  onSelect: (set: CardSet) => void;
}

export function SetPickerSheet(props: SetPickerSheetProps) {
  const { isOpen, onClose, title = "Choose a set" } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} size="full">
      <SetList {...props} />
    </Sheet>
  );
}

function SetList({ sets, selectedSetId, onSelect, onClose }: SetPickerSheetProps) {
  const [searchText, setSearchText] = useState("");
  const matchingSets = searchSets(sets, searchText);
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField placeholder="Search sets" value={searchText} onChangeText={setSearchText} />
      </View>
      <SheetList
        data={matchingSets}
        keyExtractor={(set) => set.id}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No set found" message="Try its name or its code." />
        }
        renderItem={({ item: set }) => (
          <ListItem
            title={set.name}
            subtitle={describeSet(set)}
            leading={<SetThumbnail set={set} />}
            trailing={
              <>
                {set.isSample && <Badge label="Sample" colorRole="informative" />}
                {set.id === selectedSetId && <Icon icon={Check} color="brand" />}
              </>
            }
            onPress={() => {
              onClose();
              // The sheet starts to close before the screen behind it changes.
              startTransition(() => onSelect(set));
            }}
          />
        )}
      />
    </>
  );
}
