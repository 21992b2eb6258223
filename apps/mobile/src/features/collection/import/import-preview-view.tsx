import type { ColumnRole } from "@cardloft/formats/collection";
import { getGame } from "@cardloft/rules/games";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { formatCount, formatDate, formatInteger } from "../../../components/format";
import {
  Banner,
  Divider,
  IconBadge,
  ListItem,
  Panel,
  ScreenScrollView,
  Text,
} from "../../../components/ui";
import type { ContentColor } from "../../../theme";
import { useActiveGame } from "../../games";
import { joinDetails } from "../labels";
import { ColumnList } from "./column-list";
import type { ImportPreview } from "./prepare-import";
import { RemarkSection } from "./remark-list";

function Statistic({ label, value, color }: { label: string; value: number; color: ContentColor }) {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="heading" color={color} isTabular>
        {formatInteger(value)}
      </Text>
      <Text variant="label" color="subtle" className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface ImportPreviewViewProps {
  preview: ImportPreview;
  hasReplacementCharacters: boolean;
  hasSaveFailed: boolean;
  onRoleChange: (columnIndex: number, role: ColumnRole) => void;
}

export function ImportPreviewView({
  preview,
  hasReplacementCharacters,
  hasSaveFailed,
  onRoleChange,
}: ImportPreviewViewProps) {
  const { totals, layout, skippedRows, previousImportAt } = preview;
  const isOtherGame = useActiveGame().code !== preview.game;
  const gameName = getGame(preview.game).name;
  return (
    <ScreenScrollView>
      {hasSaveFailed && (
        <Banner
          icon={TriangleAlert}
          colorRole="negative"
          message="The import failed, and no cards were added. Please try again."
        />
      )}
      {previousImportAt !== null && (
        <Banner
          icon={TriangleAlert}
          colorRole="warning"
          message={`You imported this file on ${formatDate(previousImportAt)}. Importing it again adds its cards a second time.`}
        />
      )}
      {hasReplacementCharacters && (
        <Banner
          icon={TriangleAlert}
          colorRole="warning"
          message="Some letters in this file can't be read. In your spreadsheet app, save it as “CSV UTF-8” to keep them."
        />
      )}
      {isOtherGame && (
        <Banner
          icon={Info}
          message={`These are ${gameName} cards, so they go into your ${gameName} collection.`}
        />
      )}
      <Panel className="gap-2 px-4 pb-3 pt-1">
        <ListItem
          title={preview.fileName}
          subtitle={joinDetails([
            layout.sourceApp && `From ${layout.sourceApp.name}`,
            formatCount(preview.rowCount, "row"),
            formatCount(totals.totalQuantity, "card"),
          ])}
          leading={<IconBadge icon={FileSpreadsheet} colorRole="positive" />}
        />
        <Divider />
        <View className="flex-row">
          <Statistic label="Cards matched" value={totals.matchedQuantity} color="positive" />
          <Statistic label="Foils in the file" value={totals.foilQuantity} color="premium" />
          <Statistic
            label="Rows skipped"
            value={skippedRows.length}
            color={skippedRows.length > 0 ? "negative" : "subtle"}
          />
        </View>
      </Panel>
      <RemarkSection preview={preview} kind="skipped" />
      <RemarkSection preview={preview} kind="guessed" />
      <RemarkSection preview={preview} kind="unread" />
      <ColumnList layout={layout} onRoleChange={onRoleChange} />
    </ScreenScrollView>
  );
}
