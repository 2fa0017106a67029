import { Card, Choice, Text } from '@tracker/ui';
import { Platform } from 'react-native';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { LANGUAGES } from '@/i18n/languages';
import { useWords } from '@/i18n/words';
import { useStorageHealth } from '@/stores/database';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { BackupSettings } from './BackupSettings';
import { HeartSetting } from './HeartSetting';
import { LockScreenNote } from './LockScreenNote';
import { PrivacyPolicy } from './PrivacyPolicy';
import { SoundSettings } from './SoundSettings';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { translation }]) => ({
  value,
  label: translation.language.name,
}));

export function SettingsScreen() {
  const { t } = useWords();
  const { language } = usePreferences();
  const count = useStorageHealth(health => health.unreadable.length);
  return (
    <PushedScreen title={t('common.settings')}>
      <ScrollBody>
        {count > 0 && (
          <Card
            title={t('common.unreadable', { count })}
            caption={t('common.unreadableBody')}
            testID="unreadable-notice"
          />
        )}
        <Card>
          <SoundSettings />
          <LockScreenNote />
          <HeartSetting />
        </Card>
        <PrivacyPolicy />
        <BackupSettings />
        <Card title={t('settings.language')}>
          <Choice
            layout="track"
            label={t('settings.language')}
            options={[{ value: 'system', label: t('settings.system') }, ...LANGUAGE_OPTIONS]}
            value={language}
            onChange={choice => setPreferences({ language: choice })}
          />
        </Card>
        <Card title={t('settings.privacy')}>
          <Text tone="ink-soft">{t('settings.privacyBody')}</Text>
          {Platform.OS === 'ios' && <Text tone="ink-soft">{t('settings.iosBackup')}</Text>}
        </Card>
        <Card title={t('settings.medical')}>
          <Text tone="ink-soft">{t('settings.medicalBody')}</Text>
        </Card>
      </ScrollBody>
    </PushedScreen>
  );
}
