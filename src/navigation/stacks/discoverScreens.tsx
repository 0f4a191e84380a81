import { AccountGate } from '../../components/account/AccountGate';
import { ArticleScreen } from '../../screens/discover/ArticleScreen';
import { ArticlesScreen } from '../../screens/discover/ArticlesScreen';
import { HashtagResultsScreen } from '../../screens/discover/HashtagResultsScreen';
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
    <RootStack.Screen
      name="PrizeClaim"
      component={PrizeClaimScreen}
      layout={({ children }) => <AccountGate>{children}</AccountGate>}
    />
  </RootStack.Group>
);
