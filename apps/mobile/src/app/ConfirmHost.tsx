import { Dialog, type DialogAnswer } from '@tracker/ui';
import { useWords } from '@/i18n/words';
import { useQuestion, withdrawQuestion } from '@/stores/question';

export function ConfirmHost() {
  const { t } = useWords();
  const { question } = useQuestion();
  if (!question) return null;
  const { onConfirm, onOther, cancelLabel = t('common.cancel'), ...content } = question;
  const answer = (given: DialogAnswer) => {
    withdrawQuestion();
    if (given === 'confirm') onConfirm();
    if (given === 'other') onOther?.();
  };
  return <Dialog {...content} cancelLabel={cancelLabel} onAnswer={answer} />;
}
