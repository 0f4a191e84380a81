"""A target is a content item or a post: what fans like, comment on, save and share."""
