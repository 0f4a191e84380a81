import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { SupportContactRow } from '../../components/settings/SupportContactRow';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme';

const RULES = [
  {
    icon: HeartHandshake,
    title: 'Cheer, don’t tear down',
    text: 'No harassment, hate, threats or fan wars, whether they’re aimed at fans or artists.',
  },
  {
    icon: ShieldCheck,
    title: 'Keep it safe',
    text: 'Fanchant is for ages 13 and up. No sexual or graphic content. We have zero tolerance for anything that sexualizes or endangers a minor.',
  },
  {
    icon: Lock,
    title: 'Respect privacy',
    text: 'Don’t share anyone’s address, phone number, flights or photos from private moments.',
  },
  {
    icon: Palette,
    title: 'Credit the creator',
    text: 'Post what you made or have permission to share. No leaks or paid content.',
  },
  {
    icon: MegaphoneOff,
    title: 'No spam or scams',
    text: 'No ticket touting, fake giveaways, or pretending to be an artist or our team.',
  },
  {
    icon: Flag,
    title: 'Report, and let us handle it',
    text: 'You can report or block anyone. Editors review each report, remove what breaks these rules and suspend accounts.',
  },
];

export function CommunityRulesScreen() {
  return (
    <Screen title="Community rules">
      <ScreenScrollView>
        <Text color="textMuted" style={styles.introduction}>
          Every fandom shares this space. These rules keep it a good one.
        </Text>
        <ListGroup>
          {RULES.map(({ icon, title, text }) => (
            <View key={title} style={styles.rule}>
              <Icon icon={icon} size={22} color="link" />
              <View style={styles.ruleText}>
                <Text role="heading" variant="subheading">
                  {title}
                </Text>
                <Text color="textMuted">{text}</Text>
              </View>
            </View>
          ))}
        </ListGroup>
        <ListGroup title="Safety concerns and appeals">
          <SupportContactRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
  rule: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  ruleText: { flex: 1, gap: 2 },
});
