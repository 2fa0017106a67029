import { ScrollView, View } from 'react-native';
import type * as phone from './keyboard';

// A browser reveals the focused field by itself, but not the margin that holds its message.
export const focusField: typeof phone.focusField = input => {
  input.focus();
  (input as unknown as HTMLElement).scrollIntoView({ block: 'nearest' });
};

export const KeyboardRoot: typeof phone.KeyboardRoot = ({ children }) => <>{children}</>;

export const KeyboardArea: typeof phone.KeyboardArea = ({ children }) => <>{children}</>;

export const KeyboardBar: typeof phone.KeyboardBar = props => <View {...props} />;

export const KeyboardScrollView: typeof phone.KeyboardScrollView = props => (
  <ScrollView {...props} />
);
