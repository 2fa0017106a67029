import { formatMs, type Session } from '@tracker/core';
import { Button, Note, Text } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { watchSilence } from '@/device/sound/silence';
import { useWords } from '@/i18n/words';
import { liveNow, send } from '@/stores/live';
import { usePreferences } from '@/stores/preferences';
import { readTemplate } from '@/stores/templates';

export function RecoveryOffer({ pausedAt }: { pausedAt: number }) {
  const { t } = useWords();
  const [gapMs] = useState(() => liveNow() - pausedAt);
  return (
    <View className="gap-2 rounded-card bg-charcoal-raised p-3">
      <Text variant="caption" tone="chalk" className="text-center">
        {t('live.recovered', { gap: formatMs(gapMs) })}
      </Text>
      <Button
        size="small"
        label={t('live.keptGoing')}
        testID="live-kept-going"
        onPress={() => send({ type: 'keptGoing' })}
      />
    </View>
  );
}

function SoundHint() {
  const { t } = useWords();
  const isSoundOn = usePreferences(preferences => preferences.soundOn);
  const [isSilenced, setIsSilenced] = useState(false);
  useEffect(() => (isSoundOn ? watchSilence(setIsSilenced) : undefined), [isSoundOn]);
  if (isSoundOn && !isSilenced) return null;
  return (
    <Note icon="silent" look="onDark" testID="live-sound-hint">
      {t(isSoundOn ? 'live.silenced' : 'live.soundOff')}
    </Note>
  );
}

export function Hints({
  session: { routine, templateId },
  isFirstPhase,
}: {
  session: Session;
  isFirstPhase: boolean;
}) {
  const { t } = useWords();
  const [willLock] = useState(
    () => templateId !== undefined && readTemplate(templateId)?.frozen === false,
  );
  return (
    <>
      {routine.mode === 'interval' && <SoundHint />}
      {willLock && isFirstPhase && (
        <Note icon="lock" look="onDark">
          {t('live.willLock')}
        </Note>
      )}
    </>
  );
}
