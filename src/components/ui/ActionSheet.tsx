import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends ListRowProps {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** false entries are skipped, which allows `isAuthor && {…}`. */
  actions: (SheetAction | false)[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {actions
        .filter(action => action !== false)
        .map(action => (
          <ListRow
            key={action.label}
            accessory={null}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
