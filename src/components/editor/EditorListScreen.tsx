import Plus from 'lucide-react-native/icons/plus';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { spacing } from '../../theme';
import { HeaderButton } from '../ui/HeaderButton';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { StatusMessage, type StatusMessageProps } from '../ui/StatusMessage';
import { EditorScreen } from './EditorScreen';
import { EditorToolbar, type EditorToolbarProps } from './EditorToolbar';
import { RecordCardsSkeleton, type SkeletonLayout } from './RecordCardsSkeleton';

interface EditorListScreenProps<Item, Tab extends string>
  extends Omit<PagedListProps<Item>, 'skeleton' | 'emptyState'>, EditorToolbarProps<Tab> {
  title: string;
  skeletonLayout?: SkeletonLayout;
  emptyState: StatusMessageProps;
  /** Adds the header's New button and the empty state's action. label is like "New article". */
  creation?: { label: string; onPress: () => void };
}

export function EditorListScreen<Item extends { id: string }, Tab extends string>({
  title,
  tabs,
  search,
  skeletonLayout = 'thumbnail',
  emptyState,
  creation,
  ...listProps
}: EditorListScreenProps<Item, Tab>) {
  const guardWrite = useWriteGuard();
  const action = creation && { label: creation.label, icon: Plus, ...guardWrite(creation.onPress) };

  return (
    <EditorScreen
      title={title}
      actions={action && <HeaderButton {...action} aria-label={action.label} label="New" />}
    >
      <EditorToolbar tabs={tabs} search={search} />
      <PagedList
        // Each tab starts at the top.
        key={tabs?.value}
        rowGap={spacing.md}
        skeleton={<RecordCardsSkeleton layout={skeletonLayout} />}
        emptyState={<StatusMessage action={action} {...emptyState} />}
        {...listProps}
      />
    </EditorScreen>
  );
}
