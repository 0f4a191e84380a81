export type EditorSourceRoutes = {
  EditorSources: undefined;
  EditorAddLink: undefined;
  EditorHiddenItems: undefined;
};
