export type ArtistRoutes = {
  Artist: { artistId: string };
};
