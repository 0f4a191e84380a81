import { ArticleScreen } from '../../screens/discover/ArticleScreen';
import { ArticlesScreen } from '../../screens/discover/ArticlesScreen';
import { HashtagResultsScreen } from '../../screens/discover/HashtagResultsScreen';
import {
  EditorEditArticleScreen,
  EditorNewArticleScreen,
} from '../../screens/editor/articles/EditorArticleFormScreens';
import { EditorArticlesScreen } from '../../screens/editor/articles/EditorArticlesScreen';
import {
  EditorEditGiveawayScreen,
  EditorNewGiveawayScreen,
} from '../../screens/editor/giveaways/EditorGiveawayFormScreens';
import { EditorGiveawayScreen } from '../../screens/editor/giveaways/EditorGiveawayScreen';
import { EditorGiveawaysScreen } from '../../screens/editor/giveaways/EditorGiveawaysScreen';
import { EditorTrendingNoteScreen } from '../../screens/editor/trending/EditorTrendingNoteScreen';
import { EditorTrendingNotesScreen } from '../../screens/editor/trending/EditorTrendingNotesScreen';
import { DrawVerificationScreen } from '../../screens/giveaways/DrawVerificationScreen';
import { GiveawayDetailScreen } from '../../screens/giveaways/GiveawayDetailScreen';
import { PastWinnersScreen } from '../../screens/giveaways/PastWinnersScreen';
import { PrizeClaimScreen } from '../../screens/giveaways/PrizeClaimScreen';
import { RootStack } from '../RootStack';

export const discoverScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Article" component={ArticleScreen} />
    <RootStack.Screen name="Articles" component={ArticlesScreen} />
    <RootStack.Screen name="DrawVerification" component={DrawVerificationScreen} />
    <RootStack.Screen name="GiveawayDetail" component={GiveawayDetailScreen} />
    <RootStack.Screen name="HashtagResults" component={HashtagResultsScreen} />
    <RootStack.Screen name="PastWinners" component={PastWinnersScreen} />
    <RootStack.Screen name="PrizeClaim" component={PrizeClaimScreen} />
    <RootStack.Screen name="EditorArticles" component={EditorArticlesScreen} />
    <RootStack.Screen name="EditorNewArticle" component={EditorNewArticleScreen} />
    <RootStack.Screen name="EditorEditArticle" component={EditorEditArticleScreen} />
    <RootStack.Screen name="EditorGiveaways" component={EditorGiveawaysScreen} />
    <RootStack.Screen name="EditorGiveaway" component={EditorGiveawayScreen} />
    <RootStack.Screen name="EditorNewGiveaway" component={EditorNewGiveawayScreen} />
    <RootStack.Screen name="EditorEditGiveaway" component={EditorEditGiveawayScreen} />
    <RootStack.Screen name="EditorTrendingNotes" component={EditorTrendingNotesScreen} />
    <RootStack.Screen name="EditorTrendingNote" component={EditorTrendingNoteScreen} />
  </RootStack.Group>
);
