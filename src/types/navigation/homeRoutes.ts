export type HomeRoutes = {
  ContentDetail: { itemId: string; commentId?: string };
  Digest: { since: string };
  FeedControls: undefined;
  MuteWord: undefined;
  Saved: undefined;
};
