import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{
  open?: Question & { answer: (yes: boolean) => void };
}>(() => ({}));

export function confirm(question: Question) {
  useQuestion.getState().open?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ open: undefined });
      resolve(yes);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export const confirmLeaving = () =>
  confirm({
    title: 'Leave without saving?',
    message: 'What you have entered here will be lost.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    destructive: true,
  });
