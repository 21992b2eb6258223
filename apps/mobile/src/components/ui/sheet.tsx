import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore, useStore, type StoreApi } from "zustand";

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

/** Passes `props` on through a store, so that new content does not render the modal again. */
function OpenSheet(props: SheetProps) {
  const [propsStore] = useState(() => createStore(() => props));
  useLayoutEffect(() => propsStore.setState(props, true), [propsStore, props]);
  useBackButton(props.onClose);
  return <SheetModal propsStore={propsStore} title={props.title} size={props.size ?? "content"} />;
}

interface SheetPartProps {
  propsStore: StoreApi<SheetProps>;
}

/** Presents on mount. The library animates the dismissal when this component unmounts. */
function SheetModal({
  propsStore,
  title,
  size,
}: SheetPartProps & Pick<SheetProps, "title" | "size">) {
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

  return (
    <BottomSheetModal
      ref={modalRef}
      // The ref is null after an unmount, when the owner has already closed the sheet.
      onDismiss={() => modalRef.current && propsStore.getState().onClose()}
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
              <SheetHeading propsStore={propsStore} />
              <FittedBody propsStore={propsStore} />
            </BottomSheetScrollView>
          ) : (
            <>
              <SheetHeading propsStore={propsStore} />
              <FullBody propsStore={propsStore} />
            </>
          )}
        </View>
      </ThemeScope>
    </BottomSheetModal>
  );
}

function FittedBody({ propsStore }: SheetPartProps) {
  const { children, footer } = useStore(propsStore);
  const paddingBottom = useSafeAreaInsets().bottom + GAP;
  return (
    <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
      {children}
      {footer}
    </View>
  );
}

function FullBody({ propsStore }: SheetPartProps) {
  const { children, footer } = useStore(propsStore);
  const paddingBottom = useSafeAreaInsets().bottom + GAP;
  return (
    <BottomInsetContext value={footer ? 0 : null}>
      <View className="flex-1">{children}</View>
      {footer && (
        <View className="gap-2 px-4 pt-2" style={{ paddingBottom }}>
          {footer}
        </View>
      )}
    </BottomInsetContext>
  );
}

function SheetHeading({ propsStore }: SheetPartProps) {
  const { title, subtitle, headerActions, onClose } = useStore(propsStore);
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
