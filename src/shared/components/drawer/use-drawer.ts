import { createContext, use } from "react";
import type { ReactNode } from "react";

export interface DrawerOptions {
  /** Fills the screen, for content that is a list. */
  isTall?: boolean;
}

export type RenderDrawer<Result> = (
  close: (result?: Result) => void
) => ReactNode;

/**
 * Opens a drawer. Resolves, after the drawer has left the screen, to the value
 * passed to `close`, or to undefined if the user dismissed it.
 */
export type ShowDrawer = <Result = void>(
  render: RenderDrawer<Result>,
  options?: DrawerOptions
) => Promise<Result | undefined>;

export const DrawerContext = createContext<ShowDrawer | null>(null);

/** True inside a drawer until it has slid into view. */
export const IsDrawerOpeningContext = createContext(false);

export function useShowDrawer(): ShowDrawer {
  const showDrawer = use(DrawerContext);
  if (!showDrawer) throw new Error("DrawerContext has no provider");
  return showDrawer;
}
