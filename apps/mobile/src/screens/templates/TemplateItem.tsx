import type { Person, Template } from '@tracker/core/formats/schemas';
import { editRefusal } from '@tracker/core/plan/template';
import { bestFor, standingOf } from '@tracker/core/results/bests';
import { attemptsOn } from '@tracker/core/results/digest';
import { Badge, Button, Icon, IconTile, Note, PressableCard, Text } from '@tracker/ui';
import { View } from 'react-native';
import { useDigests } from '@/hooks/useDigests';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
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

/** The best and the last are those of whoever is about to train. */
function TrackRecord({ template, participants }: TrackRecordProps) {
  const { t, earlyEnd, outcome } = useWords();
  const digests = useDigests();
  const attempts = digests.filter(digest => digest.templateId === template.id);
  const [last] = attemptsOn(template.id, participants, attempts);
  const best = bestFor(template.routine, participants, digests);
  if (attempts.length === 0 && !best) return <Badge>{t('templates.neverDone')}</Badge>;
  return (
    <>
      {attempts.length > 0 && <Badge>{t('templates.done', { count: attempts.length })}</Badge>}
      {best && <Badge>{t('templates.best', { time: outcome(best) })}</Badge>}
      {last && (
        <Badge>
          {dotted(
            t('templates.last', { time: outcome(last) }),
            earlyEnd(last),
            standingOf(last, digests).isDoubtful && t('workout.doubtful'),
          )}
        </Badge>
      )}
    </>
  );
}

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
      <PressableCard
        onPress={onStart}
        accessibilityHint={t('templates.tapToStart')}
        testID="template-start"
      >
        <View className="flex-row items-center gap-3">
          <View>
            <IconTile name={routine.mode} />
            {frozen && (
              <View
                role="img"
                aria-label={t('templates.locked')}
                testID="template-lock"
                className="absolute -right-1.5 -bottom-1.5 rounded-full bg-charcoal p-1"
              >
                <Icon name="lock" colour="chalk" size={14} />
              </View>
            )}
          </View>
          <View className="flex-1">
            <Text variant="heading">{routine.name}</Text>
            <Text variant="caption" tone="ink-faint">
              {size}
            </Text>
          </View>

          <View className="size-11 items-center justify-center rounded-full bg-flame-fill">
            <Icon name="play" colour="card" />
          </View>
        </View>
        <Text variant="caption" tone="ink-soft" numberOfLines={3}>
          {content}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Badge isAccent>{t(`workout.${routine.mode}`)}</Badge>
          <TrackRecord template={template} participants={participants} />
        </View>
        <Note icon={frozen ? 'lock' : 'edit'}>{t(`templates.${refusal ?? 'willLock'}`)}</Note>
      </PressableCard>
      <View className="flex-row flex-wrap gap-2 px-4 pb-4">
        {!refusal && (
          <Button
            size="small"
            look="soft"
            className="grow"
            label={t('templates.edit')}
            testID="template-edit"
            onPress={onEdit}
          />
        )}
        <Button
          size="small"
          look="soft"
          className="grow"
          label={t('builder.duplicate')}
          testID="template-duplicate"
          onPress={onDuplicate}
        />
        <Button
          size="small"
          look="soft"
          className="grow"
          label={t('common.delete')}
          testID="template-delete"
          onPress={remove}
        />
      </View>
    </View>
  );
}
