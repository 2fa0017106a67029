import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DisclosureProps = {
  title: string;
  caption?: string;
  icon?: IconName;
  startsOpen?: boolean;
  /** Opens it, for instance because it holds an error. */
  mustOpen?: boolean;
  /** Stays in view when it is folded. */
  shortcut?: ReactNode;
  testID?: string;
  children: ReactNode;
};

/** A card that folds down to its title. */
export function Disclosure({
  title,
  caption,
  icon,
  startsOpen = false,
  mustOpen,
  shortcut,
  testID,
  children,
}: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (mustOpen && !isOpen) setIsOpen(true);
  return (
    <View className="rounded-card bg-card">
      <Touchable
        role="button"
        aria-expanded={isOpen}
        testID={testID}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      >
        {icon && <Icon name={icon} colour="ink-soft" />}
        <View className="flex-1">
          <Text>{title}</Text>
          {caption !== undefined && (
            <Text variant="caption" tone="ink-faint" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'collapse' : 'expand'} colour="ink-soft" />
      </Touchable>
      {shortcut}
      {isOpen && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}
