import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { describeError } from '@/lib/api/errors';
import { toast } from '@/lib/feedback/toast';
import { addMedia, type MediaDetails } from '@/lib/media/adding';
import { notingOrigin, useRecoveredFiles } from '@/lib/media/interruptedPick';
import { type ChosenFile, pickFiles } from '@/lib/media/pickFile';
import {
  type DeviceSource,
  HAS_DEVICE_SOURCES,
  pickFromDevice,
} from '@/lib/media/pickFromDevice';
import {
  type PickedMedia,
  prepareMedia,
  releasePicked,
} from '@/lib/media/prepare';
import { adoptAsset } from '@/lib/media/scratchFiles';
import type { RecordStore } from '@/lib/store/recordStore';
import { useStore } from './store';

interface PickerOptions {
  videos?: boolean;
  multiple?: boolean;
  /** For each file in turn, which is closed once this has settled. A failure is shown. */
  onPicked: (
    picked: PickedMedia,
    store: RecordStore,
    takenBefore: number,
  ) => Promise<unknown>;
}

/** Drives a `MediaPickerSheet`, which the caller renders. A screen has at most one. */
export function useMediaPicker({
  videos = false,
  multiple = false,
  onPicked,
}: PickerOptions) {
  const store = useStore();
  const { name, params } = useRoute();
  const [open, setOpen] = useState(false);
  const [denied, setDenied] = useState(false);
  // Not while the system's picker is up: a browser may never report a cancel.
  const [busy, setBusy] = useState(false);

  /** A file that is refused doesn't stop the others. */
  async function take(files: ChosenFile[]) {
    setBusy(true);
    const problems: string[] = [];
    for (const [index, file] of files.entries()) {
      try {
        const picked = await prepareMedia(file.name, await adoptAsset(file), {
          videos,
        });
        setOpen(false);
        await onPicked(picked, store, index - problems.length).finally(() =>
          releasePicked(picked),
        );
      } catch (error) {
        problems.push(describeError(error));
      }
    }
    if (problems.length > 0) throw new Error(problems.join('\n'));
  }

  const pick = useMutation({
    async mutationFn(source: DeviceSource | 'file' | ChosenFile[]) {
      const options = { videos, multiple };
      if (Array.isArray(source)) return take(source);
      if (source === 'file') return take(await pickFiles(options));
      const files = await notingOrigin(store, { name, params }, () =>
        pickFromDevice(source, options),
      );
      if (files !== 'denied') return take(files);
      setDenied(true);
      setOpen(true);
    },
    onError: () => setOpen(true),
    onSettled: () => setBusy(false),
  });
  const { mutate: pickFrom } = pick;

  const recovered = useRecoveredFiles((files) => files[name]);
  useEffect(() => {
    if (!recovered) return;
    useRecoveredFiles.setState({}, true);
    pickFrom(recovered);
  }, [recovered, pickFrom]);

  function close() {
    setOpen(false);
    setDenied(false);
    pick.reset();
  }

  return {
    /** Offers the camera, the library and files. A browser has only files. */
    choose() {
      close();
      if (HAS_DEVICE_SOURCES) setOpen(true);
      else pickFrom('file');
    },
    /** Goes straight to the camera, or explains and offers files. */
    capture() {
      close();
      pickFrom('camera');
    },
    busy,
    sheet: {
      open,
      videos,
      busy,
      denied,
      problem: pick.error ? describeError(pick.error) : undefined,
      pickFrom,
      close,
    },
  };
}

export type MediaPicker = ReturnType<typeof useMediaPicker>;

/** Saves each photo or video as soon as it is picked. */
export const useAlbumPicker = (details: MediaDetails) =>
  useMediaPicker({
    videos: true,
    multiple: true,
    async onPicked(picked, store, takenBefore) {
      await addMedia(store, picked, details);
      const one = picked.kind === 'video' ? 'Video' : 'Photo';
      toast.success(
        `${takenBefore > 0 ? `${takenBefore + 1} files` : one} added`,
      );
    },
  });
