export type MessageRoutes = {
  Messages: undefined;
  ChatRoom: { conversationId: string };
  NewConversation: undefined;
  NewGroup: undefined;
  GroupDetails: { conversationId: string };
  RenameGroup: { conversationId: string; name: string };
  AddGroupMembers: { conversationId: string; memberIds: string[] };
};
