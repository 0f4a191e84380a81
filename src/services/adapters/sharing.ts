/** Opens the system share sheet. Resolves when it closes, also after a cancellation. */
export interface Sharing {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  shareImage: (pngDataUri: string) => Promise<void>;
}
