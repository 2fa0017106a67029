import { LIMITS, readParticipants, type Participant } from '@tracker/core';
import { Button, Disclosure, Field, Note } from '@tracker/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { OWNER_NAMES } from '@/i18n/languages';
import { useWords } from '@/i18n/words';
import { useInputs } from '@/hooks/useInputs';

export function useParticipants(kept?: Participant[]) {
  const { t } = useTranslation();
  const [myId] = useState(newId);
  // Until it is edited, the default follows the language.
  const [edited, setRows] = useState(kept);
  const [showsProblems, setShowsProblems] = useState(false);
  const inputs = useInputs();
  const rows = edited ?? [{ id: myId, name: t('common.me') }];
  const { value, preview, problems } = readParticipants(rows, OWNER_NAMES);
  return {
    rows,
    /** Those in the list so far, whatever is wrong with it. */
    participants: preview,
    setRows,
    inputs,
    edited,
    problems: showsProblems ? problems : undefined,
    /** The participants; or undefined, with the reasons shown at their fields. */
    read() {
      setShowsProblems(problems !== undefined);
      if (problems) inputs.focus(Object.keys(problems)[0]);
      return value;
    },
  };
}

export type ParticipantsState = ReturnType<typeof useParticipants>;

export function ParticipantsEditor({ state }: { state: ParticipantsState }) {
  const { t, problem } = useWords();
  const { rows, setRows, problems, inputs } = state;
  const isFull = rows.length >= LIMITS.participants;

  function add() {
    if (isFull) return;
    const id = newId();
    setRows([...rows, { id, name: '' }]);
    inputs.focus(id);
  }

  return (
    <Disclosure
      icon="people"
      title={t('common.whoIsTraining')}
      caption={rows
        .map(row => row.name.trim())
        .filter(Boolean)
        .join(', ')}
      mustOpen={problems !== undefined}
      testID="participants"
    >
      {rows.map(({ id, name }, index) => (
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
            blurOnSubmit={false}
            value={name}
            error={problem(problems?.[id])}
            onChangeText={typed =>
              setRows(rows.map(row => (row.id === id ? { id, name: typed } : row)))
            }
            onSubmitEditing={() =>
              index + 1 < rows.length ? inputs.focus(rows[index + 1]?.id) : name.trim() && add()
            }
          />
          <Button
            size="icon"
            look="plain"
            icon="close"
            label={t('common.removePerson', { number: index + 1 })}
            disabled={rows.length === 1}
            onPress={() => setRows(rows.filter(row => row.id !== id))}
          />
        </View>
      ))}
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
    </Disclosure>
  );
}
