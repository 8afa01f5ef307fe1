import { useMutation, useQuery } from '@tanstack/react-query';
import { fromByteArray, toByteArray } from 'base64-js';
import { useEffect, useRef, useState } from 'react';
import { describeError } from '@/lib/api/errors';
import type { FileBridge } from '@/lib/canvas/bridge';
import { toast } from '@/lib/feedback/toast';
import { addMedia, type MediaDetails } from '@/lib/media/adding';
import { openMedia } from '@/lib/media/cache';
import type { Variant } from '@/lib/media/holdings';
import type { FileBuilder, MediaFile } from '@/lib/media/mediaFile';
import { pickFile } from '@/lib/media/pickFile';
import {
  type DeviceSource,
  HAS_DEVICE_SOURCES,
  pickFromDevice,
} from '@/lib/media/pickFromDevice';
import { type PickedMedia, releasePicked } from '@/lib/media/prepare';
import { buildFile } from '@/lib/media/scratchFiles';
import type { RecordStore } from '@/lib/store/recordStore';
import { useStore, useStoreQuery } from './store';

interface Dated {
  id: string;
  createdAt?: string;
}

const timeOf = ({ createdAt }: Dated) =>
  createdAt ? Date.parse(createdAt) : 0;

export const newestFirst = (a: Dated, b: Dated) =>
  timeOf(b) - timeOf(a) || a.id.localeCompare(b.id);

/** A tank's photos and videos, or one animal's. */
export const useAlbum = (tankId: string, livestockId?: string) =>
  useStoreQuery(['media'], ['album', tankId, livestockId], async (store) =>
    (await store.list('media', { tankId }))
      .filter((media) =>
        livestockId ? media.livestockId === livestockId : !media.expenseId,
      )
      .sort(newestFirst),
  );

/** The device that took it may still be uploading. */
const LOOK_AGAIN_MS = 15_000;

const KEPT_OPEN_MS = { thumbnail: 60_000, original: 5_000 };

/** Null for a video that has no thumbnail. The file closes when unused. */
export function useMediaFile(mediaId: string, variant: Variant) {
  const store = useStore();
  return useQuery({
    queryKey: ['media', mediaId, variant],
    async queryFn({ client, signal }) {
      const file = await openMedia(store, mediaId, variant, signal);
      if (!file) return null;
      if (signal.aborted) {
        file.release();
        return null;
      }
      const stop = client.getQueryCache().subscribe(({ type, query }) => {
        if (type !== 'removed' || query.state.data !== file) return;
        file.release();
        stop();
      });
      return file;
    },
    staleTime: 'static',
    gcTime: KEPT_OPEN_MS[variant],
    refetchInterval: ({ state }) => !!state.error && LOOK_AGAIN_MS,
  });
}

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

/** Saves each photo or video as soon as it is picked. */
export const useAlbumPicker = (details: MediaDetails) =>
  useMediaPicker({
    videos: true,
    async onPicked(picked, store) {
      await addMedia(store, picked, details);
      toast.success(picked.kind === 'video' ? 'Video added' : 'Photo added');
    },
  });

interface Outcomes {
  /** Takes the result over, and must release it. */
  onResult: (file: MediaFile) => void;
  onFailed: (message: string) => void;
}

/** The app's end of the bridge to a DOM component. */
export function useFileBridge(
  source: MediaFile,
  { onResult, onFailed }: Outcomes,
): FileBridge {
  const result = useRef<FileBuilder>(undefined);
  useEffect(() => () => result.current?.discard(), []);

  return {
    size: source.size,
    readPiece: async (start, end) =>
      fromByteArray(await source.read(start, end)),
    async writePiece(index, base64) {
      if (index === 0) {
        result.current?.discard();
        result.current = buildFile();
      }
      result.current?.append(toByteArray(base64));
    },
    async onWritten() {
      const file = result.current?.finish();
      result.current = undefined;
      if (file) onResult(file);
    },
    onFailed: async (message) => onFailed(message),
  };
}
