import { Button, Divider, Text } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { onEachVisit } from '@/device/clock';
import { lockScreen } from '@/device/lockScreen';
import { useWords } from '@/i18n/words';

/** The permission is asked once, so this is the way back after a refusal. */
export function LockScreenNote() {
  const { t } = useWords();
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => onEachVisit(() => void lockScreen.isBlocked().then(setIsBlocked)), []);
  return (
    isBlocked && (
      <>
        <Divider />
        <Text variant="caption" tone="ink-soft" testID="setting-lock-screen">
          {t('phone.notificationsOff')}
        </Text>
        <Button
          size="small"
          look="soft"
          label={t('phone.openNotifications')}
          testID="setting-notifications"
          onPress={lockScreen.openSettings}
        />
      </>
    )
  );
}
