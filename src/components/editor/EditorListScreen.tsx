import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { RowsSkeleton } from '../ui/Skeleton';
import { StatusMessage, type StatusMessageProps } from '../ui/StatusMessage';

interface EditorListScreenProps<Item> extends Omit<
  PagedListProps<Item>,
  'skeleton' | 'emptyState'
> {
  title: string;
  /** Filters or a search field, fixed above the list. */
  toolbar?: ReactNode;
  emptyState: StatusMessageProps;
  /** Adds the header's New button and the empty state's action. label is like "New article". */
  creation?: { label: string; onPress: () => void };
}

export function EditorListScreen<Item extends { id: string }>({
  title,
  toolbar,
  emptyState,
  creation,
  ...listProps
}: EditorListScreenProps<Item>) {
  const guardWrite = useWriteGuard();
  const action = creation && { label: creation.label, icon: Plus, ...guardWrite(creation.onPress) };

  return (
    <Screen
      title={title}
      actions={
        action && (
          <Button
            {...action}
            aria-label={action.label}
            label="New"
            size="small"
            style={styles.newButton}
          />
        )
      }
    >
      {toolbar}
      <PagedList
        rowGap={spacing.md}
        skeleton={<RowsSkeleton />}
        emptyState={<StatusMessage action={action} {...emptyState} />}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newButton: { marginRight: spacing.sm, paddingLeft: spacing.md },
});
