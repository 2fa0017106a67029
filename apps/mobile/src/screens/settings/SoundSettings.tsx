import { PRE_START_MS } from '@tracker/core/live/session';
import { Divider, Note, Toggle } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { onEachVisit } from '@/device/clock';
import { voiceState, type VoiceState } from '@/device/speech';
import { useWords } from '@/i18n/words';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** A browser without any voice never answers, and an engine takes a moment to start. */
const PATIENCE_MS = 1000;

function NoVoiceNote({ language }: { language: string }) {
  const { t } = useWords();
  const [state, setState] = useState<VoiceState>();
  useEffect(() => {
    const timer = setTimeout(() => setState(known => known ?? 'noVoice'), PATIENCE_MS);
    // The user may have left to install one.
    const stopListening = onEachVisit(() => void voiceState(language).then(setState));
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [language]);
  return (
    state !== undefined &&
    state !== 'ready' && (
      <Note icon="silent" look="accent" testID="setting-no-voice">
        {t(`settings.${state}`)}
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
