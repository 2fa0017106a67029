import { allows, finishLeavesOut } from '@tracker/core';
import { Button } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askFirst } from '@/stores/question';
import { useAppNavigation } from '@/navigation/routes';
import { abortWorkout, liveNow, send, useLive } from '@/stores/live';
import { useShown } from './useShown';

export function TopBar({ onLock }: { onLock: () => void }) {
  const canFinish = useShown(({ session, progress }) => allows(session, progress, 'finish'));
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cancelLabel = t('live.keepGoing');

  function finish() {
    const { live } = useLive.getState();
    const tappedAt = liveNow();
    const onConfirm = () => send({ type: 'finish' }, tappedAt);
    const leftOut = live && finishLeavesOut(live.session, live.progress);
    if (!leftOut) return onConfirm();
    const question = leftOut === 'values' ? 'finishPaused' : 'finishEarly';
    askFirst({
      title: t(`live.${question}`),
      body: t(`live.${question}Body`),
      confirmLabel: t('live.finish'),
      cancelLabel,
      onConfirm,
    });
  }

  const abort = () =>
    askFirst({
      title: t('live.abortTitle'),
      body: t('live.abortBody'),
      confirmLabel: t('live.abort'),
      cancelLabel,
      onConfirm: abortWorkout,
    });

  return (
    <View className="flex-row items-center gap-1 py-1.5 pl-1 pr-4">
      <Button
        size="icon"
        look="plainOnDark"
        icon="expand"
        label={t('live.minimise')}
        testID="live-leave"
        onPress={() => navigation.goBack()}
      />
      <Button
        size="small"
        look="plainOnDark"
        className="shrink"
        label={t('live.abort')}
        testID="live-abort"
        onPress={abort}
      />
      <View className="flex-1" />
      <Button
        size="icon"
        look="onDark"
        icon="lock"
        label={t('live.lock')}
        testID="live-lock"
        onPress={onLock}
      />
      <Button
        size="small"
        look="onDark"
        className="shrink"

        label={t('live.finish')}
        testID="live-finish"
        disabled={!canFinish}
        onPress={finish}
      />
    </View>
  );
}
