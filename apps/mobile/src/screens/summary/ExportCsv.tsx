import type { Workout } from '@tracker/core';
import { Button } from '@tracker/ui';
import { toast } from 'sonner-native';
import { useWords } from '@/i18n/words';
import { shareWorkoutCsv } from '@/services/csv';

export function ExportCsv({ workout }: { workout: Workout }) {
  const words = useWords();
  const { t } = words;
  const share = () =>
    void shareWorkoutCsv(workout, words).catch(() => toast.error(t('backup.notHandedOver')));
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
