import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { getConversationTitle } from '../../hooks/messages/labels';
import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import type { ConversationOutput } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ConversationAvatar';
import { ConversationMenu } from './ConversationMenu';

function ChatTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="headline"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {title}
    </Text>
  );
}

function ConversationSummary({ conversation }: { conversation: ConversationOutput }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, peer, memberIds } = conversation;

  function openDetails() {
    if (!peer) navigation.navigate('GroupDetails', { conversationId: id });
    else if (!peer.deleted) openProfile(peer.id);
  }

  return (
    <>
      <Pressable role="link" onPress={openDetails} style={styles.summary}>
        <ConversationAvatar conversation={conversation} size={40} />
        <View style={styles.text}>
          <ChatTitle title={getConversationTitle(conversation)} />
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {peer ? 'Direct message' : formatQuantity(memberIds.length, 'member')}
          </Text>
        </View>
      </Pressable>
      <IconButton icon={Ellipsis} label="Chat options" onPress={() => setIsMenuOpen(true)} />
      <ConversationMenu
        conversation={conversation}
        isOpen={isMenuOpen}
        onOpenDetails={openDetails}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

/** conversation is absent until it has loaded. */
export function ChatHeader({ conversation }: { conversation?: ConversationOutput }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <BackButton />
      {conversation ? (
        <ConversationSummary conversation={conversation} />
      ) : (
        <ChatTitle title="Chat" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.card,
  },
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  text: { flex: 1 },
}));
