import Constants from 'expo-constants';
import { Image } from 'expo-image';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { Text } from '../../components/ui/Text';
import { openInAppBrowser } from '../../services/links';
import { radii, spacing } from '../../theme';
const APP_ICON = require('../../../assets/icon.png');

// docs/catalog.md and docs/artists.md list the same sources.
const CREDIT_GROUPS = [
  {
    title: 'Artist and album facts',
    credits: [
      {
        label: 'Wikidata',
        description: 'Artists, members and dates · CC0',
        url: 'https://www.wikidata.org/',
      },
      {
        label: 'kdapi by castdrian',
        description: 'From Kpop Wiki, kpopping and KProfiles · MIT',
        url: 'https://github.com/castdrian/kdapi',
      },
      {
        label: 'MusicBrainz',
        description: 'Albums and track lists · CC0',
        url: 'https://musicbrainz.org/',
      },
    ],
  },
  {
    title: 'Music video facts',
    credits: [
      {
        label: 'kpop.daisuki.com.br',
        description: 'We chose each artist’s most-viewed videos and adjusted the titles’ capitals',
        url: 'https://kpop.daisuki.com.br/',
      },
      {
        label: 'CC BY-SA 4.0',
        description: 'The license of these facts, and of our selection',
        url: 'https://creativecommons.org/licenses/by-sa/4.0/',
      },
    ],
  },
  {
    title: 'English word list',
    credits: [
      {
        label: 'SCOWL',
        description: '© 2000–2011 Kevin Atkinson',
        url: 'https://wordlist.aspell.net/',
      },
    ],
  },
];

export function AboutScreen() {
  return (
    <Screen title="About" offlineMessage="Offline – links need a connection">
      <ScreenScrollView>
        <View style={styles.header}>
          <Image source={APP_ICON} accessibilityLabel="" style={styles.icon} />
          <Text role="heading" variant="title">
            Fanchant
          </Text>
          <Text selectable color="textMuted">{`Version ${Constants.expoConfig?.version}`}</Text>
        </View>
        {CREDIT_GROUPS.map(({ title, credits }) => (
          <ListGroup key={title} title={title}>
            {credits.map(({ label, description, url }) => (
              <ListRow
                key={url}
                role="link"
                label={label}
                description={description}
                accessory={<Icon icon={ExternalLink} size={18} color="link" />}
                onPress={() => openInAppBrowser(url)}
              />
            ))}
          </ListGroup>
        ))}
        <Text variant="caption" color="textMuted" align="center">
          Stories, photos and videos belong to their creators.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  icon: { width: 88, height: 88, marginBottom: spacing.md, borderRadius: radii.xl },
});
