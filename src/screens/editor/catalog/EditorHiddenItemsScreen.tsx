import Eye from 'lucide-react-native/icons/eye';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { HiddenItemCard } from '../../../components/editor/sources/HiddenItemCard';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listHiddenItemsInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';

export function EditorHiddenItemsScreen() {
  const query = usePagedQuery(listHiddenItemsInfiniteOptions());

  return (
    <EditorListScreen
      title="Hidden items"
      query={query}
      skeletonLayout="hiddenItem"
      emptyState={{
        icon: Eye,
        title: 'Nothing is hidden',
        message: 'To hide an item, open it and tap the pen. You can restore it from here.',
      }}
      renderItem={({ item }) => <HiddenItemCard item={item} />}
    />
  );
}
