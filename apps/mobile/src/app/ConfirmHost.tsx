import { Dialog } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { useQuestion, withdrawQuestion } from '@/stores/question';

export function ConfirmHost() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;
  const { onConfirm, cancelLabel = t('common.cancel'), ...content } = question;
  const answer = (isConfirmed: boolean) => {
    withdrawQuestion();
    if (isConfirmed) onConfirm();
  };
  return <Dialog {...content} cancelLabel={cancelLabel} onAnswer={answer} />;
}
