import { useEffect } from 'react';
import { useStore } from '@/hooks/store';
import { startUploads } from '@/lib/media/uploadRunner';

export function Uploads() {
  const store = useStore();
  useEffect(() => startUploads(store), [store]);
  return null;
}
