import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { FieldProps } from '@tracker/ui';
import { withUniwind } from 'uniwind';

/** Tells the sheet about the keyboard. */
export const SheetInput = withUniwind(BottomSheetTextInput) as FieldProps['input'];
