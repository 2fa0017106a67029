import { Button, Divider, Text, Toggle } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/device/clock';
import { useWords } from '@/i18n/words';
import { checkHeartAccess, enableHeartRate, openHealthSettings } from '@/services/heart';
import { setPreferences, usePreferences } from '@/stores/preferences';

export function HeartSetting() {
  const { t } = useWords();
  const { heartRateEnabled, healthPermission } = usePreferences();
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    const check = () =>
      void checkHeartAccess().then(access => setIsUnavailable(access === 'unavailable'));
    check();
    return onForegroundChange(isForeground => isForeground && check());
  }, []);

  const status = isUnavailable ? 'unavailable' : healthPermission;
  return (
    <>
      <Divider />
      <Toggle
        label={t('heart.title')}
        caption={t(`settings.${status}`)}
        isOn={heartRateEnabled && status === 'granted'}
        isDisabled={isUnavailable}
        onChange={isOn =>
          isOn ? void enableHeartRate() : setPreferences({ heartRateEnabled: false })
        }
        testID="setting-heart"
      />
      {!isUnavailable && (
        <Text variant="caption" tone="ink-soft">
          {t(status === 'denied' ? 'settings.howToEnable' : 'settings.heartUse')}
        </Text>
      )}
      {status === 'denied' && (
        <Button
          size="small"
          look="soft"
          label={t('settings.openHealth')}
          onPress={openHealthSettings}
        />
      )}
    </>
  );
}
