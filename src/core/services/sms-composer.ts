/** iOS reports `sent` or `cancelled`. Android always reports `unknown`. */
export type ComposerResult = "sent" | "cancelled" | "unknown";

export interface SmsComposer {
  isAvailable(): Promise<boolean>;
  /**
   * Opens the system composer and resolves after it closes. A rejection means
   * that the send failed. Callers must not overlap two calls.
   */
  open(phoneNumbers: string[], body: string): Promise<ComposerResult>;
}
