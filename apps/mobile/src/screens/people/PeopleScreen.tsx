import { personNamed, renamed } from '@tracker/core/draft/roster';
import type { Person } from '@tracker/core/formats/schemas';
import { Button, Card, EmptyBox, Field, Note } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { newId } from '@/device/ids';
import { useEverybody, useRoster } from '@/hooks/useRoster';
import { useWords } from '@/i18n/words';
import { joinInto } from '@/services/people';
import { setPreferences } from '@/stores/preferences';
import { askFirst } from '@/stores/question';

function Join({ person, into }: { person: Person; into: Person }) {
  const { t, person: nameOf } = useWords();
  const [refusal, setRefusal] = useState<'isTraining' | 'trainedTogether'>();
  const names = { from: person.name, name: nameOf(into) };
  const ask = () =>
    askFirst({
      title: t('people.joinTitle', names),
      body: t('people.joinBody', names),
      confirmLabel: t('people.join', names),
      onConfirm: () => setRefusal(joinInto(person, into)),
    });
  return refusal ? (
    <Note icon="alert" look="accent">
      {t(`people.${refusal}`)}
    </Note>
  ) : (
    <Button
      size="small"
      look="dark"
      icon="people"
      label={t('people.join', names)}
      testID="join-person"
      onPress={ask}
    />
  );
}

/** A name is saved as it is typed. While it is refused, the one from before stands, if it is still free. */
function PersonRow({ person }: { person: Person }) {
  const { t, problem } = useWords();
  const roster = useRoster();
  const [before] = useState(person);
  const [editId] = useState(newId);
  const [text, setText] = useState(person.name);
  const namesake = useEverybody().find(
    ({ id }) => id !== person.id && id === personNamed(text, roster, '').id,
  );
  const replace = (...replacement: Person[]) =>
    setPreferences({
      people: roster.people.flatMap(other => (other === person ? replacement : other)),
    });

  function type(typed: string) {
    setText(typed);
    const named = (name: string) => renamed(before, name, roster, editId).value;
    replace(named(typed) ?? named(before.name) ?? person);
  }

  const forget = () =>
    askFirst({
      title: t('people.forgetTitle', { name: person.name }),
      body: t('people.forgetBody'),
      confirmLabel: t('people.forget'),
      onConfirm: () => replace(),
    });

  return (
    <>
      <View className="flex-row items-start gap-1">
        <Field
          wraps
          className="flex-1"
          label={t('builder.name')}
          autoCapitalize="words"
          submitBehavior="blurAndSubmit"
          testID="remembered-name"
          value={text}
          error={problem(renamed(before, text, roster, editId).problem)}
          onChangeText={type}
        />
        <Button
          size="icon"
          look="plain"
          icon="trash"
          label={t('people.forgetTitle', { name: person.name })}
          testID="forget-person"
          onPress={forget}
        />
      </View>
      {namesake && <Join key={namesake.id} person={person} into={namesake} />}
    </>
  );
}

export function PeopleScreen() {
  const { t } = useWords();
  const { people } = useRoster();
  return (
    <PushedScreen title={t('people.title')}>
      <ScrollBody>
        {people.length === 0 ? (
          <EmptyBox icon="people" title={t('people.none')} hint={t('people.noneHint')} />
        ) : (
          <>
            <Note icon="people">{t('people.renameHint')}</Note>
            <Card>
              {people.map(person => (
                <PersonRow key={person.id} person={person} />
              ))}
            </Card>
          </>
        )}
      </ScrollBody>
    </PushedScreen>
  );
}
