import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useCreateRecommendation } from '../../hooks/engagement/useRecommendations';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RecommendationRecipient, TargetInput } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

export const RECIPIENT_AVATAR_SIZE = 56;

interface RecipientButtonProps {
  recipient: RecommendationRecipient;
  reference: TargetInput;
}

export function RecipientButton({ recipient, reference }: RecipientButtonProps) {
  const isOnline = useIsOnline();
  const createRecommendation = useCreateRecommendation();
  const { user } = recipient;
  const isSent = recipient.isRecommended || createRecommendation.isPending;

  function sendRecommendation() {
    if (!isSent) createRecommendation.mutate({ body: { ...reference, recipientId: user.id } });
  }

  return (
    <Pressable
      aria-label={`${isSent ? 'Recommended' : 'Recommend'} to @${user.handle}`}
      disabled={!isOnline}
      onPress={sendRecommendation}
      style={styles.button}
    >
      <View>
        <Avatar user={user} size={RECIPIENT_AVATAR_SIZE} />
        {isSent && (
          <View style={[StyleSheet.absoluteFill, styles.sentOverlay]}>
            <Check size={26} strokeWidth={3} color={mediaColors.text} />
          </View>
        )}
      </View>
      <Text
        variant={isSent ? 'smallStrong' : 'small'}
        color={isSent ? 'success' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {isSent ? 'Sent' : user.handle}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: 80, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  sentOverlay: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: mediaColors.scrim,
  },
});
