import { endedEarly, formatMs, formatSeconds, type Digest } from '@tracker/core';
import { Badge, IconTile, Text } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';

/** What a card in any list says about a workout. */
export function WorkoutLine({ digest, trailing }: { digest: Digest; trailing?: ReactNode }) {
  const { t, moment, scaling } = useWords();
  const { reached, planned } = digest;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile name={digest.mode} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {digest.name}
          </Text>
          <Text variant="caption" tone="ink-faint">
            {moment(digest.startedAt)}
          </Text>
        </View>
        {trailing}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge>{`${t('workout.total')} ${formatMs(digest.totalMs)}`}</Badge>
        <Badge>{`${t('workout.active')} ${formatSeconds(digest.activeSeconds)}`}</Badge>
        <Badge>{digest.mode === 'race' ? scaling(digest) : t(`workout.${digest.mode}`)}</Badge>
        {endedEarly(digest) && (
          <Badge isAccent>{t('workout.endedEarly', { reached, planned })}</Badge>
        )}
      </View>
    </>
  );
}
