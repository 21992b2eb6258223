import { IconBadge, type IconComponent } from "./icon";
import { ListItem } from "./list-item";
import { ListPanel } from "./panel";
import { Sheet, type SheetProps } from "./sheet";

export interface MenuAction {
  label: string;
  icon: IconComponent;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
  onPressIn?: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "title" | "subtitle"> {
  actions: MenuAction[];
}

/** A sheet of actions. Calls `onClose` before the chosen action's `onPress`. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <MenuList actions={actions} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

/** The panel of a `MenuSheet`, for a sheet that has other content too. */
export function MenuList({ actions, onClose }: Pick<MenuSheetProps, "actions" | "onClose">) {
  return (
    <ListPanel>
      {actions.map(({ label, icon, description, isDestructive, onPress, onPressIn }) => (
        <ListItem
          key={label}
          title={label}
          titleColor={isDestructive ? "negative" : "foreground"}
          subtitle={description}
          hasChevron={false}
          leading={
            <IconBadge icon={icon} size={36} colorRole={isDestructive ? "negative" : "brand"} />
          }
          onPressIn={onPressIn}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </ListPanel>
  );
}
