import { resultOf, type Result } from '@tracker/core/results/result';
import { Button, Text } from '@tracker/ui';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { toast } from 'sonner-native';
import { PAGE_CLASS, PushedScreen } from '@/components/layout/Screen';
import { PersonChoice } from '@/components/people/PersonChoice';
import { photos } from '@/device/photos';
import { pickPhoto } from '@/device/photos/pickPhoto';
import { useHeart } from '@/hooks/useHeart';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { useResult } from '@/stores/history';
import { CANVAS, StoryCanvas } from './StoryCanvas';
import { storyContent } from './storyContent';
import { usePlacement, type Placement } from './usePlacement';

const NUDGES = [
  ['left', { x: -0.05 }],
  ['right', { x: 0.05 }],
  ['up', { y: -0.1 }],
  ['down', { y: 0.1 }],
  ['subtract', { scale: 1 / 1.1 }],
  ['add', { scale: 1.1 }],
] as const;

function Nudges({ onNudge }: { onNudge: (change: Partial<Placement>) => void }) {
  const { t } = useWords();
  return (
    <View className="flex-row justify-center gap-1 pb-2">
      {NUDGES.map(([name, change]) => (
        <Button
          key={name}
          repeats
          size="icon"
          look="light"
          icon={name}
          label={t(`story.${name}`)}
          onPress={() => onNudge(change)}
        />
      ))}
    </View>
  );
}

function StoryEditor({ result }: { result: Result }) {
  const words = useWords();
  const { t } = words;
  const [personId, setPersonId] = useState(result.personId);
  const shown = resultOf(result.workout, personId);
  const content = storyContent(words, shown, useHeart(shown)?.report?.overall.maxBpm);
  const canvas = useRef<View>(null);
  const [photo, setPhoto] = useState<{ uri: string; isLoaded: boolean }>();
  const [isBusy, setIsBusy] = useState(false);
  const [zoom, setZoom] = useState(0);
  const { placement, gesture, nudge, reset } = usePlacement(
    CANVAS.width * zoom,
    photo !== undefined,
  );
  const picture = { content, placement, photo: photo?.uri };
  const isWaiting = isBusy || photo?.isLoaded === false;

  async function deliver(way: 'save' | 'share') {
    if (!canvas.current) return;
    setIsBusy(true);
    const outcome = await photos
      .capture(canvas.current)
      .then(photos[way])
      .catch(() => 'failed' as const);
    if (outcome)
      toast[outcome === 'refused' || outcome === 'failed' ? 'error' : 'success'](
        t(`story.${outcome}`),
        { id: outcome },
      );
    setIsBusy(false);
  }

  function removePhoto() {
    setPhoto(undefined);
    reset();
  }

  function rejectPhoto() {
    removePhoto();
    toast.error(t('story.photoFailed'));
  }

  const choosePhoto = () =>
    void pickPhoto().then(uri => uri && setPhoto({ uri, isLoaded: false }), rejectPhoto);

  const footer = (
    <>
      <View className="flex-row gap-2">
        <Button
          size="small"
          look="light"
          className="grow"
          icon={photo ? 'close' : 'image'}
          label={t(photo ? 'story.removePhoto' : 'story.place')}
          testID="story-photo"
          onPress={photo ? removePhoto : choosePhoto}
        />
        <Button
          size="small"
          look="light"
          className="grow"
          icon="share"
          label={t('story.share')}
          testID="story-share"
          disabled={isWaiting}
          onPress={() => void deliver('share')}
        />
      </View>
      <Button
        icon="save"
        label={t('story.save')}
        testID="story-save"
        disabled={isWaiting}
        onPress={() => void deliver('save')}
      />
    </>
  );
  return (
    <PushedScreen title={t('summary.story')} footer={footer}>
      {/* What is captured: the same picture at its true size, untransformed and out of sight. */}
      <View aria-hidden className="pointer-events-none absolute size-px overflow-hidden opacity-0">
        <StoryCanvas
          ref={canvas}
          {...picture}
          onLoad={() =>
            setPhoto(current =>
              current?.isLoaded === false ? { ...current, isLoaded: true } : current,
            )
          }
          onError={rejectPhoto}
        />
      </View>
      {result.kind === 'class' && (
        <View className={`${PAGE_CLASS} px-5 pt-3`}>
          <PersonChoice
            offersEverybody
            isOnGround
            people={result.people}
            value={personId}
            onChange={setPersonId}
          />
        </View>
      )}
      <View
        className="mx-5 mt-3 flex-1 items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          setZoom(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height))
        }
      >
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('story.preview')}
            testID="story-preview"
            collapsable={false}
            className="absolute items-center justify-center overflow-hidden rounded-tile bg-stone"
            style={{ width: CANVAS.width * zoom, height: CANVAS.height * zoom }}
          >
            <View
              className="pointer-events-none select-none"
              style={{ transform: [{ scale: zoom || 1 }] }}
            >
              <StoryCanvas {...picture} />
            </View>
          </View>
        </GestureDetector>
      </View>
      <Text variant="caption" tone="ink-soft" className="px-5 py-2 text-center">
        {t(photo ? 'story.placeHint' : 'story.transparent')}
      </Text>
      {photo && <Nudges onNudge={nudge} />}
    </PushedScreen>
  );
}

export function StoryScreen({ route }: ScreenProps<'Story'>) {
  const result = useResult(route.params);
  return result ? <StoryEditor result={result} /> : null;
}
