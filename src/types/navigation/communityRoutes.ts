export type CommunityRoutes = {
  Composer: { hashtag?: string } | undefined;
  PostDetail: { postId: string; mediaIndex?: number; commentId?: string };
};
