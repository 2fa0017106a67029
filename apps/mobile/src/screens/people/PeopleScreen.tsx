import { renamed } from '@tracker/core/draft/roster';
import type { Person } from '@tracker/core/formats/schemas';
import { Button, Card, EmptyBox, Field, Note } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { useRoster } from '@/hooks/useRoster';
import { useWords } from '@/i18n/words';
import { setPreferences } from '@/stores/preferences';
import { askFirst } from '@/stores/question';

/** A name is saved as it is typed. While it is refused, the one from before stands, if it is still free. */
function PersonRow({ person }: { person: Person }) {
  const { t, problem } = useWords();
  const roster = useRoster();
  const [nameBefore] = useState(person.name);
  const [text, setText] = useState(person.name);
  const replace = (...replacement: Person[]) =>
    setPreferences({
      people: roster.people.flatMap(other => (other === person ? replacement : other)),
    });

  function type(typed: string) {
    setText(typed);
    const named = (name: string) => renamed(person, name, roster).value;
    replace(named(typed) ?? named(nameBefore) ?? person);
  }

  const forget = () =>
    askFirst({
      title: t('people.forgetTitle', { name: person.name }),
      body: t('people.forgetBody'),
      confirmLabel: t('people.forget'),
      onConfirm: () => replace(),
    });

  return (
    <View className="flex-row items-start gap-1">
      <Field
        wraps
        className="flex-1"
        label={t('builder.name')}
        autoCapitalize="words"
        submitBehavior="blurAndSubmit"
        testID="remembered-name"
        value={text}
        error={problem(renamed(person, text, roster).problem)}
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
