import type { Result } from '@tracker/core/results/result';
import { Button } from '@tracker/ui';
import { toast } from 'sonner-native';
import { useWords } from '@/i18n/words';
import { shareResultCsv } from '@/services/csv';

export function ExportCsv({ result }: { result: Result }) {
  const words = useWords();
  const { t } = words;
  const share = () =>
    void shareResultCsv(result, words).catch(() => toast.error(t('backup.notHandedOver')));
  return (
    <Button
      look="light"
      className="grow"
      icon="spreadsheet"
      label={t('backup.exportCsv')}
      testID="summary-csv"
      onPress={share}
    />
  );
}
