import { type ReactElement, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { IsInsideSheetContext } from '../overlays/sheet-context';
import { useStyles } from './app-text-input.styles';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed input that every field is built on. It works on a screen and inside a sheet. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { SheetTextInput } = getAdapters();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={theme.colors.textMuted}
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.name}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}
