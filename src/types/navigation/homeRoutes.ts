export type HomeRoutes = {
  ContentDetail: { itemId: string };
  Digest: { since: string };
  FeedControls: undefined;
  MuteWord: undefined;
  Saved: undefined;
};
