import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Split from 'lucide-react-native/icons/split';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser';
import { useHideItem, useSplitStory } from '../../../hooks/editor/useItemCorrections';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { ContentItemOutput } from '../../../services/api/generated';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { ActionSheet } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';

/** A header button of Content Detail. It renders only for editors. */
export function EditorItemMenu({ item }: { item: ContentItemOutput }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const guardWrite = useWriteGuard();
  const hiding = useHideItem();
  const splitting = useSplitStory();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmHiding() {
    const isConfirmed = await requestConfirmation({
      title: 'Hide this item?',
      message: 'Fans will no longer see it. You can restore it from Hidden items.',
      confirmLabel: 'Hide',
      isDestructive: true,
    });
    if (isConfirmed) hiding.mutate(item.id, { onSuccess: () => navigation.goBack() });
  }

  async function confirmSplit() {
    const isConfirmed = await requestConfirmation({
      title: 'Split from its story?',
      message:
        'This item will stand alone, and the other sources stay together. This can’t be undone.',
      confirmLabel: 'Split',
    });
    if (isConfirmed) splitting.mutate(item.id);
  }

  if (user?.role !== 'editor' || item.sourceType === 'editorial') return null;
  return (
    <>
      <IconButton
        icon={PenLine}
        label="Editor actions"
        iconSize={20}
        {...guardWrite(() => setIsOpen(true))}
      />
      <ActionSheet
        title="Editor actions"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: Tags,
            label: 'Change artists',
            description: 'Choose whose feeds it appears in',
            onPress: () => navigation.navigate('EditorItemArtists', { itemId: item.id }),
          },
          item.additionalSourceCount > 0 && {
            icon: Split,
            label: 'Split from story',
            description: 'The other sources report something else',
            onPress: confirmSplit,
          },
          { icon: EyeOff, label: 'Hide item', isDestructive: true, onPress: confirmHiding },
        ]}
      />
    </>
  );
}
