export const messageScreens = null;
