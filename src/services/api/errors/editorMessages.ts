export const editorMessages = {
  author_not_suspendable: 'Editors can’t be suspended here.',
  report_target_is_article:
    'This is one of our articles. Edit it under Articles, then dismiss the report.',
  reports_already_resolved: 'Another editor has already handled this.',
};
