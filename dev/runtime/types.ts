import type { LocaleSource } from "core/services/device";

/** What differs between the browser preview and Expo Go. */
export interface Runtime extends Pick<
  LocaleSource,
  "isRightToLeft" | "reloadWithDirection"
> {
  /** The launch options, as a query string. */
  readQuery(): Promise<string>;
  reloadWithQuery(query: string): Promise<void>;
  /** The name of the computer that serves the bundle. */
  getServerHostname(): string;
}
