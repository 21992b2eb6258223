import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { View } from "react-native";

import { IconButton, SearchField } from "../../../components/ui";

/** Returns `requestFocus`, and the props with which `SearchBar` carries the request out once. */
export function useSearchFocus() {
  const [request, setRequest] = useState({ id: 0, isPending: false });
  return {
    requestFocus: () => setRequest(({ id }) => ({ id: id + 1, isPending: true })),
    focusRequest: {
      ...request,
      onFocus: () => setRequest(({ id }) => ({ id, isPending: false })),
    },
  };
}

interface SearchBarProps {
  text: string;
  filterCount: number;
  focusRequest: ReturnType<typeof useSearchFocus>["focusRequest"];
  onTextChange: (text: string) => void;
  onOpenFilters: () => void;
}

export function SearchBar({
  text,
  filterCount,
  focusRequest,
  onTextChange,
  onOpenFilters,
}: SearchBarProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchField
          key={focusRequest.id}
          autoFocus={focusRequest.isPending}
          onFocus={focusRequest.onFocus}
          placeholder="Search cards"
          value={text}
          onChangeText={onTextChange}
        />
      </View>
      <IconButton
        icon={SlidersHorizontal}
        label="Filters"
        badgeCount={filterCount}
        onPress={onOpenFilters}
      />
    </View>
  );
}
