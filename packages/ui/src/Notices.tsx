import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type EmptyBoxProps = { icon: IconName; title: string; hint?: string; children?: ReactNode };

export function EmptyBox({ icon, title, hint, children }: EmptyBoxProps) {
  return (
    <View className="items-center gap-2 rounded-card border border-dashed border-stone px-6 py-5">
      <Icon name={icon} colour="ink-faint" size={28} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" tone="ink-faint" className="text-center">
          {hint}
        </Text>
      )}
      {children && <View className="pt-3">{children}</View>}
    </View>
  );
}

const NOTE_LOOKS = {
  quiet: { box: '', tone: 'ink-soft' },
  accent: { box: 'rounded-input bg-flame-tint p-3', tone: 'flame-text' },
  gain: { box: 'rounded-input bg-gain-tint p-3', tone: 'gain' },
  onDark: { box: 'rounded-input bg-charcoal-raised p-3', tone: 'chalk' },
} as const;

type NoteProps = {
  icon: IconName;
  look?: keyof typeof NOTE_LOOKS;
  children: string;
  className?: string;
  testID?: string;
};

export function Note({ icon, look = 'quiet', children, className = '', testID }: NoteProps) {
  const { box, tone } = NOTE_LOOKS[look];
  return (
    <View testID={testID} className={`flex-row items-center gap-2 ${box} ${className}`}>
      <Icon name={icon} colour={tone} size={16} />
      <Text variant="caption" tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
