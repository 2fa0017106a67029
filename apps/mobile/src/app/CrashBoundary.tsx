import { Button, EmptyBox } from '@tracker/ui';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { useLive } from '@/stores/live';

function WayBack({ onPress }: { onPress: () => void }) {
  const { t } = useWords();
  const isLive = useLive(state => state.live !== undefined);
  return (
    <View className="flex-1 justify-center bg-ground p-5">
      <EmptyBox icon="alert" title={t('common.crashed')} hint={t('common.crashedBody')}>
        <Button label={t(isLive ? 'common.backToWorkout' : 'common.backHome')} onPress={onPress} />
      </EmptyBox>
    </View>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <WayBack onPress={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
