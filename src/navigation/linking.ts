import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { buildAppLink } from '../services/links';
import type { RootRoutes } from '../types/navigation';

export function createLinkingOptions(): LinkingOptions<RootRoutes> {
  return {
    prefixes: ['fanchant://', buildAppLink('')],
    // The default times out after 150 ms, which drops the link on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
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
        PostDetail: { path: 'posts/:postId', parse: { mediaIndex: Number } },
        Profile: 'users/:userId',
        Saved: 'saved',
        Search: 'search',
        Settings: 'settings',
      },
    },
  };
}
