import { use, useEffect, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";
import type { TextInputProps } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import {
  getFontStyle,
  MAX_FONT_SCALE,
  TEXT_SIZES
} from "core/theme/typography";
import { useColors } from "core/theme/use-theme";
import { IsDrawerOpeningContext } from "./drawer/use-drawer";

/** A text input with the app's font and direction, and no frame. */
export function Input({ style, autoFocus = false, ...props }: TextInputProps) {
  const colors = useColors();
  const { language, isRightToLeft } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  // The keyboard must not resize a drawer that is still sliding into view.
  const isDrawerOpening = use(IsDrawerOpeningContext);
  useEffect(() => {
    if (autoFocus && !isDrawerOpening) inputRef.current?.focus();
  }, [autoFocus, isDrawerOpening]);

  return (
    <TextInput
      ref={inputRef}
      placeholderTextColor={colors.textPlaceholder}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.input,
        getFontStyle("regular", language),
        props.multiline && styles.multiline,
        // Unlike Text, TextInput does not mirror its alignment.
        {
          color: colors.textPrimary,
          textAlign: isRightToLeft ? "right" : "left"
        },
        style
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows the focus.
  input: {
    padding: 0,
    fontSize: TEXT_SIZES.md.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0
  },
  multiline: { lineHeight: TEXT_SIZES.md.lineHeight, textAlignVertical: "top" }
});
