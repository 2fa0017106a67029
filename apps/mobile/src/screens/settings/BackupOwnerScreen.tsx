import { personNamed } from '@tracker/core/draft/roster';
import { nameKey, readName } from '@tracker/core/input/text';
import { LIMITS } from '@tracker/core/limits';
import { Button, Card, Chip, Field, Text } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { newId } from '@/device/ids';
import { useRoster } from '@/hooks/useRoster';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';
import { offerAs, useUnclaimedBackup } from './backupActions';

/** Names the person whose phone made a backup. Whoever was named for that phone before is filled in. */
export function BackupOwnerScreen({ navigation }: ScreenProps<'BackupOwner'>) {
  const words = useWords();
  const { t } = words;
  const { backup } = useUnclaimedBackup();
  const roster = useRoster();
  const knownId = usePreferences(({ aliases }) => aliases[backup?.preferences?.phoneId ?? '']);
  const [text, setText] = useState(roster.people.find(({ id }) => id === knownId)?.name ?? '');
  const [wasRefused, setWasRefused] = useState(false);
  const { value: name, problem } = readName(text, LIMITS.participantName);
  useEffect(() => () => useUnclaimedBackup.setState({ backup: undefined }), []);

  function goOn() {
    if (name === undefined || !backup) return setWasRefused(true);
    Keyboard.dismiss();
    navigation.goBack();
    offerAs(words, backup, personNamed(name, roster, newId()));
  }

  return (
    <PushedScreen
      title={t('backup.whose')}
      footer={<Button label={t('backup.goOn')} testID="backup-owner-done" onPress={goOn} />}
    >
      <ScrollBody>
        <Card>
          <Text tone="ink-soft">{t('backup.whoseBody')}</Text>
          <Field
            label={t('builder.name')}
            caption={t('builder.name')}
            autoCapitalize="words"
            testID="backup-owner"
            value={text}
            error={wasRefused ? words.problem(problem) : undefined}
            onChangeText={setText}
            onSubmitEditing={goOn}
          />
          <View className="flex-row flex-wrap gap-1.5">
            {roster.people.map(person => (
              <Chip
                key={person.id}
                label={person.name}
                isOn={nameKey(person.name) === nameKey(text)}
                onPress={() => setText(person.name)}
              />
            ))}
          </View>
        </Card>
      </ScrollBody>
    </PushedScreen>
  );
}
