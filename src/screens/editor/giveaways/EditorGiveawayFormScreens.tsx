import { StoredRecordLoader } from '../../../components/editor/StoredRecordLoader';
import { GiveawayForm } from '../../../components/giveaways/GiveawayForm';
import { useEditorGiveaway } from '../../../hooks/giveaways/useGiveawayEditing';
import type { ScreenProps } from '../../../types/navigation';

export function EditorNewGiveawayScreen() {
  return <GiveawayForm />;
}

export function EditorEditGiveawayScreen({ route }: ScreenProps<'EditorEditGiveaway'>) {
  const query = useEditorGiveaway(route.params.giveawayId);

  return (
    <StoredRecordLoader title="Edit giveaway" query={query}>
      {giveaway => <GiveawayForm giveaway={giveaway} />}
    </StoredRecordLoader>
  );
}
