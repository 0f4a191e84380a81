import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ConcertIllustration } from '../account/ConcertIllustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** The guest state of Community. The illustration takes the height that the text leaves. */
export function CommunityInvitation() {
  const navigation = useNavigation();

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.illustration}>
        <ConcertIllustration />
      </View>
      <View style={styles.body}>
        <Text role="heading" variant="title">
          Meet your fandom
        </Text>
        <Text color="textMuted">
          Share concert photos, memes and fancams, and follow the fans who love who you love.
        </Text>
        <Button
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginHorizontal: spacing.lg },
  illustration: { flexGrow: 1, minHeight: 150 },
  body: { gap: spacing.xs, padding: spacing.xl },
  button: { marginTop: spacing.md },
});
