export const editorCatalogScreens = null;
