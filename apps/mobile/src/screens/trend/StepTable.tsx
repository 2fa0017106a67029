import { minBy } from '@tracker/core/collections';
import { hasTrend } from '@tracker/core/plan/demands';
import { isAsBefore, stepsOf, type Step } from '@tracker/core/plan/steps';
import { addressOf, type Digest } from '@tracker/core/results/digest';
import { stepTrend } from '@tracker/core/results/trend';
import { Card, Text, Touchable } from '@tracker/ui';
import { View } from 'react-native';
import { useDigests } from '@/hooks/useDigests';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { openWorkout } from '@/stores/history';

const COLUMNS = ['first', 'latest', 'best'] as const;
/** A race fits. */
const PAGE_ROWS = 16;
const CELL_CLASS = 'min-w-10 text-right';

type Props = { attempts: readonly Digest[] };

function StepRow({ step, attempts, sample }: Props & { step: Step; sample: Digest }) {
  const words = useWords();
  const navigation = useAppNavigation();
  const { sound, best } = stepTrend(step, attempts, useDigests());
  const [first, latest] = [sound[0], sound.at(-1)];
  if (!first || !latest || !best) return null;
  const efforts = { first, latest, best };
  const demand = isAsBefore(step) ? '' : words.stepDemand(step);
  return (
    <Touchable
      role="button"
      accessibilityHint={words.t('trend.open')}
      testID="step-row"
      className="min-h-11 flex-row items-center gap-1 border-t border-line py-1 active:opacity-60"
      onPress={() => navigation.push('Trend', { ...addressOf(sample), stepId: step.id })}
    >
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {words.stepLabel(step)}
        </Text>
        {demand !== '' && (
          <Text variant="caption" tone="ink-faint" numberOfLines={1}>
            {demand}
          </Text>
        )}
      </View>
      {COLUMNS.map(column => (
        <Text
          key={column}
          variant={column === 'latest' ? 'label' : 'caption'}
          tone={
            column !== 'latest' ? 'ink-soft' : latest === best && sound.length > 1 ? 'gain' : 'ink'
          }
          tabular
          maxFontSizeMultiplier={1.2}
          className={CELL_CLASS}
          testID={`step-${column}`}
        >
          {words.effort(step, efforts[column])}
        </Text>
      ))}
    </Touchable>
  );
}

/** Each step's first, latest and best. With a single step, or a single attempt, there is nothing to add. */
export function StepTable({ attempts }: Props) {
  const { t } = useWords();
  const reachOf = ({ splitsMs, amounts = [] }: Digest) => Math.max(splitsMs.length, amounts.length);
  const timed = attempts.filter(reachOf);
  // The one that got furthest has all the steps.
  const sample = minBy(timed, digest => -reachOf(digest));
  const routine = timed.length > 1 && openWorkout(sample)?.routine;
  const steps = routine ? stepsOf(routine).filter(step => hasTrend(step) && !step.skipped) : [];
  const { shown, more } = useGrowingList(steps, PAGE_ROWS);
  if (!sample || steps.length < 2) return null;
  return (
    <Card>
      <View>
        <View className="flex-row items-baseline gap-1 pb-2">
          <Text variant="heading" role="heading" className="flex-1">
            {t('summary.phases')}
          </Text>
          {COLUMNS.map(column => (
            <Text key={column} variant="small" tone="ink-faint" className={CELL_CLASS}>
              {t(`trend.${column}Column`)}
            </Text>
          ))}
        </View>
        {shown.map(step => (
          <StepRow key={step.id} step={step} attempts={timed} sample={sample} />
        ))}
      </View>
      {more}
    </Card>
  );
}
