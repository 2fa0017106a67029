import { Button, Note, Text } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { watchSilence } from '@/device/sound/silence';
import { useTextSince } from '@/hooks/useClockText';
import { useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { usePreferences } from '@/stores/preferences';
import { readTemplate } from '@/stores/templates';
import { useShown } from './useShown';

type OfferProps = { className?: string };

function KeptGoingQuestion({ pausedAt, className = '' }: OfferProps & { pausedAt: number }) {
  const { t } = useWords();
  const gap = useTextSince(pausedAt);
  return (
    <View
      className={`justify-center gap-1 rounded-card bg-charcoal-raised px-2 py-1.5 ${className}`}
    >
      <Text variant="caption" tone="chalk" tabular testID="live-recovered" className="text-center">
        {t('live.recovered', { gap })}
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

export function RecoveryOffer(props: OfferProps) {
  const pausedAt = useShown(({ progress: { pause } }) => (pause?.recovered ? pause.at : undefined));
  return pausedAt !== undefined && <KeptGoingQuestion pausedAt={pausedAt} {...props} />;
}

export function SoundHint() {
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

/** What a pasted workout says beyond its blocks. */
export function WorkoutNote() {
  const note = useShown(({ session }) => session.routine.note);
  return (
    note !== undefined && (
      <Note icon="text" look="onDark" testID="live-note">
        {note}
      </Note>
    )
  );
}

export function LockHint() {
  const { t } = useWords();
  const templateId = useShown(({ session }) => session.templateId);
  const [willLock] = useState(
    () => templateId !== undefined && readTemplate(templateId)?.frozen === false,
  );
  const isShown = useShown(({ lane }) => willLock && !lane.last);
  return (
    isShown && (
      <Note icon="lock" look="onDark">
        {t('live.willLock')}
      </Note>
    )
  );
}
