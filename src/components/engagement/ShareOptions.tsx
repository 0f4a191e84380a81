import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useShareLink } from '../../hooks/engagement/useShareLink';
import type { TargetInput } from '../../services/api/generated';
import type { EngagementTarget } from '../../services/api/targetCache';
import { buildAppLink, copyLink } from '../../services/links';
import { closeEngagementSheet } from '../../stores/engagementSheetStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { openShareCard } from '../../stores/shareCardStore';
import { radii, spacing } from '../../theme';
import { SendToConversationList } from '../messages/SendToConversationList';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { RecommendationRow } from './RecommendationRow';

/** An item links to its source, which opens without the app. */
function buildShareLink(target: EngagementTarget): { title: string; url: string } {
  if ('author' in target) {
    const title = `@${target.author.handle}’s post on Fanchant`;
    return { title, url: buildAppLink(`posts/${target.id}`) };
  }
  const isArticle = target.sourceType === 'editorial';
  return {
    title: target.title,
    url: isArticle ? buildAppLink(`articles/${target.id}`) : target.url,
  };
}

interface ShareActionProps {
  icon: LucideIcon;
  label: string;
  onSelect: () => void;
}

function ShareAction({ icon, label, onSelect }: ShareActionProps) {
  const styles = useStyles();

  function handlePress() {
    closeEngagementSheet();
    onSelect();
  }

  return (
    <Pressable onPress={handlePress} style={styles.action}>
      <Icon icon={icon} size={22} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

function ShareSection({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.inset}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ShareOptions({ target }: { target: EngagementTarget }) {
  const styles = useStyles();
  const shareLink = useShareLink();
  const isSignedIn = useCurrentUserId() !== null;
  const isPost = 'author' in target;
  const reference: TargetInput = { targetType: isPost ? 'post' : 'content', targetId: target.id };
  const link = buildShareLink(target);

  return (
    <View style={styles.options}>
      <Text color="textMuted" numberOfLines={2} style={styles.inset}>
        {link.title}
      </Text>
      <View style={[styles.actions, styles.inset]}>
        <ShareAction icon={Share} label="Share via…" onSelect={() => shareLink(link)} />
        <ShareAction icon={Link} label="Copy link" onSelect={() => copyLink(link.url)} />
        {isPost && (
          <ShareAction
            icon={ImageIcon}
            label="Share as image"
            onSelect={() => openShareCard({ post: target })}
          />
        )}
      </View>
      {isSignedIn && (
        <>
          <ShareSection title="Recommend to">
            <RecommendationRow reference={reference} />
          </ShareSection>
          <ShareSection title="Send in a message">
            <SendToConversationList sharedTarget={reference} />
          </ShareSection>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { gap: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  section: { gap: spacing.sm, marginTop: spacing.xs },
}));
