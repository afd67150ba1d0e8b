import { toast } from "@backpackapp-io/react-native-toast";
import { View } from "react-native";
import type { IconName } from "core/theme/icons";
import { MIN_TOUCH_SIZE, radius, spacing } from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import type { Action } from "shared/components/Banner";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";

/** One id for all toasts, so that a new one replaces the last. */
const TOAST_ID = "toast";
const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 7000;

interface ToastContent {
  icon: IconName;
  message: string;
  action?: Action;
}

export function showToast(content: ToastContent) {
  toast(<ToastCard {...content} />, {
    id: TOAST_ID,
    accessabilityMessage: content.message,
    duration: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS
  });
}

export function hideToast() {
  toast.remove(TOAST_ID);
}

function ToastCard({ icon, message, action }: ToastContent) {
  const styles = useStyles();
  const { onPrimary } = useColors();
  return (
    <View role="status" style={styles.card}>
      <Icon name={icon} size={18} color={onPrimary} />
      <Text size="sm" weight="medium" color={onPrimary} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text size="sm" weight="bold" color={onPrimary}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.primary,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.2)"
  },
  message: { flex: 1, paddingVertical: spacing.lg + spacing.xxs },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "45%",
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center"
  }
}));
