export const discoverMessages = {};
