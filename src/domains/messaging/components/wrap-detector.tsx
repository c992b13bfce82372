import { type ReactElement, useEffect, useState } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from '@/components/display/app-text';

// Layout rounds each height to the pixel grid.
const HEIGHT_TOLERANCE = 2;

interface WrapDetectorProps {
  text: string;
  /** Must hide the text and give it the width to test. */
  style: StyleProp<TextStyle>;
  onChange: (isWrapped: boolean) => void;
}

/** Reports whether `text` takes more than one line, which depends on the language, font scale and screen width. */
export function WrapDetector({ text, style, onChange }: WrapDetectorProps): ReactElement {
  const [singleLineHeight, setSingleLineHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const isWrapped = fullHeight > singleLineHeight + HEIGHT_TOLERANCE;

  useEffect(() => onChange(isWrapped), [isWrapped, onChange]);

  return (
    <>
      <AppText
        aria-hidden
        numberOfLines={1}
        style={style}
        onLayout={({ nativeEvent }) => setSingleLineHeight(nativeEvent.layout.height)}
      >
        {text}
      </AppText>
      <AppText aria-hidden style={style} onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}>
        {text}
      </AppText>
    </>
  );
}
