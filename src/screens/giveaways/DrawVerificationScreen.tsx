import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { DrawChecks } from '../../components/giveaways/DrawChecks';
import { DrawnOrderList } from '../../components/giveaways/DrawnOrderList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useDrawVerification } from '../../hooks/giveaways/useDrawVerification';
import type { ScreenProps } from '../../types/navigation';

function describeSuccess(ownRank: number | null, entryCount: number): string {
  const result = 'Your phone reran the draw and got the same winners.';
  if (ownRank === null) return result;
  const [rank, total] = [ownRank, entryCount].map(count => count.toLocaleString('en-US'));
  return `${result} Your ticket came out number ${rank} of ${total}.`;
}

export function DrawVerificationScreen({ navigation, route }: ScreenProps<'DrawVerification'>) {
  const query = useDrawVerification(route.params.giveawayId);

  function reportDraw(title: string) {
    navigation.navigate('Feedback', { initialText: `The draw of “${title}” didn’t check out.` });
  }

  return (
    <Screen title="Verify this draw">
      <QueryView
        query={query}
        skeleton={
          <>
            <StatusMessage
              icon={Shuffle}
              title="Rerunning the draw"
              message="Your phone is shuffling every ticket by itself."
            />
            <RowsSkeleton rowCount={3} />
          </>
        }
      >
        {({ giveaway, verification }) => (
          <ScreenScrollView>
            {verification.isValid ? (
              <StatusMessage
                icon={ShieldCheck}
                title="This draw checks out"
                message={describeSuccess(verification.ownRank, giveaway.entryCount)}
              />
            ) : (
              <StatusMessage
                icon={ShieldAlert}
                title="This draw doesn’t check out"
                message="What your phone worked out differs from what we published. Please tell us."
                action={{ label: 'Report this draw', onPress: () => reportDraw(giveaway.title) }}
              />
            )}
            <DrawChecks giveaway={giveaway} verification={verification} />
            {verification.isValid && (
              <DrawnOrderList giveaway={giveaway} ownRank={verification.ownRank} />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
