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
