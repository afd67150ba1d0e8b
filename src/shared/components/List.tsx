import { FlashList } from "@shopify/flash-list";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

// FlashList's default keeps the visible rows in place, which would hide a row
// that is inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

export function List<Item>({ scrollResetKey, ...props }: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}
