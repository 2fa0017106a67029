import { Button } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { abortWorkout } from '@/services/liveRunner';
import { askFirst } from '@/stores/question';
import { finishWorkout } from './finish';
import { MuteButton } from './MuteButton';
import { useShown } from './useShown';

/** A class at their own pace has no lock, since a hold could not say who moves on. Mute takes its place. */
export function TopBar({ onLock }: { onLock?: () => void }) {
  const canFinish = useShown(({ progress }) => progress.lanes[0]?.origin !== undefined);
  const { t } = useWords();
  const navigation = useAppNavigation();

  const abort = () =>
    askFirst({
      title: t('live.abortTitle'),
      body: t('live.abortBody'),
      confirmLabel: t('live.abort'),
      cancelLabel: t('live.keepGoing'),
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
      {onLock ? (
        <Button
          size="icon"
          look="onDark"
          icon="lock"
          label={t('live.lock')}
          testID="live-lock"
          onPress={onLock}
        />
      ) : (
        <MuteButton />
      )}
      <Button
        size="small"
        look="onDark"
        className="shrink"
        label={t('live.finish')}
        testID="live-finish"
        disabled={!canFinish}
        onPress={() => finishWorkout(t)}
      />
    </View>
  );
}
