import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { PushType } from '../../services/api/generated';
import { accentColors } from '../../theme';

/** How each type appears in the list, its filters and Settings. */
export const PUSH_TYPES: Record<PushType, { label: string; icon: LucideIcon; color: string }> = {
  like: { label: 'Likes', icon: Heart, color: accentColors.rose },
  reply: { label: 'Replies', icon: MessageCircle, color: accentColors.blue },
  recommend: { label: 'Recommendations', icon: Sparkles, color: accentColors.amber },
  follow: { label: 'Follows', icon: UserRoundPlus, color: accentColors.green },
  giveaway: { label: 'Giveaways', icon: Gift, color: accentColors.teal },
  message: { label: 'Messages', icon: Mail, color: accentColors.violet },
};
