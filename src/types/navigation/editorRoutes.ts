export type SourceFilter = 'all' | 'failing' | 'paused';

// A form without its optional id creates a record.

type PublishingRoutes = {
  EditorArticles: undefined;
  EditorArticleForm: { articleId?: string };
  EditorTrendingNotes: undefined;
  EditorTrendingNoteForm: { itemId: string };
  EditorGiveaways: undefined;
  EditorGiveaway: { giveawayId: string };
  EditorGiveawayForm: { giveawayId?: string };
  EditorAnnouncements: undefined;
  EditorAnnouncementForm: { announcementId?: string };
  EditorEvents: undefined;
  EditorEventForm: { eventId?: string };
};

type CatalogRoutes = {
  EditorArtists: undefined;
  EditorArtistForm: { artistId?: string };
  EditorAlbums: undefined;
  EditorArtistAlbums: { artistId: string };
  EditorAlbumForm: { artistId: string; albumId?: string };
  EditorSources: { status?: SourceFilter } | undefined;
  EditorSourceForm: { sourceId?: string };
  EditorAddLink: undefined;
  EditorHiddenItems: undefined;
  EditorItemArtists: { itemId: string };
};

type ModerationRoutes = {
  EditorReports: undefined;
  EditorSuspendAuthor: { targetId: string; authorName: string };
  EditorSuspensions: undefined;
  EditorBlockedTerms: undefined;
  EditorBlockedTermForm: undefined;
  EditorFeedback: undefined;
  EditorAuditLog: undefined;
};

export type EditorRoutes = { EditorOverview: undefined } & PublishingRoutes &
  CatalogRoutes &
  ModerationRoutes;
