export interface Sharing {
  /** Opens the system share sheet. Resolves when it closes, also after a cancellation. */
  shareLink: (link: { title: string; url: string }) => Promise<void>;
}
