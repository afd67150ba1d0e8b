import { useCallback, useRef, useState } from "react";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ToastHost } from "shared/components/toast/ToastHost";
import { hideToast } from "shared/components/toast/toast";
import { Drawer } from "./Drawer";
import type { DrawerProps } from "./Drawer";
import { DrawerContext } from "./use-drawer";
import type { DrawerOptions, RenderDrawer } from "./use-drawer";

type DrawerEntry = DrawerProps & { id: number };

/** Draws the drawers and the toast above `children`. */
export function DrawerHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<DrawerEntry[]>([]);
  const lastId = useRef(0);

  const showDrawer = useCallback(
    <Result,>(render: RenderDrawer<Result>, options?: DrawerOptions) =>
      new Promise<Result | undefined>((resolve) => {
        const id = ++lastId.current;
        function onClosed(result: unknown) {
          setEntries((current) => current.filter((entry) => entry.id !== id));
          resolve(result as Result | undefined);
        }
        Keyboard.dismiss();
        hideToast();
        setEntries((current) => [
          ...current,
          { id, render, onClosed, ...options }
        ]);
      }),
    []
  );

  return (
    <DrawerContext value={showDrawer}>
      <View
        aria-hidden={entries.length > 0}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {entries.map(({ id, ...props }) => (
        <Drawer key={id} {...props} />
      ))}
      <ToastHost position={entries.length > 0 ? "top" : "bottom"} />
    </DrawerContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
