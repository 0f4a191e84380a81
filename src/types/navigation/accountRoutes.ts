export type AccountRoutes = {
  SignIn: undefined;
  Profile: { userId: string };
  FollowedArtists: undefined;
  Settings: undefined;
  Feedback: { initialText?: string } | undefined;
};
