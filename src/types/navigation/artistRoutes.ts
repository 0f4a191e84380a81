export type ArtistTab = 'feed' | 'albums' | 'videos' | 'events' | 'chat';

export type ArtistRoutes = {
  Artist: { artistId: string; tab?: ArtistTab };
  ArtistDirectory: undefined;
  HotArtists: undefined;
  Songs: undefined;
  Album: { albumId: string };
  MusicVideo: { videoId: string };
  EditorAnnouncements: undefined;
  EditorAnnouncementForm: { announcementId?: string };
  EditorEvents: undefined;
  EditorEventForm: { eventId?: string };
  EditorAlbums: undefined;
  EditorArtistAlbums: { artistId: string };
  EditorAlbumForm: { artistId: string; albumId?: string };
};
