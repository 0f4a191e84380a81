export type ArtistTab = 'feed' | 'albums' | 'videos' | 'events' | 'chat';

export type ArtistRoutes = {
  Artist: { artistId: string; tab?: ArtistTab };
  ArtistDirectory: undefined;
  HotArtists: undefined;
  Songs: undefined;
  Album: { albumId: string };
  MusicVideo: { videoId: string };
};
