export type EditorCatalogRoutes = {
  EditorArtists: undefined;
};
