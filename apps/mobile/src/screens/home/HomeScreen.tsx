import { MODES, type Mode } from '@tracker/core/formats/schemas';
import { EmptyBox, Icon, IconTile, Overline, PressableCard, Text, Touchable } from '@tracker/ui';

import { View } from 'react-native';
import { ScrollBody, TabScreen } from '@/components/layout/Screen';
import { WorkoutLine } from '@/components/workout/WorkoutLine';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { Hero } from './Hero';
import { RaceDay } from './RaceDay';

const RECENT_COUNT = 3;

function ModeCard({ mode }: { mode: Mode }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  return (
    <PressableCard
      testID={`mode-${mode}`}
      isRow
      className="grow basis-2/5 flex-wrap gap-y-1"
      onPress={() => navigation.navigate('Builder', { mode })}
    >
      <View className="w-full flex-row items-center gap-2">
        <IconTile isSmall name={mode} />
        <Text variant="heading" className="shrink">
          {t(`workout.${mode}`)}
        </Text>
      </View>
      <Text variant="caption" tone="ink-faint" className="w-full">
        {t(`home.${mode}`)}
      </Text>
    </PressableCard>
  );
}

function RecentWorkouts() {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const recent = useDigests().slice(0, RECENT_COUNT);
  if (recent.length === 0)
    return <EmptyBox icon="interval" title={t('home.empty')} hint={t('home.emptyHint')} />;
  return recent.map(digest => (
    <PressableCard
      key={digest.id}
      isRow
      testID="recent-row"
      onPress={() => navigation.navigate('Summary', { workoutId: digest.id })}
    >
      <WorkoutLine digest={digest} />
    </PressableCard>
  ));
}

function Links() {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const links = [
    ['templates', () => navigation.navigate('Tabs', { screen: 'Templates' })],
    ['history', () => navigation.navigate('Tabs', { screen: 'History' })],
    ['analysis', () => navigation.navigate('Tabs', { screen: 'Analysis' })],
    ['trash', () => navigation.navigate('Trash')],
    ['settings', () => navigation.navigate('Settings')],
  ] as const;
  return (
    <View className="mt-1.5 flex-row flex-wrap rounded-input bg-card px-0.5">
      {links.map(([name, open]) => (
        <Touchable
          key={name}
          role="button"
          testID={`link-${name}`}
          onPress={open}
          className="min-h-16 min-w-11 grow items-center justify-center gap-1 active:opacity-60"
        >
          <Icon name={name} colour="flame-fill" />
          <Text variant="small" tone="ink-soft">
            {t(`common.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function HomeScreen() {
  const { t } = useWords();
  return (
    <TabScreen title={t('home.title')} caption={t('home.caption')}>
      <ScrollBody>
        <Hero />
        <RaceDay />
        <View className="flex-row flex-wrap gap-2">
          {MODES.map(mode => (
            <ModeCard key={mode} mode={mode} />
          ))}
        </View>
        <Overline>{t('home.recent')}</Overline>
        <View className="gap-1.5">
          <RecentWorkouts />
        </View>

        <Links />
      </ScrollBody>
    </TabScreen>
  );
}
