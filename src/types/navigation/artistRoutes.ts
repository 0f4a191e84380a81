export type ArtistRoutes = {
  Artist: { artistId: string };
  ArtistDirectory: undefined;
  HotArtists: undefined;
  Songs: undefined;
  Album: { albumId: string };
  MusicVideo: { videoId: string };
  EditorAnnouncements: undefined;
  EditorEvents: undefined;
};
