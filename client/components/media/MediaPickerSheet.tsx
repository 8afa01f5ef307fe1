import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { Linking } from 'react-native';
import type { MediaPicker } from '@/hooks/picking';
import { HAS_DEVICE_SOURCES } from '@/lib/media/pickFromDevice';
import { Button } from '../Button';
import { Spinner } from '../Loaded';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

const SOURCES = [
  { source: 'camera', label: 'Take a photo', icon: Camera },
  { source: 'library', label: 'Choose from library', icon: Images },
] as const;

function CameraDenied() {
  return HAS_DEVICE_SOURCES ? (
    <Notice
      tone="warn"
      message="Camera access is turned off for this app. Allow it in Settings, or choose a file instead."
      action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
    />
  ) : (
    <Notice
      icon={CameraOff}
      message="The camera isn't available in the browser. Choose a photo from your files instead."
    />
  );
}

export function MediaPickerSheet({ picker }: { picker: MediaPicker }) {
  const { open, videos, busy, denied, problem, pickFrom, close } = picker.sheet;
  const sources = SOURCES.filter(
    ({ source }) => HAS_DEVICE_SOURCES && !(denied && source === 'camera'),
  );
  return (
    <Sheet
      visible={open}
      title={videos ? 'Add a photo or video' : 'Add a photo'}
      onClose={close}
    >
      {problem ? (
        <Notice tone="bad" message={problem} />
      ) : (
        denied && <CameraDenied />
      )}
      {busy ? (
        <Spinner />
      ) : (
        <>
          {sources.map(({ source, ...look }) => (
            <Button
              key={source}
              variant="secondary"
              onPress={() => pickFrom(source)}
              {...look}
            />
          ))}
          <Button
            label="Choose a file"
            icon={FolderOpen}
            variant={denied || problem ? 'primary' : 'secondary'}
            onPress={() => pickFrom('file')}
          />
        </>
      )}
    </Sheet>
  );
}
