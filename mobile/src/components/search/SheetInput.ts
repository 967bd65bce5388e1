import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, TextInput } from 'react-native';

/** The sheet's own input makes room for a phone's keyboard, but throws in a browser. */
export const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;
