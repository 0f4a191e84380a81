export type CommunityRoutes = {
  Composer: undefined;
  PostDetail: { postId: string };
};
