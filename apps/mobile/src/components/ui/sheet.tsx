import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, ThemeScope, usePalette, useScopedColorScheme } from "../../theme";
import { IconButton } from "./icon-button";
import { BottomInsetContext } from "./screen";
import { Text } from "./text";
import { useBackButton } from "./use-back-button";

export interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe, a backdrop tap, the close button and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** The main action, below the content. */
  footer?: ReactNode;
  /**
   * `content` fits its children, pads them and scrolls when they overflow. `full` fills the screen
   * and pins `footer`; its children supply a `SheetScrollView` or a `SheetList`.
   */
  size?: "content" | "full";
  children: ReactNode;
}

const FULL_SNAP_POINTS = ["100%"];
const TOP_MARGIN = 20;
/** The library's default spring takes about a second to rest. */
const SLIDE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

/**
 * A modal bottom sheet. Its children render in a portal above the navigator: they see no route
 * context, and the owner closes the sheet before it navigates.
 */
export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

/** Presents on mount. The library animates the dismissal when this component unmounts. */
function OpenSheet(props: SheetProps) {
  const { onClose, title, footer, size = "content", children } = props;
  const modalRef = useRef<BottomSheetModal>(null);
  const colorScheme = useScopedColorScheme();
  const palette = usePalette();
  const safeAreaInsets = useSafeAreaInsets();
  const topInset = safeAreaInsets.top + TOP_MARGIN;
  const maximumHeight = useWindowDimensions().height - topInset;

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackButton(onClose);

  const bottomPadding = { paddingBottom: safeAreaInsets.bottom + GAP };
  return (
    <BottomSheetModal
      ref={modalRef}
      // The ref is null after an unmount, when the owner has already closed the sheet.
      onDismiss={() => modalRef.current && onClose()}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={SLIDE_ANIMATION}
      // The padding for over-dragging would be animated, and laid out anew, on every frame of a slide.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={topInset}
      enableDynamicSizing={size === "content"}
      maxDynamicContentSize={maximumHeight}
      snapPoints={size === "full" ? FULL_SNAP_POINTS : undefined}
      keyboardBehavior={size === "full" ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: palette.background }}
    >
      <ThemeScope colorScheme={colorScheme}>
        <View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={title}
          className="flex-1"
        >
          {size === "content" ? (
            <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
              <SheetHeading {...props} />
              <View className="gap-3 px-4 pt-1" style={bottomPadding}>
                {children}
                {footer}
              </View>
            </BottomSheetScrollView>
          ) : (
            <BottomInsetContext value={footer ? 0 : null}>
              <SheetHeading {...props} />
              <View className="flex-1">{children}</View>
              {footer && (
                <View className="gap-2 px-4 pt-2" style={bottomPadding}>
                  {footer}
                </View>
              )}
            </BottomInsetContext>
          )}
        </View>
      </ThemeScope>
    </BottomSheetModal>
  );
}

function SheetHeading({ title, subtitle, headerActions, onClose }: SheetProps) {
  return (
    <View className="rounded-t-sheet bg-background px-4 pb-2">
      <View className="my-2 h-1 w-10 self-center rounded-full bg-border" />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="subtle">
              {subtitle}
            </Text>
          )}
        </View>
        {headerActions}
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, { borderTopLeftRadius: 28, borderTopRightRadius: 28 }]} />;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
      accessibilityHint={undefined}
    />
  );
}
