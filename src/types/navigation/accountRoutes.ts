export type FollowListKind = 'followers' | 'following';

export type AccountRoutes = {
  SignIn: undefined;
  ChooseHandle: undefined;
  Suspension: undefined;
  Profile: { userId: string };
  EditProfile: undefined;
  ProfileFollows: { userId: string; handle: string; kind: FollowListKind };
  FollowedArtists: undefined;
  Settings: undefined;
  BlockList: undefined;
  CommunityRules: undefined;
  About: undefined;
  Feedback: { initialText?: string } | undefined;
};
