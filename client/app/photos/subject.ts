import { useEffect } from 'react';
import { PhotosLink } from '@/components/media/PhotosLink';
import { ReturnToPicker } from '@/components/media/ReturnToPicker';
import { useStore } from '@/hooks/store';
import { startUploads } from '@/lib/media/uploadRunner';
import type { Subject } from '@/lib/navigation/screens';
import { ColourCorrectionScreen } from './ColourCorrectionScreen';
import { MediaViewerScreen } from './MediaViewerScreen';
import { PhotosScreen } from './PhotosScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Photos: { tankId: string };
    MediaViewer: { mediaId: string };
    ColourCorrection: { mediaId: string };
  }
}

function Uploads() {
  const store = useStore();
  useEffect(() => startUploads(store), [store]);
  return null;
}

export const photosSubject: Subject = {
  screens: {
    Photos: {
      path: 'tanks/:tankId/photos',
      title: 'Photos',
      component: PhotosScreen,
    },
    MediaViewer: {
      path: 'photos/:mediaId',
      title: 'Photo',
      component: MediaViewerScreen,
    },
    ColourCorrection: {
      path: 'photos/:mediaId/colour',
      title: 'Colour correction',
      component: ColourCorrectionScreen,
    },
  },
  tankLinks: [PhotosLink],
  background: [Uploads, ReturnToPicker],
};
