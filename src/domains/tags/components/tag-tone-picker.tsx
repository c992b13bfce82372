import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import type { TagTone } from '@/infrastructure/api/generated';
import { zTagTone } from '@/infrastructure/api/generated/zod.gen';
import { useStyles } from './tag-tone-picker.styles';

interface TagTonePickerProps {
  selectedTone: TagTone;
  onSelect: (tone: TagTone) => void;
}

export function TagTonePicker({ selectedTone, onSelect }: TagTonePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('tags.colour')} style={styles.swatches}>
      {zTagTone.options.map((tone) => (
        <Touchable
          key={tone}
          role="radio"
          aria-label={t(`tags.tones.${tone}`)}
          aria-checked={tone === selectedTone}
          onPress={() => onSelect(tone)}
          style={styles.swatch}
        >
          <Icon name={tone === selectedTone ? 'checkmark-circle' : 'ellipse'} size={36} color={tone} />
        </Touchable>
      ))}
    </View>
  );
}
