import { TextInput } from 'react-native';

/** The sheet's own input throws on blur in a browser. */
export const SheetInput = TextInput;
