import { create } from 'zustand';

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

export const useToast = create<{ current?: ToastMessage }>(() => ({}));

function show(tone: ToastMessage['tone'], text: string, action?: ToastAction) {
  const seconds = action || tone === 'bad' ? 8 : 3;
  useToast.setState({
    current: { tone, text, action, until: Date.now() + seconds * 1000 },
  });
}

export const toast = {
  success: (text: string, action?: ToastAction) => show('good', text, action),
  error: (text: string) => show('bad', text),
  dismiss: () => useToast.setState({ current: undefined }),
};
