import { FONT_FAMILY, palette } from '@tracker/ui';
import type { Ref } from 'react';
import {
  Image,
  StyleSheet,
  Text,
  View,
  type ImageProps,
  type TextProps,
  type TextStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { photos } from '@/device/photos';
import { STORY_PIXELS } from '@/device/photos/types';
import type { StoryContent } from './storyContent';
import type { Placement } from './usePlacement';

/** From pixels of the finished image to points. */
const px = (pixels: number) => (pixels * photos.captureWidth) / STORY_PIXELS.width;

export const CANVAS = { width: px(STORY_PIXELS.width), height: px(STORY_PIXELS.height) };

const type = (size: number, fontWeight: TextStyle['fontWeight'], color: string): TextStyle => ({
  fontFamily: FONT_FAMILY,
  fontSize: px(size),
  lineHeight: px(size * 1.25),
  fontWeight,
  color,
});

// The dark panel keeps the text legible on any photo; all around it is transparent.
const styles = StyleSheet.create({
  canvas: { ...CANVAS, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { ...CANVAS, position: 'absolute' },
  panel: {
    width: px(880),
    padding: px(64),
    borderRadius: px(72),
    gap: px(16),
    backgroundColor: palette['charcoal-veil'],
  },
  lines: { gap: px(8) },
  row: { flexDirection: 'row', gap: px(32) },
  rule: {
    height: px(8),
    width: px(140),
    borderRadius: px(4),
    marginBottom: px(20),
    backgroundColor: palette['flame-bright'],
  },
  mode: {
    ...type(38, '700', palette.chalk),
    flex: 1,
    textTransform: 'uppercase',
    letterSpacing: px(4),
  },
  quiet: type(36, '500', palette.chalk),
  name: type(58, '700', palette.chalk),
  label: { ...type(44, '500', palette.chalk), flex: 1 },
  value: { ...type(44, '700', palette.chalk), fontVariant: ['tabular-nums'] },
});

/** More lines fit the picture only if each keeps to one. */
const MOST_WRAPPED = 7;

/** The panel holds seven characters at full size. */
const totalStyle = (text: string) => type(170 * Math.min(1, 7 / text.length), '800', palette.chalk);

const Line = (props: TextProps) => <Text allowFontScaling={false} {...props} />;

type StoryCanvasProps = Pick<ImageProps, 'onLoad' | 'onError'> & {
  content: StoryContent;
  photo: string | undefined;
  placement: SharedValue<Placement>;
  ref?: Ref<View>;
};

export function StoryCanvas({ content, photo, placement, ref, ...photoEvents }: StoryCanvasProps) {
  const { width } = CANVAS;
  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = placement.get();
    return { transform: [{ translateX: x * width }, { translateY: y * width }, { scale }] };
  });
  return (
    <View ref={ref} collapsable={false} style={styles.canvas}>
      {photo !== undefined && (
        <Image
          key={photo}
          source={{ uri: photo }}
          resizeMode="cover"
          fadeDuration={0}
          style={styles.photo}
          {...photoEvents}
        />
      )}
      <Animated.View style={[styles.panel, placed]}>
        <View style={styles.row}>
          <Line style={styles.mode}>{content.mode}</Line>
          <Line style={styles.quiet}>{content.date}</Line>
        </View>
        <Line style={styles.name} numberOfLines={3}>
          {content.name}
        </Line>
        {content.note !== undefined && <Line style={styles.quiet}>{content.note}</Line>}
        <Line style={totalStyle(content.headline)} testID="story-total">
          {content.headline}
        </Line>
        <View style={styles.rule} />
        <View style={styles.lines}>
          {content.lines.map(([label, value], index) => (
            <View key={index} style={styles.row}>
              <Line
                style={styles.label}
                numberOfLines={content.lines.length > MOST_WRAPPED ? 1 : 2}
              >
                {label}
              </Line>
              <Line style={styles.value}>{value}</Line>
            </View>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}
