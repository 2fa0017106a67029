import type { HeartFigures, HeartReport } from '@tracker/core/results/heart';
import type { Result } from '@tracker/core/results/result';
import { Card, Divider, Figure, Note, Text, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useHeart } from '@/hooks/useHeart';
import { DASH, useWords } from '@/i18n/words';
import { HeartCurve } from '../charts/HeartCurve';

const pair = (figures: HeartFigures | undefined) =>
  figures ? `${figures.avgBpm} / ${figures.maxBpm}` : DASH;

function HeartDetails({ result, report }: { result: Result; report: HeartReport }) {
  const { t, stepLabel } = useWords();
  const { overall, hottest, pauses, transitions } = report;
  const { shown, more } = useGrowingList(report.splits);
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Figure label={t('heart.average')} value={t('heart.bpm', { bpm: overall.avgBpm })} />
        <Figure
          label={t('heart.maximum')}
          value={t('heart.bpm', { bpm: overall.maxBpm })}
          testID="heart-maximum"
        />
      </View>
      <HeartCurve breakdown={result.breakdown} report={report} />
      {hottest && (
        <Note icon="heart" look="accent" testID="heart-hottest">
          {t('heart.hottest', { name: stepLabel(hottest.split.step) })}
        </Note>
      )}
      <Text variant="overline" tone="ink-faint" className="text-right">
        {t('heart.columns')}
      </Text>
      <Divider />
      {shown.map(row => (
        <ValueRow
          key={row.split.step.index}
          label={stepLabel(row.split.step)}
          value={pair(row.figures)}
          isAccent={row === hottest}
          testID="heart-phase"
        />
      ))}
      {more}
      {transitions && (
        <ValueRow
          label={t('heart.transitions')}
          value={pair(transitions)}
          testID="heart-transitions"
        />
      )}
      {pauses && <ValueRow label={t('heart.pauses')} value={pair(pauses)} />}
    </>
  );
}

export function HeartPanel({ result }: { result: Result }) {
  const { t } = useWords();
  const heart = useHeart(result);
  if (!heart) return null;
  return (
    <Card
      title={t('heart.title')}
      caption={result.people.length > 1 ? t('heart.owner') : undefined}
      testID="heart-panel"
    >
      {heart.report ? (
        <HeartDetails result={result} report={heart.report} />
      ) : (
        <Text tone="ink-soft">{t(heart.hasFailed ? 'heart.failed' : 'heart.noData')}</Text>
      )}
    </Card>
  );
}
