import { useRef } from "react";
import type { TextInputProps } from "react-native";
import { NAME_TOKEN } from "store/sends/personalize";

/** Inserts the name token at the input's caret, or else at the end. */
export function useTokenInsertion(
  text: string,
  onChange: (text: string) => void
) {
  const caret = useRef<{ start: number; end: number } | null>(null);

  const onSelectionChange: TextInputProps["onSelectionChange"] = (event) => {
    caret.current = event.nativeEvent.selection;
  };

  function insertToken() {
    const { start, end } = caret.current ?? {
      start: text.length,
      end: text.length
    };
    const nextIndex = start + NAME_TOKEN.length;
    caret.current = { start: nextIndex, end: nextIndex };
    onChange(text.slice(0, start) + NAME_TOKEN + text.slice(end));
  }

  return { insertToken, onSelectionChange };
}
