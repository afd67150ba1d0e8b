import { PAGE_GUTTER, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";

/** The anatomy that all list rows share. */
export const useRowStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: spacing.lg
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  /** Holds a pressable row and, beside it, a second control. */
  split: { flexDirection: "row", alignItems: "center" },
  /** Holds `title` and a badge, which moves below it where both do not fit. */
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md
  },
  title: { flexGrow: 1, flexBasis: 100, maxWidth: "100%" },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 }
}));
