import type { Routine } from '@tracker/core/formats/schemas';
import type { FormReading } from '@tracker/core/input/form';
import { isPlainList } from '@tracker/core/plan/routine';
import { Badge, Card, FieldError, Note, Overline, Text } from '@tracker/ui';
import { View } from 'react-native';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useWords } from '@/i18n/words';

const PAGE_LINES = 30;

type LineProps = { name: string; demand?: string; isRest?: boolean };

/** Without a demand it is a block's heading. */
function Line({ name, demand, isRest }: LineProps) {
  if (demand === undefined)
    return (
      <Text
        variant="label"
        className="-mx-2 mt-1 rounded-tile bg-shade px-2 py-1.5"
        testID="text-line"
      >
        {name}
      </Text>
    );
  return (
    <Text tone={isRest ? 'ink-faint' : 'ink'} testID="text-line">
      {name}
      <Text variant="label" tone="ink-soft">
        {demand && `  ${demand}`}
      </Text>
    </Text>
  );
}

export function Understood({ reading: { preview, problems } }: { reading: FormReading<Routine> }) {
  const { t, problem, blockLine, exerciseName, itemDemand } = useWords();
  const { name, mode, blocks, note } = preview;
  const lines = blocks.flatMap((block, index): LineProps[] => {
    const heading =
      blockLine(block) || (!isPlainList(preview) && `${t('workout.block')} ${index + 1}`);
    return [
      ...(heading ? [{ name: heading }] : []),
      ...block.items.map(item => ({
        name: exerciseName(item),
        demand: itemDemand(item),
        isRest: item.kind === 'rest',
      })),
    ];
  });
  const { shown, more } = useGrowingList(lines, PAGE_LINES);
  return (
    <>
      <Overline>{t('text.understood')}</Overline>
      <Card className="gap-1.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" className="flex-1" testID="text-name">
            {name}
          </Text>
          <Badge>{t(`workout.${mode}`)}</Badge>
        </View>
        {shown.map((line, index) => (
          <Line key={index} {...line} />
        ))}
        {more}
        {note !== undefined && (
          <Note icon="text" className="pt-1" testID="text-note">
            {note}
          </Note>
        )}
        {(['name', 'note'] as const).map(field => (
          <FieldError key={field}>
            {problems?.[field] &&
              `${t(field === 'name' ? 'builder.name' : 'text.note')}: ${problem(problems[field])}`}
          </FieldError>
        ))}
        <FieldError>{problem(problems?.rows)}</FieldError>
      </Card>
    </>
  );
}
