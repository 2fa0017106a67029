import { Disclosure, Text } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

const SECTIONS = ['stored', 'heart', 'device', 'leaving', 'deleting', 'contact'] as const;

/** docs/privacy.md is the same text as a page. */
export function PrivacyPolicy() {
  const { t } = useWords();
  return (
    <Disclosure title={t('phone.policyTitle')} icon="lock" testID="privacy-policy">
      {SECTIONS.map(section => (
        <View key={section} className="gap-0.5">
          <Text variant="label" role="heading">
            {t(`phone.policy.${section}.title`)}
          </Text>
          <Text tone="ink-soft" testID="privacy-section">
            {t(`phone.policy.${section}.body`)}
          </Text>
        </View>
      ))}
    </Disclosure>
  );
}
