import { View } from 'react-native';

export function Swatch({ colour }: { colour: string }) {
  return <View className="size-3 rounded-full" style={{ backgroundColor: colour }} />;
}
