import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { usePostUploadControls } from '../../hooks/community/usePostUploadControls';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { PostUpload } from '../../stores/postUploadStore';
import { radii, spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { LocalMediaPreview } from '../media/LocalMediaPreview';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

function describeSentFiles({ draft: { files }, confirmedFileCount }: PostUpload): string {
  if (files[0]?.kind === 'video') return 'Your video isn’t posted yet';
  return `${confirmedFileCount} of ${formatQuantity(files.length, 'photo')} sent`;
}

export function PostUploadCard({ upload }: { upload: PostUpload }) {
  const styles = useStyles();
  const guardWrite = useWriteGuard();
  const { sentPercentage, rejectionMessage, retryUpload, discardUpload, editUpload } =
    usePostUploadControls(upload);
  const { files } = upload.draft;
  const currentFile = files[upload.confirmedFileCount] ?? files.at(-1);
  const isStopped = upload.errorCode !== undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.preview}>{currentFile && <LocalMediaPreview file={currentFile} />}</View>
      <View role={isStopped ? 'alert' : undefined} style={styles.status}>
        <Text variant="bodyStrong">
          {isStopped ? 'Upload stopped' : `Posting… ${sentPercentage}%`}
        </Text>
        <Text variant="caption" color={rejectionMessage ? 'danger' : 'textMuted'}>
          {rejectionMessage ?? describeSentFiles(upload)}
        </Text>
        {!isStopped && (
          <View
            accessible
            role="progressbar"
            aria-label="Upload progress"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={sentPercentage}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${sentPercentage}%` }]} />
          </View>
        )}
      </View>
      {isStopped && (
        <Button
          label={rejectionMessage ? 'Edit' : 'Retry'}
          variant="outline"
          size="small"
          {...guardWrite(rejectionMessage ? editUpload : retryUpload)}
        />
      )}
      <IconButton
        icon={X}
        label="Discard post"
        iconSize={18}
        color="textMuted"
        onPress={discardUpload}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  preview: {
    width: 44,
    height: 44,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  status: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  track: {
    height: 4,
    marginTop: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
