import { PRE_START_MS } from '@tracker/core/live/session';
import { Divider, Note, Toggle } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/device/clock';
import { hasOwnVoice } from '@/device/speech';
import { useWords } from '@/i18n/words';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** A browser without any voice never answers, and an engine takes a moment to start. */
const PATIENCE_MS = 1000;

function NoVoiceNote({ language }: { language: string }) {
  const { t } = useWords();
  const [hasVoice, setHasVoice] = useState<boolean>();
  useEffect(() => {
    const check = () => void hasOwnVoice(language).then(setHasVoice);
    check();
    const timer = setTimeout(() => setHasVoice(known => known ?? false), PATIENCE_MS);
    // The user may have left to install one.
    const stopListening = onForegroundChange(isForeground => isForeground && check());
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [language]);
  return (
    hasVoice === false && (
      <Note icon="silent" look="accent" testID="setting-no-voice">
        {t('settings.noVoice')}
      </Note>
    )
  );
}

export function SoundSettings() {
  const { t, language } = useWords();
  const { soundOn, voiceOn, longPreStart } = usePreferences();
  return (
    <>
      <Toggle
        label={t('settings.sound')}
        caption={t('settings.soundCaption')}
        isOn={soundOn}
        onChange={isOn => setPreferences({ soundOn: isOn })}
        testID="setting-sound"
      />
      <Toggle
        label={t('settings.voice')}
        caption={t('settings.voiceCaption')}
        isOn={soundOn && voiceOn}
        isDisabled={!soundOn}
        onChange={isOn => setPreferences({ voiceOn: isOn })}
        testID="setting-voice"
      />
      {soundOn && voiceOn && <NoVoiceNote key={language} language={language} />}
      <Divider />
      <Toggle
        label={t('settings.countdown')}
        caption={t('settings.countdownCaption', { seconds: PRE_START_MS.long / 1000 })}
        isOn={longPreStart}
        onChange={isOn => setPreferences({ longPreStart: isOn })}
        testID="setting-countdown"
      />
    </>
  );
}
