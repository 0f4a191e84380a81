export type DiscoverRoutes = {
  Article: { articleId: string; commentId?: string };
  Articles: undefined;
  DrawVerification: { giveawayId: string };
  GiveawayDetail: { giveawayId: string };
  HashtagResults: { hashtag: string };
  PastWinners: undefined;
  PrizeClaim: { giveawayId: string };
};
