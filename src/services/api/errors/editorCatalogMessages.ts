export const editorCatalogMessages = {
  artist_already_exists: 'An artist with this name already exists. Check the Archived tab too.',
  entertainment_profile_fixed: 'Entertainment always stays in the catalog.',
  invalid_solo_profile: 'A member’s solo profile must be a soloist, not a group.',
};
