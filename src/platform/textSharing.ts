/** Passes plain text to other apps. */
export interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}
