import type { Card } from "@cardloft/rules/cards";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Layers from "lucide-react-native/icons/layers";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { ManaSymbol } from "../../../components/card";
import { formatCount } from "../../../components/format";
import { EmptyState, Icon, Sheet, Text } from "../../../components/ui";
import { countSpellsByColor, selectCardIds } from "../pool/pool-groups";
import { PoolList } from "../pool/pool-list";
import { Countdown } from "./countdown";

const SHOWN_COLOR_COUNT = 3;

interface PoolBarProps {
  pool: Card[];
  automaticPickIndexes: number[];
  /** Of an online pick. The sheet covers the header, so it repeats the timer. */
  deadline?: number;
}

/** The pool's size and main colours. Pressing it opens the pool in a sheet. */
export function PoolBar({ pool, automaticPickIndexes, deadline }: PoolBarProps) {
  const [isOpen, setIsOpen] = useState(false);
  const cardCount = formatCount(pool.length, "card");
  const automaticCount = automaticPickIndexes.length;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Your pool, ${cardCount}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-3 rounded-full border border-border bg-panel px-4 active:opacity-70"
      >
        <Text variant="bodyStrong" numberOfLines={1} isTabular className="flex-1">
          Your pool · {pool.length}
        </Text>
        {countSpellsByColor(pool)
          .slice(0, SHOWN_COLOR_COUNT)
          .map(({ color, count }, index) => (
            <View key={index} className="flex-row items-center gap-1">
              <ManaSymbol symbol={color} />
              <Text variant="captionStrong" isTabular>
                {count}
              </Text>
            </View>
          ))}
        <Icon icon={ChevronUp} />
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your pool"
        subtitle={
          automaticCount > 0 ? `${cardCount} · ${automaticCount} picked automatically` : cardCount
        }
        headerActions={deadline !== undefined && <Countdown deadline={deadline} />}
        size={pool.length === 0 ? "content" : "full"}
      >
        {pool.length === 0 ? (
          <EmptyState
            icon={Layers}
            title="No picks yet"
            message="The cards you pick gather here, by colour and mana value."
          />
        ) : (
          <PoolList cards={pool} automaticCardIds={selectCardIds(pool, automaticPickIndexes)} />
        )}
      </Sheet>
    </>
  );
}
