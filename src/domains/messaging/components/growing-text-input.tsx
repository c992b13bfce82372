import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { AppTextInput, type AppTextInputProps } from '@/components/forms/app-text-input';
import { useStyles } from './growing-text-input.styles';
import { WrapDetector } from './wrap-detector';

const MAX_LINE_COUNT = 6;

type GrowingTextInputProps = AppTextInputProps & { value: string; placeholder: string; shortPlaceholder?: string };

/** A multiline input as tall as its text. An invisible copy sets the height, also when code changes the value. */
export function GrowingTextInput({ shortPlaceholder, ...inputProps }: GrowingTextInputProps): ReactElement {
  const styles = useStyles();
  const [isPlaceholderWrapped, setIsPlaceholderWrapped] = useState(false);
  const placeholder = isPlaceholderWrapped ? shortPlaceholder : inputProps.placeholder;
  return (
    <View style={styles.container}>
      {shortPlaceholder !== undefined && (
        <WrapDetector
          text={inputProps.placeholder}
          style={[styles.text, styles.wrapDetector]}
          onChange={setIsPlaceholderWrapped}
        />
      )}
      <AppText aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.invisibleCopy]}>
        {/* The final character gives an empty last line its height. */}
        {inputProps.value === '' ? placeholder : `${inputProps.value}.`}
      </AppText>
      <AppTextInput {...inputProps} placeholder={placeholder} multiline style={[styles.text, styles.input]} />
    </View>
  );
}
