import type { DialogContent } from '@tracker/ui';
import { create } from 'zustand';

type Question = Omit<DialogContent, 'cancelLabel'> & {
  cancelLabel?: string;
  onConfirm: () => void;
  onOther?: () => void;
};

export const useQuestion = create<{ question?: Question }>(() => ({}));

export const askFirst = (question: Question) => useQuestion.setState({ question });

export const withdrawQuestion = () => useQuestion.setState({ question: undefined });
