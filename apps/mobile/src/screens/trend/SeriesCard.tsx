import type { Routine } from '@tracker/core/formats/schemas';
import { plannedTotal, splitPlanOf } from '@tracker/core/plan/goal';
import { isRace } from '@tracker/core/plan/race';
import { bestOfRaces } from '@tracker/core/results/raceReview';
import { changeOf } from '@tracker/core/results/score';
import type { Series } from '@tracker/core/results/series';
import { formatDifference, formatMs, formatSeconds, wholeSeconds } from '@tracker/core/seconds';
import { Card, Text, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { TrendChart } from '@/components/charts/TrendChart';
import { lineOfSeries } from '@/components/charts/trendLine';
import { ChangeText } from '@/components/workout/Difference';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { goalIn, usePreferences } from '@/stores/preferences';
import { Headlines } from './Headlines';

type Props = { series: Series; routine: Routine; whose: string | undefined };

function RaceRows({ series: { sound }, goalSeconds }: { series: Series; goalSeconds?: number }) {
  const { t } = useWords();
  const { bestSplitsMs, bestTransitionsMs } = bestOfRaces(sound);
  const hasSplits = sound.length > 1 && bestSplitsMs > 0;
  return (
    <>
      {goalSeconds !== undefined && (
        <>
          <ValueRow
            isAccent
            label={t('goal.atScaling')}
            value={formatSeconds(goalSeconds)}
            testID="progress-goal"
          />
          <ValueRow
            label={t('goal.latestAgainst')}
            value={formatDifference(wholeSeconds(sound.at(-1)?.ms ?? 0) - goalSeconds)}
            testID="progress-gap"
          />
        </>
      )}
      {hasSplits && (
        <ValueRow
          label={t('goal.bestSplits')}
          value={formatMs(bestSplitsMs)}
          testID="progress-splits"
        />
      )}
      {hasSplits && bestTransitionsMs > 0 && (
        <ValueRow
          label={t('goal.bestTransitions')}
          value={formatMs(bestSplitsMs + bestTransitionsMs)}
          testID="progress-ideal"
        />
      )}
    </>
  );
}

function Figures({ series, routine }: Omit<Props, 'whose'>) {
  const { t, day, outcome } = useWords();
  const { sound, best } = series;
  const [first, latest] = [sound[0], sound.at(-1)];
  const goal = usePreferences(preferences => latest && goalIn(preferences, latest.people));
  const plan = splitPlanOf(routine, goal);
  const goalSeconds = plan && plannedTotal(plan);
  const line = lineOfSeries(series);
  if (!first || !latest) return <Text tone="ink-soft">{t('trend.noneFinished')}</Text>;
  return (
    <>
      {line.points.length < 2 ? (
        <Headlines latest={outcome(latest)} testID="progress" />
      ) : (
        <>
          <Headlines
            first={outcome(first)}
            latest={outcome(latest)}
            best={best && outcome(best)}
            testID="progress"
          />
          <TrendChart line={line} from={day(first)} to={day(latest)} goalSeconds={goalSeconds} />
          <View className="flex-row items-baseline gap-3">
            <Text variant="label" tone="ink-soft" className="flex-1">
              {t('trend.sinceFirst')}
            </Text>
            <ChangeText change={changeOf(latest, first)} testID="progress-change" />
          </View>
        </>
      )}
      {isRace(routine) && <RaceRows series={series} goalSeconds={goalSeconds} />}
    </>
  );
}

/** The answer to "Am I getting better?" */
export function SeriesCard({ series, routine, whose }: Props) {
  const { t, scaling } = useWords();
  return (
    <Card
      title={t('trend.count', { count: series.attempts.length })}
      caption={dotted(whose, isRace(routine) && scaling(routine)) || undefined}
    >
      <Figures series={series} routine={routine} />
    </Card>
  );
}
