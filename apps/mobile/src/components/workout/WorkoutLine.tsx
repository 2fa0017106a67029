import {
  formatMs,
  formatSeconds,
  isOwnerAlone,
  rulesOf,
  standingOf,
  type Digest,
} from '@tracker/core';
import { Badge, IconTile, Text } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useHistory } from '@/stores/history';

/** What a card in any list says about a workout. */
export function WorkoutLine({ digest, trailing }: { digest: Digest; trailing?: ReactNode }) {
  const { t, moment, scaling, people, earlyEnd } = useWords();
  const isDoubtful = useHistory(({ digests }) => standingOf(digest.id, digests).isDoubtful);
  const early = earlyEnd(digest);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile name={digest.mode} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {digest.name}
          </Text>
          <Text variant="caption" tone="ink-faint">
            {moment(digest)}
          </Text>
          {!isOwnerAlone(digest.people) && (
            <Text variant="caption" tone="ink-soft" numberOfLines={1}>
              {people(digest.people)}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge>{`${t('workout.total')} ${formatMs(digest.totalMs)}`}</Badge>
        <Badge>{`${t('workout.active')} ${formatSeconds(digest.activeSeconds)}`}</Badge>
        <Badge>{rulesOf(digest).isCourse ? scaling(digest) : t(`workout.${digest.mode}`)}</Badge>
        {digest.isCorrected && <Badge>{t('workout.corrected')}</Badge>}
        {early !== undefined && <Badge isAccent>{early}</Badge>}
        {isDoubtful && <Badge isAccent>{t('workout.doubtful')}</Badge>}
      </View>
    </>
  );
}
