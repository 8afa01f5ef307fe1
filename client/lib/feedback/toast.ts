import { create } from 'zustand';
import { describeError } from '../api/errors';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastMessage {
  tone: 'good' | 'bad';
  text: string;
  action?: ToastAction;
  until: number;
}

const UNDO = 'Undo';
const SHORT_MS = 3_000;
const LONG_MS = 8_000;

interface Toasts {
  current?: ToastMessage;
  /** Toasts with an Undo that newer ones have covered, oldest first. */
  covered: ToastMessage[];
}

export const useToast = create<Toasts>(() => ({ covered: [] }));

const isUndoable = (message?: ToastMessage) => message?.action?.label === UNDO;

function show(tone: ToastMessage['tone'], text: string, action?: ToastAction) {
  const until = Date.now() + (action || tone === 'bad' ? LONG_MS : SHORT_MS);
  useToast.setState(({ current, covered }) => ({
    current: { tone, text, action, until },
    covered: isUndoable(current) ? [...covered, current!] : covered,
  }));
}

const dismiss = () => useToast.setState({ current: undefined, covered: [] });

function uncover(until?: number) {
  const { covered } = useToast.getState();
  const next = covered.at(-1);
  if (!next || (until ?? next.until) <= Date.now()) return dismiss();
  useToast.setState({
    current: { ...next, until: until ?? next.until },
    covered: covered.slice(0, -1),
  });
}

export const toast = {
  success: (text: string, action?: ToastAction) => show('good', text, action),
  /** Undos stack up: taking the newest offers the one before it. */
  undoable: (text: string, undo: () => Promise<unknown>) =>
    show('good', text, {
      label: UNDO,
      onPress: () =>
        void undo().catch((error: unknown) =>
          show('bad', describeError(error)),
        ),
    }),
  error: (text: string) => show('bad', text),
  dismiss,
  expire: () => uncover(),
  takeAction() {
    const { current } = useToast.getState();
    uncover(isUndoable(current) ? Date.now() + LONG_MS : undefined);
    current?.action?.onPress();
  },
};
