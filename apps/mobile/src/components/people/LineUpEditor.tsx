import { inChipOrder, lineUpOf, typedRow, withPersonToggled } from '@tracker/core/draft/lineUp';
import { LIMITS } from '@tracker/core/limits';
import { hasPerson, peopleKey } from '@tracker/core/plan/people';
import { Button, Chip, Disclosure, Divider, Field, FieldError, Note, Toggle } from '@tracker/ui';
import { View } from 'react-native';
import { FieldRow } from '@/components/form/FieldRow';
import { newId } from '@/device/ids';
import { useEverybody } from '@/hooks/useRoster';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';
import type { LineUpState } from './useLineUp';

type Props = { state: LineUpState };

function LastGroup({ state }: Props) {
  const { t } = useWords();
  const everybody = useEverybody();
  const group = usePreferences(preferences => preferences.lastGroup).flatMap(
    key => everybody.find(person => person.id === key) ?? [],
  );
  const pace = usePreferences(preferences => preferences.lastPace);
  if (group.length < 2 || peopleKey(group) === peopleKey(state.participants)) return null;

  const bringBack = () => state.change(lineUpOf({ people: group, pace }, state.roster));

  return (
    <Button
      size="small"
      look="soft"
      className="mx-4 mb-3 self-start"
      icon="again"
      label={t('people.lastGroup', { count: group.length })}
      testID="last-group"
      onPress={bringBack}
    />
  );
}

function PersonChips({ state }: Props) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const { lineUp, roster, participants, change } = state;
  const chips = inChipOrder(useEverybody(), participants);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {chips.map(person => (
        <Chip
          key={person.id}
          label={person.name}
          isOn={hasPerson(participants, person.id)}
          testID="person-chip"
          onPress={() =>
            change(withPersonToggled(lineUp, { ...person, rowId: newId() }, chips, roster))
          }
        />
      ))}
      {roster.people.length > 0 && (
        <Button
          size="icon"
          look="plain"
          icon="edit"
          label={t('people.edit')}
          testID="edit-people"
          onPress={() => navigation.navigate('People')}
        />
      )}
    </View>
  );
}

function NameFields({ state }: Props) {
  const { t, problem } = useWords();
  const {
    lineUp: { rows },
    problems,
    inputs,
    change,
  } = state;
  const typedRows = rows.filter(row => !row.isPicked);
  const isFull = rows.length >= LIMITS.participants;

  function add() {
    if (isFull) return;
    const id = newId();
    change({ rows: [...rows, { rowId: id, id, name: '' }] });
    inputs.focus(id);
  }

  return (
    <>
      {typedRows.map(({ rowId: id, name }, index) => (
        <View key={id} className="flex-row items-start gap-1">
          <Field
            ref={inputs.register(id)}
            className="flex-1"
            label={t('common.person', { number: index + 1 })}
            placeholder={t('common.person', { number: index + 1 })}
            testID="participant-name"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            wraps
            value={name}
            error={problem(problems?.[id])}
            onChangeText={typed =>
              change({
                rows: rows.map(row =>
                  row.rowId === id ? typedRow(id, typed, state.roster, newId()) : row,
                ),
              })
            }
            onSubmitEditing={() =>
              index + 1 < typedRows.length
                ? inputs.focus(typedRows[index + 1]?.id)
                : name.trim() && add()
            }
          />
          <Button
            size="icon"
            look="plain"
            icon="close"
            label={t('common.removePerson', { number: index + 1 })}
            disabled={rows.length === 1}
            onPress={() => change({ rows: rows.filter(row => row.rowId !== id) })}
          />
        </View>
      ))}
      <FieldError>{problem(problems?.participants)}</FieldError>
      {isFull ? (
        <Note icon="people">{t('common.mostPeople', { max: LIMITS.participants })}</Note>
      ) : (
        <Button
          size="small"
          look="soft"
          icon="add"
          repeats
          label={t('common.addPerson')}
          testID="add-participant"
          onPress={add}
        />
      )}
    </>
  );
}

function Pace({ state: { lineUp, problems, inputs, change } }: Props) {
  const { t, problem } = useWords();
  return (
    <>
      <Divider />
      <Toggle
        label={t('people.ownPace')}
        caption={t('people.ownPaceHint')}
        isOn={lineUp.isOwnPace}
        onChange={isOwnPace => change({ isOwnPace })}
        testID="own-pace"
      />
      {lineUp.isOwnPace && (
        <>
          <FieldRow
            ref={inputs.register('gap')}
            title={t('people.gap')}
            detail={t('people.gapHint')}
            unit={t('workout.seconds')}
            testID="start-gap"
            value={lineUp.gap}
            error={problem(problems?.gap)}
            onChangeText={gap => change({ gap })}
          />
          <Toggle
            label={t('people.finishOnly')}
            caption={t('people.finishOnlyHint')}
            isOn={lineUp.isFinishOnly}
            onChange={isFinishOnly => change({ isFinishOnly })}
            testID="finish-only"
          />
        </>
      )}
    </>
  );
}

type LineUpEditorProps = Props & { title?: string; startsOpen?: boolean };

export function LineUpEditor({ state, title, startsOpen }: LineUpEditorProps) {
  const { t, people } = useWords();
  const { lineUp, roster, participants, offersOwnPace, problems } = state;
  const showsPace = offersOwnPace && participants.length > 1;
  const hasChips = roster.people.length > 0 || lineUp.rows.some(row => row.isPicked);
  return (
    <Disclosure
      icon="people"
      title={title ?? t('common.whoIsTraining')}
      caption={dotted(showsPace && lineUp.isOwnPace && t('people.ownPace'), people(participants))}
      startsOpen={startsOpen}
      mustOpen={problems !== undefined}
      shortcut={<LastGroup state={state} />}
      testID="participants"
    >
      {hasChips && <PersonChips state={state} />}
      <NameFields state={state} />
      {showsPace && <Pace state={state} />}
    </Disclosure>
  );
}
