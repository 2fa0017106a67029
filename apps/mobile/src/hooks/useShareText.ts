import { toast } from 'sonner-native';
import { HAS_SHARE_SHEET, shareText } from '@/device/shareText';
import { useWords } from '@/i18n/words';

export function useShareText() {
  const { t } = useWords();
  return (text: string) =>
    void shareText(text).then(
      () => HAS_SHARE_SHEET || toast.success(t('text.copied')),
      () => toast.error(t('text.notShared')),
    );
}
