import { Button, Divider, Text, Toggle } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { onEachVisit } from '@/device/clock';
import { useWords } from '@/i18n/words';
import { checkHeartAccess, enableHeartRate, mayRead, openHealthSettings } from '@/services/heart';
import { setPreferences, usePreferences } from '@/stores/preferences';

export function HeartSetting() {
  const { t } = useWords();
  const { heartRateEnabled, healthPermission } = usePreferences();
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(
    () =>
      onEachVisit(
        () => void checkHeartAccess().then(access => setIsUnavailable(access === 'unavailable')),
      ),
    [],
  );

  const status = isUnavailable ? 'unavailable' : healthPermission;
  const needsHelp = status === 'denied' || status === 'undisclosed';
  const store = Platform.OS === 'ios' ? 'appleHealth' : 'healthConnect';
  return (
    <>
      <Divider />
      <Toggle
        label={t('heart.title')}
        caption={t(`settings.${status}`)}
        isOn={heartRateEnabled && mayRead(status)}
        isDisabled={isUnavailable}
        onChange={isOn =>
          isOn ? void enableHeartRate() : setPreferences({ heartRateEnabled: false })
        }
        testID="setting-heart"
      />
      {!isUnavailable && (
        <Text variant="caption" tone="ink-soft">
          {t(needsHelp ? `settings.${store}.howToEnable` : 'settings.heartUse')}
        </Text>
      )}
      {needsHelp && (
        <Button
          size="small"
          look="soft"
          label={t(`settings.${store}.open`)}
          onPress={openHealthSettings}
        />
      )}
    </>
  );
}
