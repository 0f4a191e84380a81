import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StatusMessage } from '../ui/StatusMessage';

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

/** Stands in for a post that is not live. */
export function PostStatusMessage({ status }: { status: keyof typeof MESSAGES }) {
  return <StatusMessage {...MESSAGES[status]} />;
}
