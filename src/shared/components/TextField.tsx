import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TextInputProps } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { countCharacters } from "shared/utils/text";
import { Input } from "./Input";
import { InputFrame } from "./InputFrame";
import { Text } from "./Text";

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, and the form reports it. */
  maxCharacterCount?: number;
  /** Shown inside the frame, below the input. */
  toolbar?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  maxCharacterCount,
  toolbar,
  onBlur,
  ...props
}: TextFieldProps) {
  const { formatNumber, isolateText } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value.trim());
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text size="sm" weight="medium" style={styles.label}>
          {label}
        </Text>
        {maxCharacterCount !== undefined && (
          <Text size="xs" emphasis="subtle">
            {isolateText(
              [characterCount, maxCharacterCount].map(formatNumber).join(" / ")
            )}
          </Text>
        )}
      </View>
      <InputFrame isFocused={isFocused} hasError={error !== undefined}>
        <Input
          aria-label={label}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            props.style
          ]}
        />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </InputFrame>
      {error !== undefined && <FieldError message={error} />}
      {hint !== undefined && error === undefined && (
        <Text size="xs" emphasis="subtle">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  const colors = useColors();
  return (
    <Text
      role="alert"
      aria-live="polite"
      size="xs"
      color={colors.tones.error.text}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  input: { minHeight: 46, paddingHorizontal: spacing.lg },
  multiline: {
    minHeight: 132,
    maxHeight: 220,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg
  },
  toolbar: { flexDirection: "row", padding: spacing.lg, paddingTop: 0 }
});
