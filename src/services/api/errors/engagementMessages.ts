export const engagementMessages = {
  liked_grid_private: 'This fan keeps their likes private.',
  mutual_follow_required: 'You can recommend only to fans who follow you back.',
  self_report: 'You can’t report something of your own.',
};
