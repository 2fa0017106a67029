import { isBlank } from '@tracker/core/input/text';
import { Button, Field, FieldError, Text } from '@tracker/ui';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { HAS_SHARE_SHEET } from '@/device/shareText';
import { useShareText } from '@/hooks/useShareText';
import { useWords } from '@/i18n/words';
import type { DraftStore } from '../draftStore';
import { PairQuestion, Questions } from './Questions';
import { fillForm, pasteText } from './textActions';
import { Understood } from './Understood';
import { useTextReading } from './useTextReading';

type Props = { store: DraftStore; onStart: () => void };

type FooterProps = Props & { understood: ReturnType<typeof useTextReading> };

/** Use takes open questions as they are shown, since the form comes next. Start does not. */
function Footer({ store, onStart, understood: { text, draft, obstacle, openCount } }: FooterProps) {
  const words = useWords();
  const { t } = words;
  const [wasRefused, setWasRefused] = useState(false);
  const hindrance = words.problem(obstacle) ?? (openCount > 0 ? t('text.answerFirst') : undefined);

  function refuse() {
    Keyboard.dismiss();
    setWasRefused(true);
  }

  function start() {
    fillForm(store, words, draft);
    onStart();
  }

  return (
    <>
      {wasRefused && hindrance ? (
        <FieldError>{hindrance}</FieldError>
      ) : (
        openCount > 0 && (
          <Text variant="caption" tone="ink-soft" className="-mb-1 text-center">
            {t('text.open', { count: openCount })}
          </Text>
        )
      )}
      <View className="flex-row gap-2">
        <Button
          look="light"
          className="flex-1"
          label={t('text.use')}
          testID="text-use"
          onPress={obstacle && !isBlank(text) ? refuse : () => fillForm(store, words, draft)}
        />
        <Button
          icon="play"
          className="flex-1"
          label={t('builder.start')}
          testID="text-start"
          onPress={hindrance ? refuse : start}
        />
      </View>
    </>
  );
}

export function TextView(props: Props) {
  const { store } = props;
  const words = useWords();
  const { t } = words;
  const share = useShareText();
  const understood = useTextReading(store);
  const { text, problem, pair, side, questions, reading } = understood;
  const small = { size: 'small', look: 'light', className: 'flex-1' } as const;
  return (
    <PushedScreen title={t('text.title')} footer={<Footer {...props} understood={understood} />}>
      <ScrollBody>
        <Field
          multiline
          isPage
          label={t('text.title')}
          placeholder={t('text.example')}
          value={text}
          error={words.problem(problem)}
          onChangeText={store.editText}
          testID="workout-text"
        />
        <View className="flex-row gap-2">
          <Button
            {...small}
            icon="paste"
            label={t('text.paste')}
            testID="text-paste"
            onPress={() => void pasteText(store, words)}
          />
          <Button
            {...small}
            icon={HAS_SHARE_SHEET ? 'share' : 'copy'}
            label={t(HAS_SHARE_SHEET ? 'text.share' : 'text.copy')}
            testID="text-share"
            disabled={isBlank(text)}
            onPress={() => share(text)}
          />
        </View>
        {pair && <PairQuestion pair={pair} side={side} />}
        <Questions questions={questions} onAnswer={understood.answer} />
        {reading && !isBlank(text) && <Understood reading={reading} />}
      </ScrollBody>
    </PushedScreen>
  );
}
