import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/IconButton';
import { Screen, type ScreenProps } from '@/components/Screen';
import type { OpenedFile } from '@/lib/transfer/pickSpreadsheet';

export interface PreviewProps {
  file: OpenedFile;
  tankId: string;
  onClose: () => void;
}

export function PreviewScreen({
  file,
  onClose,
  children,
  footer,
}: PreviewProps & Pick<ScreenProps, 'children' | 'footer'>) {
  return (
    <Screen
      title="Check the import"
      eyebrow={file.name}
      narrow
      actions={
        <IconButton
          onHeader
          icon={X}
          label="Discard this file"
          onPress={onClose}
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
