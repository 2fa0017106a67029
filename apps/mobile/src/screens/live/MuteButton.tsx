import { Button } from '@tracker/ui';
import { useWords } from '@/i18n/words';
import { useIsMuted } from '@/stores/mute';
import { usePreferences } from '@/stores/preferences';

export function MuteButton() {
  const { t } = useWords();
  const isMuted = useIsMuted();
  if (!usePreferences(preferences => preferences.soundOn)) return null;
  return (
    <Button
      size="icon"
      look={isMuted ? 'light' : 'onDark'}
      icon={isMuted ? 'silent' : 'sound'}
      label={t(isMuted ? 'live.unmute' : 'live.mute')}
      testID="live-mute"
      onPress={() => useIsMuted.setState(!isMuted)}
    />
  );
}
