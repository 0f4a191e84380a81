export const editorMessages = {
  artist_already_exists: 'An artist with this name already exists. Check the Archived tab too.',
  author_not_suspendable: 'Editors and deleted accounts can’t be suspended.',
  entertainment_profile_fixed: 'Entertainment always stays in the catalog.',
  invalid_solo_profile: 'A member’s solo profile must be a soloist, not a group.',
  link_exists: 'This link is already in Fanchant. If you can’t find it, check Hidden items.',
  report_target_is_article:
    'This is one of our articles. Edit it under Articles, then dismiss the report.',
  reports_already_resolved: 'Another editor has already handled this.',
  source_address_forbidden: 'This address isn’t on the public web, so Fanchant won’t open it.',
  source_bad_response: 'The site refused the request or answered with an error.',
  source_exists: 'Another source already has this address.',
  source_internal_error: 'Fanchant couldn’t process this feed.',
  source_not_a_feed: 'This address isn’t an RSS or Atom feed.',
  source_not_found: 'The site says there is nothing at this address.',
  source_timeout: 'The site took too long to answer.',
  source_too_large: 'The site sent more than Fanchant can read.',
  source_unreachable: 'Fanchant couldn’t reach this site.',
};
