import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { isBest, standingOf } from '@tracker/core/results/bests';
import type { Digest } from '@tracker/core/results/digest';
import { IconTile, Text } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDigests } from '@/hooks/useDigests';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { Caveat, RowFigure } from './RowParts';

/** The cells of a workout's row in any list. `leading` takes the place of the mode's icon. */
export function WorkoutLine({ digest, leading }: { digest: Digest; leading?: ReactNode }) {
  const { t, weekday, people, earlyEnd, outcome } = useWords();
  const digests = useDigests();
  const { isDoubtful } = standingOf(digest, digests);

  const marks = dotted(
    digest.isEntered && t('workout.entered'),
    digest.isCorrected && t('workout.corrected'),
  );
  const caveat = dotted(earlyEnd(digest), isDoubtful && t('workout.doubtful'));
  return (
    <>
      {leading ?? <IconTile isSmall name={digest.mode} label={t(`workout.${digest.mode}`)} />}
      <View className="flex-1">
        <Text numberOfLines={1}>{digest.name}</Text>
        <Text variant="caption" tone="ink-faint" numberOfLines={2}>
          {dotted(
            weekday(digest),
            isRace(digest) && t('workout.shortScaling', digest),
            !isOwnerAlone(digest.people) && people(digest.people),
          )}
        </Text>
        {marks !== '' && (
          <Text variant="caption" tone="ink-faint" testID="row-marks">
            {marks}
          </Text>
        )}
        <Caveat>{caveat}</Caveat>
      </View>
      <RowFigure isBest={isBest(digest, digests)} testID="row-time">
        {outcome(digest)}
      </RowFigure>
    </>
  );
}
