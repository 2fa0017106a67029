import type { HeartFigures, HeartReport, Workout } from '@tracker/core';
import { Card, Divider, Figure, Note, Text, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { DASH, useWords } from '@/i18n/words';
import { HeartCurve } from '../charts/HeartCurve';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useHeart } from '@/hooks/useHeart';

const pair = (figures: HeartFigures | undefined) =>
  figures ? `${figures.avgBpm} / ${figures.maxBpm}` : DASH;

function HeartDetails({ workout, report }: { workout: Workout; report: HeartReport }) {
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
      <HeartCurve workout={workout} report={report} />
      {hottest && (
        <Note icon="heart" look="accent" testID="heart-hottest">
          {t('heart.hottest', { name: stepLabel(hottest.split.step, workout.routine) })}
        </Note>
      )}
      <Text variant="overline" tone="ink-faint" className="text-right">
        {t('heart.columns')}
      </Text>
      <Divider />
      {shown.map(row => (
        <ValueRow
          key={row.split.step.index}
          label={stepLabel(row.split.step, workout.routine)}
          value={pair(row.figures)}
          isAccent={row === hottest}
          testID="heart-phase"
        />
      ))}
      {more}
      {transitions && (
        <ValueRow
          label={t(workout.routine.isEmom ? 'workout.rest' : 'heart.transitions')}
          value={pair(transitions)}
          testID="heart-transitions"
        />
      )}
      {pauses && <ValueRow label={t('heart.pauses')} value={pair(pauses)} />}
    </>
  );
}

export function HeartPanel({ workout }: { workout: Workout }) {
  const { t } = useWords();
  const heart = useHeart(workout);
  if (!heart) return null;
  return (
    <Card
      title={t('heart.title')}
      caption={workout.participants.length > 1 ? t('heart.owner') : undefined}
      testID="heart-panel"
    >
      {heart.report ? (
        <HeartDetails workout={workout} report={heart.report} />
      ) : (
        <Text tone="ink-soft">{t(heart.hasFailed ? 'heart.failed' : 'heart.noData')}</Text>
      )}
    </Card>
  );
}
