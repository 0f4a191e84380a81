export const editorSourceMessages = {};
