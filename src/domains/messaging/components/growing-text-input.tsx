import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { AppTextInput, type AppTextInputProps } from '@/components/forms/app-text-input';
import { useStyles } from './growing-text-input.styles';

const MAX_LINE_COUNT = 6;

/** A multiline input as tall as its text. An invisible copy sets the height, also when code changes the value. */
export function GrowingTextInput(inputProps: AppTextInputProps & { value: string; placeholder: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AppText aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.invisibleCopy]}>
        {/* The final character gives an empty last line its height. */}
        {inputProps.value === '' ? inputProps.placeholder : `${inputProps.value}.`}
      </AppText>
      <AppTextInput {...inputProps} multiline style={[styles.text, styles.input]} />
    </View>
  );
}
