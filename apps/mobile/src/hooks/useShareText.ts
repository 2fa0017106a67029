import { toast } from 'sonner-native';
import { shareText } from '@/device/shareText';
import { useWords } from '@/i18n/words';

export function useShareText() {
  const { t } = useWords();
  return (text: string) =>
    void shareText(text).then(
      how => how === 'copied' && toast.success(t('text.copied')),
      () => toast.error(t('text.notShared')),
    );
}
