import type { ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";

/** Keeps the focused field, with its error text, clear of the footer. */
const FOCUSED_FIELD_OFFSET = 110;

interface PageProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A page of the stack. It shrinks to the space above the keyboard. */
export function Page({
  header,
  footer,
  isTinted = false,
  children
}: PageProps & { isTinted?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {header}
      <View style={[styles.content, isTinted && styles.tinted]}>
        <View style={styles.content}>{children}</View>
        <PageFooter>{footer}</PageFooter>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A page of the stack that scrolls its focused field above the keyboard. */
export function FormPage({ header, footer, children }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={styles.stickyFooter}
      >
        <PageFooter>{footer}</PageFooter>
      </KeyboardStickyView>
    </View>
  );
}

/** A page above the tab bar, which owns the bottom inset. */
export function TabPage({ header, children }: Omit<PageProps, "footer">) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

function PageFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: insets.bottom }}>
      {children && <View style={styles.footer}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  tinted: { backgroundColor: colors.tintedPage },
  stickyFooter: { backgroundColor: colors.page },
  footer: {
    gap: spacing.md,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  }
}));
