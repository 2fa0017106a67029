import { Button, Card, Meter, Note, Text, ValueRow } from '@tracker/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '@/device/screenReader';
import { useWords } from '@/i18n/words';
import { useLongWork } from '@/services/longWork';
import { useHistory } from '@/stores/history';
import { usePreferences } from '@/stores/preferences';
import { chooseBackup, exportHistory, save, useOutcome, watchOutcome } from './backupActions';
import { momentOf } from './backupTexts';

function Progress() {
  const { t } = useWords();
  const { task, percent } = useLongWork();
  if (!task) return null;
  const label = t(`backup.tasks.${task}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
      testID="backup-progress"
    >
      <ValueRow label={label} value={`${percent} %`} />
      <View className="rounded-full bg-recessed">
        <Meter share={percent / 100} isAccent />
      </View>
    </View>
  );
}

function OutcomeNote() {
  const words = useWords();
  const { outcome } = useOutcome();
  const text = outcome?.linesIn(words).join('\n');
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
  useEffect(() => watchOutcome(), []);
  // A live region speaks only of what arrives after it.
  return (
    <View aria-live="polite">
      {outcome && text !== undefined && (
        <Note
          icon={outcome.isProblem ? 'alert' : 'check'}
          look={outcome.isProblem ? 'accent' : 'quiet'}
          className="mt-3"
          testID="backup-outcome"
        >
          {text}
        </Note>
      )}
    </View>
  );
}

export function BackupSettings() {
  const words = useWords();
  const { t } = words;
  const { lastBackupAt } = usePreferences();
  const isBusy = useLongWork(({ task }) => task !== undefined);
  const hasWorkouts = useHistory(({ digests }) => digests.length > 0);
  return (
    <Card title={t('backup.title')}>
      <Text tone="ink-soft">{t('backup.onlyHere')}</Text>
      <View>
        <Text variant="label" testID="backup-last">
          {lastBackupAt
            ? t('backup.last', { moment: momentOf(words, lastBackupAt) })
            : t('backup.never')}
        </Text>
        <OutcomeNote />
      </View>
      <Progress />
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="dark"
          className="w-full"
          icon="save"
          label={t('backup.save')}
          testID="backup-save"
          disabled={isBusy}
          onPress={() => save(words)}
        />
        <Button
          look="soft"
          className="grow"
          icon="restore"
          label={t('backup.restore')}
          testID="backup-restore"
          disabled={isBusy}
          onPress={() => chooseBackup(words)}
        />
        <Button
          look="soft"
          className="grow"
          icon="spreadsheet"
          label={t('backup.exportCsv')}
          testID="csv-export"
          disabled={isBusy || !hasWorkouts}
          onPress={() => exportHistory(words)}
        />
      </View>
      <Text variant="caption" tone="ink-faint">
        {t('backup.contents')}
      </Text>
    </Card>
  );
}
