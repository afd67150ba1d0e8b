import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { MIN_TOUCH_SIZE, PAGE_GUTTER, spacing } from "core/theme/metrics";
import { MAX_COMPACT_FONT_SCALE } from "core/theme/typography";
import { useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { InputFrame } from "./InputFrame";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({
  placeholder,
  value,
  onChange
}: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} style={styles.frame}>
      <Icon name="search" color={colors.textPlaceholder} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          iconSize={18}
          color={colors.textTertiary}
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: PAGE_GUTTER,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    paddingStart: spacing.lg
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE }
});
