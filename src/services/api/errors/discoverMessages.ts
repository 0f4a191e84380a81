export const discoverMessages = {
  article_incomplete: 'Add a cover and a story before you publish.',
  giveaway_already_entered: 'Already entered',
  giveaway_claim_closed: 'This prize can no longer be claimed or changed.',
  giveaway_closed: 'This giveaway has closed.',
  giveaway_editor_entry: 'Editors can’t enter giveaways.',
  giveaway_end_passed: 'Its closing time has passed. Choose a later one first.',
  giveaway_has_entries: 'Fans have entered, so this giveaway can’t be deleted.',
  giveaway_terms_frozen: 'This giveaway has opened, so its prize, rules and dates are locked.',
  giveaway_wrong_status: 'This giveaway has moved to another stage.',
};
