import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Without a label it says nothing to a screen reader. */
type IconTileProps = { name: IconName; label?: string; isSmall?: boolean };

export function IconTile({ name, label, isSmall }: IconTileProps) {
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      className={`items-center justify-center rounded-tile bg-flame-tint ${isSmall ? 'size-9' : 'size-11'}`}
    >
      <Icon name={name} colour="flame-fill" size={isSmall ? 18 : 22} />
    </View>
  );
}

export function Badge({ children, isAccent }: { children: string; isAccent?: boolean }) {
  return (
    <Text
      variant={isAccent ? 'small' : 'label'}
      tabular
      tone={isAccent ? 'flame-text' : 'ink-soft'}
      className={`max-w-full overflow-hidden rounded-tile ${isAccent ? 'bg-flame-tint px-2 py-0.5' : 'bg-shade px-2.5 py-1'}`}
    >
      {children}
    </Text>
  );
}

type FigureProps = { label: string; value: string; isOnDark?: boolean; testID?: string };

/** Shares a wrapping row with its siblings. */
export function Figure({ label, value, isOnDark, testID }: FigureProps) {
  return (
    <View className="grow gap-0.5">
      <Text variant="overline" tone={isOnDark ? 'chalk-soft' : 'ink-faint'}>
        {label}
      </Text>
      <Text variant="dialog" tabular tone={isOnDark ? 'chalk' : 'ink'} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

type ValueRowProps = { label: string; value: string; isAccent?: boolean; testID?: string };

export function ValueRow({ label, value, isAccent, testID }: ValueRowProps) {
  return (
    <View className="flex-row items-baseline gap-3">
      <Text variant="label" tone={isAccent ? 'flame-text' : 'ink-soft'} className="flex-1">
        {label}
      </Text>
      <Text variant="label" tabular tone={isAccent ? 'flame-text' : 'ink'} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

/** `share` runs from 0 to 1. The figure that it shows must also stand as text. */
export function Meter({ share, isAccent }: { share: number; isAccent?: boolean }) {
  return (
    <View
      className={`h-0.75 rounded-full ${isAccent ? 'bg-flame' : 'bg-stone'}`}
      style={{ width: `${Math.min(1, share || 0) * 100}%` }}
    />
  );
}
