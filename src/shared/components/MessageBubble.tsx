import { View } from "react-native";
import { radius, spacing } from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { Text } from "./Text";

export function MessageBubble({ text }: { text: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.bubble}>
      <Text color={colors.onFill} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "88%",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius["2xl"],
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.brand
  },
  text: { writingDirection: "auto" }
}));
