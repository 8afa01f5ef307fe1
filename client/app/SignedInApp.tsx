import { KeepAccountGate } from '@/components/account/KeepAccount';
import { StoreProvider } from '@/components/StoreProvider';
import type { RecordStore } from '@/lib/store/recordStore';
import { Navigator } from './navigation/Navigator';

export function SignedInApp({ store }: { store: RecordStore }) {
  return (
    <StoreProvider store={store}>
      <KeepAccountGate>
        <Navigator />
      </KeepAccountGate>
    </StoreProvider>
  );
}
