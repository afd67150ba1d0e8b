import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView
} from "@gorhom/bottom-sheet";
import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useRef, useState } from "react";
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "core/i18n/use-translation";
import { ANIMATION_DURATION_MS, radius, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { IsDrawerOpeningContext } from "./use-drawer";
import type { DrawerOptions, RenderDrawer } from "./use-drawer";

const TALL_SNAP_POINTS = ["100%"];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

export interface DrawerProps extends DrawerOptions {
  render: RenderDrawer<unknown>;
  onClosed(result: unknown): void;
}

export function Drawer({ render, onClosed, isTall = false }: DrawerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isOpening, setIsOpening] = useState(true);
  const [closing, setClosing] = useState<{ result: unknown } | null>(null);
  const close = useCallback(
    (result?: unknown) => setClosing((current) => current ?? { result }),
    []
  );

  // A timer ends the drawer, because the sheet ignores `close` before layout.
  useEffect(() => {
    if (!closing) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    const timer = setTimeout(
      () => onClosed(closing.result),
      ANIMATION_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [closing, onClosed]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        close();
        return true;
      }
    );
    return () => subscription.remove();
  }, [close]);

  const content = (
    <IsDrawerOpeningContext value={isOpening}>
      {render(close)}
    </IsDrawerOpeningContext>
  );
  const contentInset = { paddingBottom: insets.bottom + spacing.lg };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={() => close()}
      style={StyleSheet.absoluteFill}
    >
      <View role="dialog" style={styles.fill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          enableContentPanningGesture={!isTall}
          enableDynamicSizing={!isTall}
          enablePanDownToClose
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.lg}
          onChange={() => setIsOpening(false)}
          onClose={() => close()}
        >
          {isTall ? (
            <View style={[styles.fill, contentInset]}>{content}</View>
          ) : (
            <BottomSheetScrollView
              contentContainerStyle={contentInset}
              keyboardShouldPersistTaps="handled"
            >
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.dismiss")}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle carry English accessibility labels.
function Background() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  background: {
    borderTopStartRadius: radius["3xl"],
    borderTopEndRadius: radius["3xl"],
    backgroundColor: colors.surfaceRaised
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.border
  }
}));
