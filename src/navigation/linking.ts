import type { LinkingOptions } from '@react-navigation/native';
import { buildAppLink } from '../services/links';
import type { RootRoutes } from '../types/navigation';

export function createLinkingOptions(): LinkingOptions<RootRoutes> {
  return {
    prefixes: ['fanchant://', buildAppLink('')],
    config: {
      // Back from a linked screen leads to the tabs.
      initialRouteName: 'Main',
      screens: {
        Main: {
          screens: {
            Tabs: {
              screens: {
                Home: '',
                Discover: 'discover',
                Artists: 'artists',
                Community: 'community',
              },
            },
          },
        },
        Album: 'albums/:albumId',
        Article: 'articles/:articleId',
        Artist: 'artists/:artistId',
        ChatRoom: 'messages/:conversationId',
        ContentDetail: 'content/:itemId',
        EditorOverview: 'editor',
        GiveawayDetail: 'giveaways/:giveawayId',
        HashtagResults: 'hashtags/:hashtag',
        Messages: 'messages',
        MusicVideo: 'music-videos/:videoId',
        Notifications: 'notifications',
        PostDetail: 'posts/:postId',
        Profile: 'users/:userId',
        Saved: 'saved',
        Search: 'search',
        Settings: 'settings',
      },
    },
  };
}
