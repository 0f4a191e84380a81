export type SourceFilter = 'all' | 'failing' | 'paused';

export type EditorSourceRoutes = {
  EditorSources: { status?: SourceFilter } | undefined;
  EditorSourceForm: { sourceId?: string };
  EditorAddLink: undefined;
  EditorHiddenItems: undefined;
  EditorItemArtists: { itemId: string };
};
