export const editorCatalogMessages = {};
