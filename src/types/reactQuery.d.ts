import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** isPersisted keeps the query's data across restarts, for offline use. */
    queryMeta: { isPersisted?: boolean };
    /** hasInlineError suppresses the toast that a failed mutation shows by default. */
    mutationMeta: { hasInlineError?: boolean };
  }
}
