export const chatMessages = {
  conversation_frozen: 'You can’t message this fan.',
  conversation_text_only: 'This chat takes text only for now.',
  follow_required: 'You can only message fans you follow.',
  group_admin_required: 'Only the group’s admin can do that.',
  group_full: 'A group holds up to 100 members.',
};
