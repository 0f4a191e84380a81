export type EditorRoutes = {
  EditorOverview: undefined;
  EditorReports: undefined;
  EditorSuspendAuthor: { targetId: string; authorName: string };
  EditorSuspensions: undefined;
  EditorBlockedTerms: undefined;
  EditorBlockedTermForm: undefined;
  EditorFeedback: undefined;
  EditorAuditLog: undefined;
};
