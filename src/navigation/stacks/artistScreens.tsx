export const artistScreens = null;
