import { useForm } from 'react-hook-form';
import { ItemSummary } from '../../../components/editor/sources/ItemSummary';
import { FormArtistListField } from '../../../components/forms/FormArtistField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSkeleton } from '../../../components/forms/FormSkeleton';
import { Card } from '../../../components/ui/Card';
import { QueryScreen } from '../../../components/ui/QueryScreen';
import { useContentItem } from '../../../hooks/content/useContentItem';
import { useRetagItem } from '../../../hooks/editor/useItemCorrections';
import type { ContentItemOutput } from '../../../services/api/generated';
import { LIMITS } from '../../../services/api/limits';
import type { ScreenProps } from '../../../types/navigation';
import { formatAge } from '../../../utils/dates';

const TITLE = 'Change artists';

export function EditorItemArtistsScreen({ route }: ScreenProps<'EditorItemArtists'>) {
  const query = useContentItem(route.params.itemId);

  return (
    <QueryScreen title={TITLE} query={query} skeleton={<FormSkeleton />}>
      {item => <ItemArtistsForm item={item} />}
    </QueryScreen>
  );
}

function ItemArtistsForm({ item }: { item: ContentItemOutput }) {
  const form = useForm({ defaultValues: { artistIds: item.artistIds } });
  const retagging = useRetagItem(item.id);

  return (
    <FormScreen
      title={TITLE}
      form={form}
      onSubmit={({ artistIds }) => retagging.mutateAsync(artistIds)}
    >
      <Card isPadded={false}>
        <ItemSummary item={item} details={[item.sourceName, formatAge(item.publishedAt)]} />
      </Card>
      <FormArtistListField
        control={form.control}
        name="artistIds"
        label="Artists"
        hint="With none, it goes to Entertainment. Automatic tagging never changes your choice."
        maximumCount={LIMITS.itemArtistCount}
      />
    </FormScreen>
  );
}
