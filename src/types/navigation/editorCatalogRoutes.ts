export type EditorCatalogRoutes = {
  EditorArtists: undefined;
  EditorArtistForm: { artistId?: string };
};
