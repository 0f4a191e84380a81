import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { GuestScreen } from '../../components/account/GuestScreen';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { SupportContactRow } from '../../components/settings/SupportContactRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Text } from '../../components/ui/Text';
import { createFeedbackMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../services/api/limits';
import { showToast } from '../../services/toasts';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { createTextSchema } from '../../utils/textLength';

const formSchema = z.object({
  text: createTextSchema(LIMITS.feedbackLength, 'Tell us what’s on your mind'),
  replyEmail: z
    .string()
    .trim()
    .transform(address => address || null)
    .pipe(z.email('Enter an address like name@example.com').nullable()),
});

function FeedbackForm({ initialText = '' }: { initialText?: string }) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialText, replyEmail: '' },
  });
  const { mutateAsync: sendFeedback } = useMutation({
    ...createFeedbackMutation(),
    meta: { hasInlineError: true },
    onSuccess: () => showToast('Thanks! Your feedback was sent.'),
  });

  return (
    <FormScreen
      title="Feedback"
      submitLabel="Send"
      form={form}
      onSubmit={body => sendFeedback({ body })}
    >
      <Text color="textMuted" style={styles.introduction}>
        Tell us what to fix or who to add next. Your message goes straight to the Fanchant team.
      </Text>
      <FormTextField
        control={form.control}
        name="text"
        label="Your message"
        placeholder="A missing artist, a question, an idea…"
        maximumLength={LIMITS.feedbackLength}
        multiline
        minimumLineCount={7}
      />
      <FormTextField
        control={form.control}
        name="replyEmail"
        label="Email (optional)"
        hint="Add it if you’d like a reply. We use it for nothing else."
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>) {
  const isSignedIn = useCurrentUserId() !== null;

  if (isSignedIn) return <FeedbackForm initialText={route.params?.initialText} />;
  return (
    <GuestScreen
      screenTitle="Feedback"
      icon={MessageSquareHeart}
      title="We’d love to hear from you"
      message="Sign in to send feedback or ask for an artist from the app."
    >
      <ListGroup title="Or write to us">
        <SupportContactRow />
      </ListGroup>
    </GuestScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
