import { RecordLoader } from '../../../components/editor/RecordLoader';
import { GiveawayForm } from '../../../components/editor/giveaways/GiveawayForm';
import { getEditorGiveawayOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';

export function EditorGiveawayFormScreen({ route }: ScreenProps<'EditorGiveawayForm'>) {
  const { giveawayId } = route.params;

  if (!giveawayId) return <GiveawayForm />;
  return (
    <RecordLoader
      title="Edit giveaway"
      queryOptions={getEditorGiveawayOptions({ path: { id: giveawayId } })}
    >
      {giveaway => <GiveawayForm giveaway={giveaway} />}
    </RecordLoader>
  );
}
