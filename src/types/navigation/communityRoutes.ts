export type CommunityRoutes = {
  Composer: undefined;
  PostDetail: { postId: string; mediaIndex?: number; commentId?: string };
};
