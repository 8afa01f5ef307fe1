import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { describeError } from '@/lib/api/errors';
import { pickFile } from '@/lib/media/pickFile';
import {
  HAS_DEVICE_SOURCES,
  pickFromDevice,
  type DeviceSource,
} from '@/lib/media/pickFromDevice';
import { releasePicked, type PickedMedia } from '@/lib/media/prepare';
import type { RecordStore } from '@/lib/store/recordStore';
import { useStore } from '../store';

interface PickerOptions {
  videos?: boolean;
  /** The file is closed once this has settled. A failure is shown. */
  onPicked: (picked: PickedMedia, store: RecordStore) => Promise<unknown>;
}

/** Drives a `MediaPickerSheet`, which the caller renders. */
export function useMediaPicker({ videos = false, onPicked }: PickerOptions) {
  const store = useStore();
  const [open, setOpen] = useState(false);
  const [denied, setDenied] = useState<DeviceSource>();
  // Not while the system's picker is up: a browser may never report a cancel.
  const [busy, setBusy] = useState(false);

  const pick = useMutation({
    async mutationFn(source: DeviceSource | 'file') {
      const options = { videos, onChosen: () => setBusy(true) };
      const result = await (source === 'file'
        ? pickFile(options)
        : pickFromDevice(source, options));
      if (result === 'cancelled') return;
      if (result === 'denied') {
        setDenied(source as DeviceSource);
        setOpen(true);
        return;
      }
      setOpen(false);
      await onPicked(result, store).finally(() => releasePicked(result));
    },
    onError: () => setOpen(true),
    onSettled: () => setBusy(false),
  });

  function close() {
    setOpen(false);
    setDenied(undefined);
    pick.reset();
  }

  return {
    /** Offers the camera, the library and files. A browser has only files. */
    choose() {
      close();
      if (HAS_DEVICE_SOURCES) setOpen(true);
      else pick.mutate('file');
    },
    /** Goes straight to the camera, or explains and offers files. */
    capture() {
      close();
      pick.mutate('camera');
    },
    busy,
    sheet: {
      open,
      videos,
      busy,
      denied,
      problem: pick.error ? describeError(pick.error) : undefined,
      pickFrom: pick.mutate,
      close,
    },
  };
}

export type MediaPicker = ReturnType<typeof useMediaPicker>;
