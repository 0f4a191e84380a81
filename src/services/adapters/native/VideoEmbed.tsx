import { applicationId } from 'expo-application';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { mediaColors } from '../../../theme';
import { openInAppBrowser } from '../../links';
import type { VideoEmbedProps } from '../views';

export function VideoEmbed({ embedUrl, title, onError }: VideoEmbedProps) {
  return (
    <WebView
      accessibilityLabel={title}
      // Video sites refuse to play without a Referer that identifies the app.
      source={{ uri: embedUrl, headers: { Referer: `https://${applicationId}` } }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onOpenWindow={event => openInAppBrowser(event.nativeEvent.targetUrl)}
      onError={onError}
      onHttpError={onError}
      // Low memory ends the web view's process, which would leave the player blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: mediaColors.letterbox },
});
