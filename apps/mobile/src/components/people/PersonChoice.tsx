import type { Person } from '@tracker/core/formats/schemas';
import { Chip } from '@tracker/ui';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useWords } from '@/i18n/words';
import { usePreferences } from '@/stores/preferences';

/** Falls back to everybody when the chosen person's last workout is deleted. */
export function usePersonFilter(people: readonly Person[]) {
  const [key, setKey] = useState<string>();
  return [people.some(person => person.id === key) ? key : undefined, setKey] as const;
}

type PersonChoiceProps = {
  people: readonly Person[];
  /** A person's id, or undefined for everybody. */
  value: string | undefined;
  onChange: (key: string | undefined) => void;
  offersEverybody?: boolean;
  isOnGround?: boolean;
};

/** One line of names. With only one person there is nothing to choose. */
export function PersonChoice({
  people,
  value,
  onChange,
  offersEverybody,
  isOnGround,
}: PersonChoiceProps) {
  const { t, person: nameOf } = useWords();
  const remembered = usePreferences(preferences => preferences.people);
  const asNamedNow = (person: Person) => remembered.find(other => other.id === person.id) ?? person;
  if (people.length < 2) return null;
  const options = [
    ...(offersEverybody ? [{ key: undefined, label: t('people.everybody') }] : []),
    ...people.map(person => ({ key: person.id, label: nameOf(asNamedNow(person)) })),
  ];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('people.whose')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5"
    >
      {options.map(({ key, label }) => (
        <Chip
          key={`${key === undefined} ${key}`}
          role="radio"
          label={label}
          isOn={key === value}
          isOnGround={isOnGround}
          testID="person-choice"
          onPress={() => onChange(key)}
        />
      ))}
    </ScrollView>
  );
}
