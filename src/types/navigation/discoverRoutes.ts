export type DiscoverRoutes = {
  Article: { articleId: string; commentId?: string };
  Articles: undefined;
  DrawVerification: { giveawayId: string };
  GiveawayDetail: { giveawayId: string };
  HashtagResults: { hashtag: string };
  PastWinners: undefined;
  PrizeClaim: { giveawayId: string };
  EditorArticles: undefined;
  EditorNewArticle: undefined;
  EditorEditArticle: { articleId: string };
  EditorGiveaways: undefined;
  EditorGiveaway: { giveawayId: string };
  EditorNewGiveaway: undefined;
  EditorEditGiveaway: { giveawayId: string };
  EditorTrendingNotes: undefined;
  EditorTrendingNote: { itemId: string };
};
