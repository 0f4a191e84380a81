export const accountMessages = {
  artist_follow_limit: 'You follow as many artists as you can. Unfollow one first.',
  handle_reserved: 'That handle is reserved for the Fanchant team.',
  handle_taken: 'That handle is taken. Try another.',
  identity_provider_unavailable: 'We couldn’t reach Google. Try again in a moment.',
  sign_in_rejected: 'Google couldn’t confirm it’s you. Try signing in again.',
};
