export const engagementMessages = {};
