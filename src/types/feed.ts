export type FeedFilter = 'all' | 'news' | 'photo' | 'gif' | 'video' | 'music' | 'popular';
