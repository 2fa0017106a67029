import type { Side } from '@tracker/core/text/figures';
import { CHOICES, type Answer, type Question } from '@tracker/core/text/questions';
import { Choice, Icon, Text } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useWords } from '@/i18n/words';
import { setPreferences } from '@/stores/preferences';

const ASKS = {
  inside: 'askInside',
  after: 'askInside',
  emom: 'askEmom',
  tabata: 'askTabata',
  max: 'askMax',
} as const;

const PAGE_QUESTIONS = 8;

type AskedProps = { quote: string; ask: string; isOpen: boolean; children: ReactNode };

/** It keeps its size and place once it is answered, so that nothing moves under the thumb. */
function Asked({ quote, ask, isOpen, children }: AskedProps) {
  return (
    <View
      testID={isOpen ? 'text-question' : 'text-answered'}
      className={`gap-2 rounded-card p-3 ${isOpen ? 'bg-flame-tint' : 'bg-card'}`}
    >
      <View className="flex-row gap-2 px-1">
        <Icon name={isOpen ? 'alert' : 'check'} colour={isOpen ? 'flame-text' : 'ink-faint'} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={3}>
            {quote}
          </Text>
          <Text variant="caption" tone={isOpen ? 'flame-text' : 'ink-faint'}>
            {ask}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

export function PairQuestion({ pair, side }: { pair: string; side: Side | undefined }) {
  const { t } = useWords();
  return (
    <Asked quote={pair} ask={t('text.pair')} isOpen={!side}>
      <Choice
        layout="track"
        label={t('text.pair')}
        options={(['first', 'second'] as const).map(value => ({
          value,
          label: t(`text.${value}`),
          testID: `text-${value}`,
        }))}
        value={side}
        onChange={pairSide => setPreferences({ pairSide })}
      />
    </Asked>
  );
}

type QuestionsProps = {
  questions: readonly Question[];
  onAnswer: (key: string, answer: Answer) => void;
};

export function Questions({ questions, onAnswer }: QuestionsProps) {
  const { t, problem } = useWords();
  const { shown, more } = useGrowingList(questions, PAGE_QUESTIONS);
  function askOf({ kind, reason = 'unclear' }: Question) {
    if (kind !== 'line') return t(`text.${ASKS[kind]}`);
    return typeof reason === 'string' ? t(`text.${reason}`) : (problem(reason) ?? '');
  }
  return (
    <>
      {shown.map(question => (
        <Asked
          key={`${question.line} ${question.key}`}
          quote={question.text}
          ask={askOf(question)}
          isOpen={!question.answer}
        >
          <Choice<Answer>
            layout="track"
            label={question.text}
            options={CHOICES[question.kind].map(value => ({
              value,
              label: t(`text.${value}`),
              testID: `text-as-${value}`,
            }))}
            value={question.answer}
            onChange={answer => onAnswer(question.key, answer)}
          />
        </Asked>
      ))}
      {more}
    </>
  );
}
