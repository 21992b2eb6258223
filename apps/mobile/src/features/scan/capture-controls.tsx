import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import { ActivityIndicator, Pressable, View } from "react-native";

import { Icon, Text, type IconComponent } from "../../components/ui";
import { getGradientStyle, usePalette } from "../../theme";

interface SideButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function SideButton({ icon, label, onPress }: SideButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 active:opacity-60"
    >
      <View className="h-11 w-11 items-center justify-center rounded-full border border-border bg-panel">
        <Icon icon={icon} color="brand" />
      </View>
      <Text variant="label" color="subtle" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

interface CaptureControlsProps {
  /** The camera is starting, or a photo is being read. */
  isBusy: boolean;
  isSetLocked: boolean;
  onCapture: () => void;
  onSearch: () => void;
  onToggleSetLock: () => void;
}

export function CaptureControls(props: CaptureControlsProps) {
  const { isBusy, isSetLocked, onCapture, onSearch, onToggleSetLock } = props;
  const { gradient, onGradient, text } = usePalette().brand;
  return (
    <View className="flex-row items-center">
      <SideButton icon={Search} label="Search" onPress={onSearch} />
      <Pressable
        role="button"
        aria-label="Scan card"
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onCapture}
        className="h-20 w-20 rounded-full border-[3px] p-1 active:opacity-70"
        style={{ borderColor: text }}
      >
        <View
          aria-hidden
          className="flex-1 items-center justify-center rounded-full"
          style={getGradientStyle(gradient)}
        >
          {isBusy ? (
            <ActivityIndicator color={onGradient} />
          ) : (
            <ScanLine size={30} color={onGradient} />
          )}
        </View>
      </Pressable>
      <SideButton
        icon={isSetLocked ? Lock : LockOpen}
        label={isSetLocked ? "Unlock set" : "Lock a set"}
        onPress={onToggleSetLock}
      />
    </View>
  );
}
