import { FONT_FAMILY, Icon, palette } from '@tracker/ui';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { useWords } from '@/i18n/words';
import { navigationRef } from '@/navigation/routes';
import { useStorageHealth } from '@/stores/database';
import { useLive } from '@/stores/live';

/** A toast must not cover Back, Finish or Settings. */
const HEADER_CLEARANCE = 72;

const LOOK = {
  style: {
    backgroundColor: palette.card,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.line,
  },
  titleStyle: { fontFamily: FONT_FAMILY, color: palette.ink },
  descriptionStyle: { fontFamily: FONT_FAMILY, fontWeight: '500', color: palette['ink-soft'] },
  actionButtonStyle: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: palette.charcoal,
  },
  actionButtonTextStyle: { fontFamily: FONT_FAMILY, color: palette.chalk },
} as const;

const ALERT = <Icon name="alert" colour="flame-text" />;
const DONE = <Icon name="check" />;
const ICONS = { error: ALERT, warning: ALERT, success: DONE, info: DONE };

function useStorageToasts() {
  const { t } = useWords();
  const { isBlocked, unreadable } = useStorageHealth();
  // Said again on completion, when closing the app is the natural next step.
  const completedId = useLive(state => state.completion?.workoutId);
  useEffect(() => {
    if (!isBlocked) return;
    const id = toast.error(t('common.storageFull'), { description: t('common.storageFullBody') });
    return () => {
      toast.dismiss(id);
      if (!useStorageHealth.getState().isBlocked) toast.success(t('common.storageRecovered'));
    };
  }, [isBlocked, completedId, t]);

  const count = unreadable.length;
  useEffect(() => {
    if (count > 0)
      toast.warning(t('common.unreadable', { count }), {
        id: 'unreadable',
        description: t('common.unreadableBody'),
      });
  }, [count, t]);
}

/** An interval can end while another screen is open. */
function useCompletionToast() {
  const { t } = useWords();
  useEffect(() => {
    return useLive.subscribe(({ completion }, { live: wasLive }) => {
      const isOnLive = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Live';
      if (!completion || !wasLive || isOnLive) return;
      const open = () => {
        toast.dismiss('completion');
        navigationRef.navigate('Summary', { workoutId: completion.workoutId, isFresh: true });
      };
      toast.success(t('common.workoutComplete'), {
        id: 'completion',
        action: { label: t('common.view'), onClick: open },
      });
    });
  }, [t]);
}

export function Toasts() {
  useStorageToasts();
  useCompletionToast();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      offset={top + HEADER_CLEARANCE}
      // On iOS that overlay is modal, and would hide the app from VoiceOver.
      fullWindowOverlay={false}
      theme="light"
      duration={6000}
      toastOptions={LOOK}
      icons={ICONS}
    />
  );
}
