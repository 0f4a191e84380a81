import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StatusMessage, type StatusMessageProps } from '../ui/StatusMessage';

const MESSAGES = {
  removed: {
    icon: ImageOff,
    title: 'Post removed',
    message: 'Its author or an editor took it down.',
  },
  uploading: {
    icon: CloudUpload,
    title: 'Still uploading',
    message: 'Other fans will see this post when the upload finishes.',
  },
  failed: {
    icon: CloudOff,
    title: 'Upload stopped',
    message: 'Retry it from Community, on the phone that you posted from.',
  },
};

interface PostStatusMessageProps extends Pick<StatusMessageProps, 'action'> {
  status: keyof typeof MESSAGES;
}

/** Replaces a post that is not live. */
export function PostStatusMessage({ status, action }: PostStatusMessageProps) {
  return <StatusMessage {...MESSAGES[status]} action={action} />;
}
