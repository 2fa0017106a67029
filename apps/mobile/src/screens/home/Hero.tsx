import { isSomeoneElse } from '@tracker/core/plan/people';
import type { Digest } from '@tracker/core/results/digest';
import { recentWeeks, weekOf } from '@tracker/core/results/weeks';
import { formatMs, localStartOf } from '@tracker/core/seconds';
import { Button, Figure, HeroCard, Icon, PRESS_CLASS, Text, Touchable } from '@tracker/ui';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { onForegroundChange } from '@/device/clock';
import { useDigests } from '@/hooks/useDigests';
import { useNamesNow } from '@/hooks/useRoster';
import { useRepeatWorkout } from '@/hooks/useStartWorkout';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { openResult } from '@/stores/history';
import { useLive } from '@/stores/live';

const BAR_HEIGHT = { least: 3, most: 28 };

const currentWeek = () => weekOf(localStartOf(new Date()));

function Weeks({ digests }: { digests: readonly Digest[] }) {
  const { t, kilometres } = useWords();
  // The app may sit in the background from one week into the next.
  const weeks = recentWeeks(digests, useSyncExternalStore(onForegroundChange, currentWeek));
  const { count = 0, netMs = 0, runMeters = 0 } = weeks.at(-1) ?? {};
  const longestMs = Math.max(1, ...weeks.map(week => week.netMs));
  const times = weeks.map(week => formatMs(week.netMs)).join(', ');
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="heading" tone="chalk" role="heading" className="shrink">
          {t('home.thisWeek')}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('home.weeks', { times })}
          className="flex-row items-end gap-1"
        >
          {weeks.map((week, index) => (
            <View
              key={index}
              testID="week-bar"
              className={`w-2.5 rounded-xs ${index === weeks.length - 1 ? 'bg-flame-bright' : 'bg-stone'}`}
              style={{
                height: Math.max(BAR_HEIGHT.least, (week.netMs / longestMs) * BAR_HEIGHT.most),
              }}
            />
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Figure isOnDark label={t('home.workouts')} value={String(count)} testID="week-count" />
        <Figure isOnDark label={t('home.time')} value={formatMs(netMs)} testID="week-time" />
        <Figure
          isOnDark
          label={t('home.distance')}
          value={kilometres(runMeters)}
          testID="week-distance"
        />
      </View>
    </View>
  );
}

function LastWorkout({ digest }: { digest: Digest }) {
  const { t, people } = useWords();
  const navigation = useAppNavigation();
  const repeatWorkout = useRepeatWorkout();
  const namedNow = useNamesNow();

  function start() {
    const result = openResult(digest);
    if (result) repeatWorkout(result, () => navigation.navigate('Live'));
  }

  return (
    <Touchable
      role="button"
      testID="home-again"
      onPress={start}
      className={`min-h-13 flex-row items-center justify-center gap-2 rounded-full bg-charcoal-raised px-5 ${PRESS_CLASS}`}
    >
      <Icon name="again" colour="chalk" />
      <Text tone="chalk" numberOfLines={1} className="shrink">
        {t(isSomeoneElse(digest.people) ? 'home.againFor' : 'home.again', {
          name: digest.name,
          people: people(namedNow(digest.people)),
        })}
      </Text>
    </Touchable>
  );
}

export function Hero() {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const isLive = useLive(state => state.live !== undefined);
  const digests = useDigests();
  const last = digests.find(digest => !digest.isEntered);
  return (
    <HeroCard>
      {digests.length > 0 && !isLive ? (
        <Weeks digests={digests} />
      ) : (
        <View className="gap-1">
          <Text variant="overline" tone="chalk-soft">
            {t('home.heroOverline')}
          </Text>
          <Text variant="dialog" tone="chalk">
            {t(isLive ? 'home.heroLive' : 'home.heroTitle')}
          </Text>
        </View>
      )}
      <View className="gap-2">
        <Button
          icon="play"
          label={t(isLive ? 'common.backToWorkout' : 'home.start')}
          testID="home-start"
          onPress={() =>
            isLive
              ? navigation.navigate('Live')
              : navigation.navigate('Builder', { mode: 'station' })
          }
        />
        {last && !isLive && <LastWorkout digest={last} />}
      </View>
    </HeroCard>
  );
}
