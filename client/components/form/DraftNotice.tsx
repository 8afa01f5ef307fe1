import type { Draft } from '@/hooks/drafts';
import { Notice } from '../Notice';

interface DraftNoticeProps {
  draft: Pick<Draft<object>, 'restored' | 'discard'>;
  message?: string;
}

export function DraftNotice({
  draft,
  message = 'Your unsaved changes are back.',
}: DraftNoticeProps) {
  if (!draft.restored) return null;
  return (
    <Notice
      message={message}
      action={{ label: 'Discard', onPress: draft.discard }}
    />
  );
}
