import { FlashList } from "@shopify/flash-list";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { createContext, use, useEffect, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import type { ViewProps } from "react-native";

// FlashList's default keeps the visible rows in place, which would hide a row
// that is inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

/** How far beyond the screen rows are rendered, in points. */
const DRAW_DISTANCE = 200;

const ItemCountContext = createContext({ current: 0 });

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

export function List<Item>({ scrollResetKey, ...props }: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  const itemCount = useRef(0);

  useLayoutEffect(() => {
    itemCount.current = props.data?.length ?? 0;
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ItemCountContext value={itemCount}>
      <FlashList
        ref={listRef}
        CellRendererComponent={Cell}
        drawDistance={DRAW_DISTANCE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...props}
      />
    </ItemCountContext>
  );
}

/** FlashList throws on a late layout event of a row that was just removed. */
function Cell(props: ViewProps & { index: number }) {
  const itemCount = use(ItemCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (props.index < itemCount.current) props.onLayout?.(event);
      }}
    />
  );
}
