import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { AwardCard } from '../../../components/editor/giveaways/AwardCard';
import { GiveawayRules } from '../../../components/giveaways/GiveawayRules';
import { GiveawayDetailSkeleton } from '../../../components/giveaways/GiveawaySkeletons';
import { GiveawaySummary } from '../../../components/giveaways/GiveawaySummary';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryView } from '../../../components/ui/QueryView';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import { ScreenScrollView } from '../../../components/ui/ScreenScrollView';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useEditorGiveaway, useGiveawayActions } from '../../../hooks/editor/useGiveawayEditing';
import { useNow } from '../../../hooks/useNow';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { EditorGiveawayOutput } from '../../../services/api/generated';
import { getGiveawayStatus } from '../../../services/giveaways/presentation';
import type { ScreenProps } from '../../../types/navigation';

function GiveawayManagement({ giveaway }: { giveaway: EditorGiveawayOutput }) {
  const guardWrite = useWriteGuard();
  const actions = useGiveawayActions(giveaway.id);
  const now = useNow();
  const nextStep = {
    draft: { icon: DoorOpen, label: 'Open for entries', onPress: actions.openGiveaway },
    open: null,
    closed: { icon: Shuffle, label: 'Draw winners', onPress: actions.drawWinners },
    drawn: null,
  }[getGiveawayStatus(giveaway, now)];

  return (
    <>
      <ScreenScrollView>
        {giveaway.awards.length > 0 && <SectionTitle title="Winners and claims" />}
        {giveaway.awards.map(award => (
          <AwardCard key={award.id} award={award} />
        ))}
        <GiveawaySummary giveaway={giveaway} now={now} />
        <Button
          variant="outline"
          icon={Repeat}
          label="Repeat next week"
          isLoading={actions.isRepeating}
          {...guardWrite(actions.repeatGiveaway)}
        />
        <GiveawayRules rules={giveaway.rules} />
        {giveaway.entryCount === 0 && (
          <DeleteRecordButton
            recordName="giveaway"
            isDeleting={actions.isDeleting}
            onDelete={actions.deleteGiveaway}
          />
        )}
      </ScreenScrollView>
      {nextStep && (
        <ScreenFooter>
          <Button
            size="large"
            icon={nextStep.icon}
            label={nextStep.label}
            isLoading={actions.isChangingStatus}
            {...guardWrite(nextStep.onPress)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function EditorGiveawayScreen({ navigation, route }: ScreenProps<'EditorGiveaway'>) {
  const query = useEditorGiveaway(route.params.giveawayId);

  return (
    <EditorScreen
      title="Manage giveaway"
      actions={
        query.data && (
          <IconButton
            icon={Pencil}
            label="Edit giveaway"
            onPress={() => navigation.navigate('EditorGiveawayForm', route.params)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<GiveawayDetailSkeleton />}>
        {giveaway => <GiveawayManagement giveaway={giveaway} />}
      </QueryView>
    </EditorScreen>
  );
}
