import { Dialog, type DialogContent } from '@tracker/ui';
import { create } from 'zustand';
import { useWords } from '@/i18n/words';

type Question = Omit<DialogContent, 'cancelLabel'> & {
  cancelLabel?: string;
  onConfirm: () => void;
};

const useQuestion = create<{ question?: Question }>(() => ({}));

export const askFirst = (question: Question) => useQuestion.setState({ question });

export const withdrawQuestion = () => useQuestion.setState({ question: undefined });

export function ConfirmHost() {
  const { t } = useWords();
  const { question } = useQuestion();
  if (!question) return null;
  const { onConfirm, cancelLabel = t('common.cancel'), ...content } = question;
  const answer = (isConfirmed: boolean) => {
    withdrawQuestion();
    if (isConfirmed) onConfirm();
  };
  return <Dialog {...content} cancelLabel={cancelLabel} onAnswer={answer} />;
}
