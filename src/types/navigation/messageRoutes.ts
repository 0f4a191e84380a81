export type MessageRoutes = {
  Messages: undefined;
  ChatRoom: { conversationId: string };
};
