import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Button, Text } from '@tracker/ui';
import { use, type ReactNode, type Ref } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardArea, KeyboardBar, KeyboardScrollView } from '@/device/keyboard';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { LiveBar } from './LiveBar';
import { TrashedBar } from './TrashedBar';
import { UnsavedNotice } from './UnsavedNotice';

export const PAGE_CLASS = 'w-full max-w-page self-center';

export const BODY_CLASS = `${PAGE_CLASS} px-5 pb-6 pt-3`;

/** For a virtual list that holds fields. */
export const renderFormScroller = (props: ScrollViewProps) => <KeyboardScrollView {...props} />;

/** Stays in view below a screen's body. */
export function Footer({ children }: { children: ReactNode }) {
  return (
    <View className="border-t border-line">
      <View className={`${PAGE_CLASS} gap-2 px-5 py-2`}>{children}</View>
    </View>
  );
}

type FrameProps = {
  header: ReactNode;
  footer?: ReactNode;
  bottomInset?: number;
  children: ReactNode;
};

function Frame({ header, footer, bottomInset = 0, children }: FrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  return (
    <View
      className="flex-1 bg-ground"
      style={{
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: bottomInset,
      }}
    >
      <KeyboardArea bottomGap={bottomInset + tabBarHeight}>
        {header}
        <UnsavedNotice className={`${PAGE_CLASS} px-5 pt-2`} />
        <View className="flex-1">{children}</View>
        <KeyboardBar className="bg-ground">
          <TrashedBar className={PAGE_CLASS} />
          <LiveBar className={PAGE_CLASS} />
          {footer && <Footer>{footer}</Footer>}
        </KeyboardBar>
      </KeyboardArea>
    </View>
  );
}

type ScreenProps = Pick<FrameProps, 'footer' | 'children'> & { title: string; action?: ReactNode };

export function TabScreen({ title, caption, action, ...props }: ScreenProps & { caption: string }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const header = (
    <View className={`${PAGE_CLASS} flex-row items-center gap-2 px-5 pb-2 pt-4`}>
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="ink-faint">
          {caption}
        </Text>
      </View>
      {action}
      <Button
        size="icon"
        look="light"
        icon="settings"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
  return <Frame header={header} {...props} />;
}

export function PushedScreen({ title, action, ...props }: ScreenProps) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const header = (
    <View className="border-b border-line">
      <View className={`${PAGE_CLASS} min-h-14 flex-row items-center gap-1 pl-2 pr-5`}>
        <Button
          size="icon"
          look="plain"
          icon="back"
          repeats
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="heading" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
  return <Frame header={header} bottomInset={useSafeAreaInsets().bottom} {...props} />;
}

export function ScrollBody({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <KeyboardScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${BODY_CLASS} gap-3`}
    >
      {children}
    </KeyboardScrollView>
  );
}
