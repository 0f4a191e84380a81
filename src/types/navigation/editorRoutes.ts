export type EditorRoutes = {
  EditorOverview: undefined;
  EditorReports: undefined;
  EditorSuspensions: undefined;
  EditorBlockedTerms: undefined;
  EditorFeedback: undefined;
  EditorAuditLog: undefined;
};
