export const editorSourceScreens = null;
