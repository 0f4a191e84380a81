export type DiscoverRoutes = {
  Article: { articleId: string };
  GiveawayDetail: { giveawayId: string };
  HashtagResults: { hashtag: string };
};
