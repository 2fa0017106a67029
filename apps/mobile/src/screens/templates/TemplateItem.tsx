import type { Person, Template } from '@tracker/core/formats/schemas';
import { peopleKey } from '@tracker/core/plan/people';
import { signatureOf } from '@tracker/core/plan/signature';
import { editRefusal } from '@tracker/core/plan/template';
import { resultsAt, seriesAt, workoutCountOf } from '@tracker/core/results/series';
import { Badge, Button, Icon, Text, Touchable } from '@tracker/ui';
import { View } from 'react-native';
import { seriesFigures } from '@/components/progress/ProgressRow';
import { useDigests } from '@/hooks/useDigests';

import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { useLive } from '@/stores/live';
import { askFirst } from '@/stores/question';
import { deleteTemplate } from '@/stores/templates';
import { describeRoutine } from './describeRoutine';

type TrackRecordProps = { template: Template; participants: Person[] };

type TemplateItemProps = TrackRecordProps & {
  /** It has just been saved or made. */
  isNew: boolean;
  onStart: () => void;
  onEdit: () => void;
  onDuplicate: () => void;
};

/** The way to its results. The last and the best are those of whoever is about to train. */
function TrackRecord({ template: { routine }, participants }: TrackRecordProps) {
  const words = useWords();
  const { t } = words;
  const navigation = useAppNavigation();
  const history = useDigests();
  const work = signatureOf(routine);
  const count = workoutCountOf(resultsAt(work, history));
  const figures = seriesFigures(words, seriesAt(work, peopleKey(participants), history));
  if (count === 0)
    return (
      <Text variant="caption" tone="ink-faint" className="flex-1 pl-2">
        {t('templates.neverDone')}
      </Text>
    );
  return (
    <Touchable
      role="button"
      accessibilityHint={t('trend.open')}
      testID="template-results"
      className="min-h-11 flex-1 justify-center rounded-tile px-2 active:bg-recessed"
      onPress={() =>
        navigation.navigate('Progress', { work, people: participants, title: routine.name })
      }
    >
      <View className="flex-row items-center gap-0.5">
        <Text variant="label" tone="flame-text" className="shrink">
          {t('templates.done', { count })}
        </Text>
        <Icon name="forward" colour="flame-text" size={14} />
      </View>
      {figures !== '' && (
        <Text variant="caption" tone="ink-soft" tabular>
          {figures}
        </Text>
      )}
    </Touchable>
  );
}

const TOOL = { size: 'icon', look: 'plain' } as const;

export function TemplateItem({
  template,
  participants,
  isNew,
  onStart,
  onEdit,
  onDuplicate,
}: TemplateItemProps) {
  const words = useWords();
  const { t } = words;

  const { id, routine, frozen } = template;
  const refusal = useLive(({ live }) => editRefusal(template, live?.session));
  const { size, content } = describeRoutine(words, routine);

  const remove = () =>
    askFirst({
      title: t('templates.deleteTitle'),
      body: t('templates.deleteBody', { name: routine.name }),
      confirmLabel: t('common.delete'),
      onConfirm: () => deleteTemplate(id),
    });

  return (
    <View
      className={`rounded-card border-2 bg-card ${isNew ? 'border-flame' : 'border-card'}`}
      testID="template-row"
    >
      <Touchable
        role="button"
        onPress={onStart}
        accessibilityHint={t('templates.tapToStart')}
        testID="template-start"
        className="flex-row items-center gap-3 rounded-card px-3.5 py-2.5 active:bg-recessed"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {routine.name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Badge isAccent>{t(`workout.${routine.mode}`)}</Badge>
            {frozen && (
              <View accessible role="img" aria-label={t('templates.frozen')} testID="template-lock">
                <Icon name="lock" colour="ink-soft" size={14} />
              </View>
            )}
            <Text variant="caption" tone="ink-faint" numberOfLines={1} className="flex-1">
              {size}
            </Text>
          </View>
          <Text
            variant="caption"
            tone="ink-soft"
            numberOfLines={refusal === 'live' ? undefined : 1}
          >
            {refusal === 'live' ? t('templates.live') : content.replaceAll('\n', ' · ')}
          </Text>
        </View>
        <View className="size-11 items-center justify-center rounded-full bg-flame-fill">
          <Icon name="play" colour="card" />
        </View>
      </Touchable>
      <View className="mx-1.5 flex-row items-center border-t border-line py-0.5">
        <TrackRecord template={template} participants={participants} />
        {!refusal && (
          <Button
            {...TOOL}
            icon="edit"
            label={t('templates.edit')}
            testID="template-edit"
            onPress={onEdit}
          />
        )}
        <Button
          {...TOOL}
          icon="copy"
          label={t('builder.duplicate')}
          testID="template-duplicate"
          onPress={onDuplicate}
        />
        <Button
          {...TOOL}
          icon="trash"
          label={t('common.delete')}
          testID="template-delete"
          onPress={remove}
        />
      </View>
    </View>
  );
}
