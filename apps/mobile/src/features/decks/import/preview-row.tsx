import { View } from "react-native";

import { Button, ListItem, SectionTitle, Text } from "../../../components/ui";
import { CardRow } from "../../card-search";
import { LINE_PROBLEM_MESSAGES } from "./import-messages";
import type { PreviewItem } from "./preview-items";
import { getLineQuantity, type ResolvedLine } from "./resolve-decklist";

function CountLabel({ count }: { count: number }) {
  return (
    <Text variant="bodyStrong" color="subtle" isTabular>
      ×{count}
    </Text>
  );
}

export function PreviewRow({
  item,
  onFix,
}: {
  item: PreviewItem;
  onFix: (line: ResolvedLine) => void;
}) {
  switch (item.type) {
    case "heading":
      return (
        <View className="pt-2">
          <SectionTitle title={item.title} detail={String(item.count)} />
          {item.note !== undefined && (
            <Text variant="caption" color="subtle">
              {item.note}
            </Text>
          )}
        </View>
      );
    case "problem":
      return (
        <ListItem
          title={item.line.text || "No card name"}
          titleColor="negative"
          subtitle={`Line ${item.line.lineNumber} · ${LINE_PROBLEM_MESSAGES[item.problem]}`}
          trailing={
            <Button
              label="Fix"
              accessibilityLabel={`Fix line ${item.line.lineNumber}`}
              variant="tonal"
              size="small"
              onPress={() => onFix(item.line)}
            />
          }
        />
      );
    case "card":
      return (
        item.entry.card && (
          <CardRow card={item.entry.card} trailing={<CountLabel count={item.entry.count} />} />
        )
      );
    case "excluded":
      return item.line.card ? (
        <CardRow
          card={item.line.card}
          trailing={<CountLabel count={getLineQuantity(item.line)} />}
        />
      ) : (
        <ListItem title={item.line.text} subtitle={`Line ${item.line.lineNumber}`} />
      );
  }
}
