import { useEffect, useState } from 'react';
import { Spinner } from '@/components/Loaded';
import type { RecordStore } from '@/lib/store/recordStore';

/** A browser fetches the signed-in app only once it is needed. */
export const loadSignedInApp = () => import('./SignedInApp');

type Loading = Partial<Awaited<ReturnType<typeof loadSignedInApp>>> & {
  error?: unknown;
};

/** Not `lazy`, as React keeps a Suspense fallback on screen for 300 ms. */
export function SignedInGate({ store }: { store: RecordStore }) {
  const [{ SignedInApp, error }, setLoading] = useState<Loading>({});
  useEffect(() => {
    loadSignedInApp().then(setLoading, (error) => setLoading({ error }));
  }, []);
  if (error) throw error;
  return SignedInApp ? <SignedInApp store={store} /> : <Spinner />;
}
