export const discoverScreens = null;
