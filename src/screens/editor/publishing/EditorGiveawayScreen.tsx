import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { ContentCardsSkeleton } from '../../../components/content/ContentCardsSkeleton';
import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { AwardCard } from '../../../components/editor/giveaways/AwardCard';
import { GiveawayRules } from '../../../components/giveaways/GiveawayRules';
import { GiveawaySummary } from '../../../components/giveaways/GiveawaySummary';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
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
  const status = getGiveawayStatus(giveaway, now);

  return (
    <ScreenScrollView>
      {giveaway.awards.length > 0 && <SectionTitle title="Winners and claims" />}
      {giveaway.awards.map(award => (
        <AwardCard key={award.id} award={award} />
      ))}
      <GiveawaySummary giveaway={giveaway} now={now} />
      {status === 'draft' && (
        <Button
          size="large"
          icon={DoorOpen}
          label="Open for entries"
          isLoading={actions.isAdvancing}
          {...guardWrite(actions.openGiveaway)}
        />
      )}
      {status === 'closed' && (
        <Button
          size="large"
          icon={Shuffle}
          label="Draw winners"
          isLoading={actions.isAdvancing}
          {...guardWrite(actions.drawWinners)}
        />
      )}
      <Button
        variant="outline"
        icon={Repeat}
        label="Repeat next week"
        isLoading={actions.isRepeating}
        {...guardWrite(actions.repeatGiveaway)}
      />
      <GiveawayRules rules={giveaway.rules} />
      {giveaway.entryCount === 0 && (
        <DeleteRecordButton noun="giveaway" onDelete={actions.deleteGiveaway} />
      )}
    </ScreenScrollView>
  );
}

export function EditorGiveawayScreen({ navigation, route }: ScreenProps<'EditorGiveaway'>) {
  const query = useEditorGiveaway(route.params.giveawayId);

  return (
    <Screen
      title="Manage giveaway"
      actions={
        <IconButton
          icon={Pencil}
          label="Edit giveaway"
          onPress={() => navigation.navigate('EditorGiveawayForm', route.params)}
        />
      }
    >
      <QueryView query={query} skeleton={<ContentCardsSkeleton cardCount={1} />}>
        {giveaway => <GiveawayManagement giveaway={giveaway} />}
      </QueryView>
    </Screen>
  );
}
