export const chatMessages = {};
