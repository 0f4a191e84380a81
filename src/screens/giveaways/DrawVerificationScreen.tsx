import Shuffle from 'lucide-react-native/icons/shuffle';
import { DrawChecks } from '../../components/giveaways/DrawChecks';
import { DrawVerdict } from '../../components/giveaways/DrawVerdict';
import { DrawnOrderList } from '../../components/giveaways/DrawnOrderList';
import { Card } from '../../components/ui/Card';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useDrawVerification } from '../../hooks/giveaways/useDrawVerification';
import type { ScreenProps } from '../../types/navigation';

export function DrawVerificationScreen({ route }: ScreenProps<'DrawVerification'>) {
  const query = useDrawVerification(route.params.giveawayId);

  return (
    <Screen title="Verify this draw">
      <QueryView
        query={query}
        skeleton={<VerificationSkeleton />}
        failureTitle="Couldn’t load the tickets"
      >
        {({ giveaway, verification }) => (
          <ScreenScrollView>
            <DrawVerdict giveaway={giveaway} verification={verification} />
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

function VerificationSkeleton() {
  return (
    <>
      <StatusMessage
        icon={Shuffle}
        title="Rerunning the draw"
        message="Your phone is shuffling every ticket by itself."
      />
      <Card>
        <RowsSkeleton rowCount={3} />
      </Card>
    </>
  );
}
