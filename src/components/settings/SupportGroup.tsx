import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { PropsWithChildren } from 'react';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SupportContactRow } from './SupportContactRow';

export function SupportGroup({ children }: PropsWithChildren) {
  const navigation = useNavigation();

  return (
    <ListGroup title="Help">
      <ListRow
        icon={ScrollText}
        label="Community rules"
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <SupportContactRow />
      {children}
    </ListGroup>
  );
}
