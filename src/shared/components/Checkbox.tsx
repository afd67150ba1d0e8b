import { View } from "react-native";
import { radius } from "core/theme/metrics";
import { createThemedStyles, useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";

export type CheckState = boolean | "mixed";

/** The mark alone. The row that holds it has the role and the state. */
export function Checkbox({ state }: { state: CheckState }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, state !== false && styles.checked]}>
      {state !== false && (
        <Icon
          name={state === "mixed" ? "minus" : "check"}
          size={15}
          strokeWidth={3}
          color={colors.onPrimary}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radius.sm,
    borderColor: colors.textPlaceholder
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary }
}));
