import { MessagesGate } from '../../components/messages/MessagesGate';
import { AddGroupMembersScreen } from '../../screens/messages/AddGroupMembersScreen';
import { ChatRoomScreen } from '../../screens/messages/ChatRoomScreen';
import { GroupDetailsScreen } from '../../screens/messages/GroupDetailsScreen';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { NewConversationScreen } from '../../screens/messages/NewConversationScreen';
import { NewGroupScreen } from '../../screens/messages/NewGroupScreen';
import { RenameGroupScreen } from '../../screens/messages/RenameGroupScreen';
import { RootStack } from '../RootStack';

export const messageScreens = (
  <RootStack.Group screenLayout={({ children }) => <MessagesGate>{children}</MessagesGate>}>
    <RootStack.Screen name="Messages" component={MessagesScreen} />
    <RootStack.Screen name="ChatRoom" component={ChatRoomScreen} />
    <RootStack.Screen name="NewConversation" component={NewConversationScreen} />
    <RootStack.Screen name="NewGroup" component={NewGroupScreen} />
    <RootStack.Screen name="GroupDetails" component={GroupDetailsScreen} />
    <RootStack.Screen name="RenameGroup" component={RenameGroupScreen} />
    <RootStack.Screen name="AddGroupMembers" component={AddGroupMembersScreen} />
  </RootStack.Group>
);
