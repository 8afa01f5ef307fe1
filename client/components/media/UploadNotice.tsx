import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useAction } from '@/hooks/store';
import { retryUpload, useWaitingUploads } from '@/lib/media/uploadRunner';
import { Notice } from '../Notice';

export function UploadNotice({ mediaId }: { mediaId: string }) {
  const upload = useWaitingUploads((waiting) => waiting[mediaId]);
  const retry = useAction((_: void, store) => retryUpload(store, mediaId));
  if (!upload) return null;
  return upload.refusal ? (
    <Notice
      tone="bad"
      title="Only on this device"
      message={upload.refusal}
      action={{ label: 'Try again', onPress: retry.mutate }}
    />
  ) : (
    <Notice
      tone="warn"
      icon={CloudUpload}
      message="Saved on this device, and waiting to upload."
    />
  );
}
