import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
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

function formatSentFileCount({ draft: { files }, confirmedFileCount }: PostUpload): string {
  if (files[0]?.kind === 'video') return '1 video to send';
  return `${confirmedFileCount} of ${formatQuantity(files.length, 'photo')} sent`;
}

function UploadProgressBar({ percentage }: { percentage: number }) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

export function PostUploadCard({ upload }: { upload: PostUpload }) {
  const styles = useStyles();
  const guardWrite = useWriteGuard();
  const { sentPercentage, errorMessage, canRetry, retryUpload, discardUpload, editUpload } =
    usePostUploadControls(upload);
  const { files } = upload.draft;
  const currentFile = files[upload.confirmedFileCount] ?? files.at(-1);
  const isStopped = upload.errorCode !== undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.preview}>
          {currentFile && <LocalMediaPreview file={currentFile} />}
        </View>
        <View role={isStopped ? 'alert' : undefined} style={styles.status}>
          <Text variant="bodyStrong">
            {isStopped ? 'Upload stopped' : `Posting… ${sentPercentage}%`}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatSentFileCount(upload)}
          </Text>
        </View>
        <IconButton
          icon={X}
          label="Discard post"
          iconSize={18}
          color="textMuted"
          onPress={discardUpload}
        />
      </View>
      {errorMessage && (
        <Text variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
      {isStopped ? (
        <View style={styles.actions}>
          <Button
            label="Edit"
            icon={Pencil}
            variant={canRetry ? 'outline' : 'primary'}
            size="small"
            style={styles.action}
            {...guardWrite(editUpload)}
          />
          {canRetry && (
            <Button
              label="Retry"
              icon={RotateCw}
              size="small"
              style={styles.action}
              {...guardWrite(retryUpload)}
            />
          )}
        </View>
      ) : (
        <UploadProgressBar percentage={sentPercentage} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  preview: {
    width: 44,
    height: 44,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  status: { flex: 1, marginLeft: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
