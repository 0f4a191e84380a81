export type EditorRoutes = {
  EditorOverview: undefined;
};
