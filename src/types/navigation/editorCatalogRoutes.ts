export type EditorCatalogRoutes = {
  EditorArtists: undefined;
  EditorSources: undefined;
  EditorAddLink: undefined;
  EditorAlbums: undefined;
};
