import type { GameCode } from "@cardloft/rules/cards";
import PackageOpen from "lucide-react-native/icons/package-open";
import Trophy from "lucide-react-native/icons/trophy";

import { formatCount } from "../../components/format";
import { Banner, IconBadge, Panel, QueryState, SectionTitle, Text } from "../../components/ui";
import { usePackHistory } from "./hooks";
import { PullGrid } from "./pull-grid";

const COLUMN_COUNT = 4;

interface PackHistorySectionProps {
  game: GameCode;
  onResume: (packId: string) => void;
}

export function PackHistorySection({ game, onResume }: PackHistorySectionProps) {
  const historyQuery = usePackHistory(game);
  return (
    <QueryState query={historyQuery} subject="your pulls">
      {({ undecidedPack, packCount, bestPulls }) => (
        <>
          {undecidedPack && (
            <Banner
              icon={PackageOpen}
              colorRole="premium"
              message={`Finish your pack of ${undecidedPack.setName}`}
              onPress={() => onResume(undecidedPack.id)}
            />
          )}
          <SectionTitle
            title="Best recent pulls"
            detail={packCount > 0 ? `${formatCount(packCount, "pack")} opened` : undefined}
          />
          {bestPulls.length === 0 ? (
            <Panel className="flex-row items-center gap-3 p-4">
              <IconBadge icon={Trophy} colorRole="premium" />
              <Text variant="caption" color="subtle" className="flex-1">
                Packs are free and virtual. Open one, and your best cards will be on show here.
              </Text>
            </Panel>
          ) : (
            <PullGrid pulls={bestPulls} columnCount={COLUMN_COUNT} initialRowCount={1} />
          )}
        </>
      )}
    </QueryState>
  );
}
