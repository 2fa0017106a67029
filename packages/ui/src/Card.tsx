import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CARD_CLASS = 'gap-3 rounded-card bg-card p-4';
const ROW_CLASS = 'flex-row items-center gap-x-2.5 rounded-input bg-card px-3 py-2.5';

type CardProps = ViewProps & { title?: string; caption?: string };

export function Card({ title, caption, children, className = '', ...props }: CardProps) {
  return (
    <View className={`${CARD_CLASS} ${className}`} {...props}>
      {title !== undefined && (
        <View className="gap-0.5">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" tone="ink-faint">
              {caption}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

type PressableCardProps = TouchableProps & {
  /** One line of a list. */
  isRow?: boolean;
};

export function PressableCard({ isRow, className = '', ...props }: PressableCardProps) {
  return (
    <Touchable
      role="button"
      className={`${isRow ? ROW_CLASS : CARD_CLASS} active:bg-recessed ${className}`}
      {...props}
    />
  );
}

export function HeroCard({ children }: { children: ReactNode }) {
  return <View className="gap-4 rounded-hero bg-charcoal p-5">{children}</View>;
}

export function Divider() {
  return <View className="h-px bg-line" />;
}

export function Overline({ children }: { children: string }) {
  return (
    <Text variant="overline" tone="ink-soft" role="heading" className="px-1 pt-3">
      {children}
    </Text>
  );
}
