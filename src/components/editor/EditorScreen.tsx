import type { ComponentProps } from 'react';
import { Screen } from '../ui/Screen';

export function EditorScreen(props: ComponentProps<typeof Screen>) {
  return <Screen offlineMessage="Offline – reconnect to make changes" {...props} />;
}
