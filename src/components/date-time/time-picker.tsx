import { type ReactElement, useState } from 'react';
import { set } from 'date-fns/set';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { IconButton } from '../controls/icon-button';
import { SegmentedControl } from '../controls/segmented-control';
import { AppText } from '../display/app-text';
import { AppTextInput } from '../forms/app-text-input';
import { Column, Row } from '../layout/stack';
import { useStyles } from './time-picker.styles';

const HOURS_PER_PERIOD = 12;
const STEP_SIZES = { hour: 1, minute: 5 };
const ONE_PM = new Date(2000, 0, 1, 13);

interface TimePartFieldProps {
  part: 'hour' | 'minute';
  value: number;
  range: [min: number, max: number];
  onChange: (value: number) => void;
}

/** A typed number with step buttons, which wrap around at the ends of `range`. */
function TimePartField({ part, value, range: [min, max], onChange }: TimePartFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);
  const paddedValue = String(value).padStart(2, '0');

  function stepValue(direction: 1 | -1): void {
    const valueCount = max - min + 1;
    playSelectionHaptic();
    setTypedText(null);
    onChange(min + ((value - min + direction * STEP_SIZES[part] + valueCount) % valueCount));
  }

  function handleChangeText(text: string): void {
    if (!/^\d*$/.test(text) || Number(text) > max) return;
    setTypedText(text);
    if (text !== '' && Number(text) >= min) onChange(Number(text));
  }

  return (
    <View style={[styles.field, typedText !== null && styles.focused]}>
      <IconButton icon="remove" label={t(`dateTime.${part}.decrease`)} onPress={() => stepValue(-1)} />
      <AppTextInput
        aria-label={t(`dateTime.${part}.label`)}
        value={typedText ?? paddedValue}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={2}
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        onChangeText={handleChangeText}
        onFocus={() => setTypedText(paddedValue)}
        onBlur={() => setTypedText(null)}
        style={styles.input}
      />
      <IconButton icon="add" label={t(`dateTime.${part}.increase`)} onPress={() => stepValue(1)} />
    </View>
  );
}

interface TimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
}

/** Changes the time of `value` to the minute in the phone's time zone, and keeps its day. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const is24HourClock = useFormatters().formatTime(ONE_PM).includes('13');
  const hours = value.getHours();
  const periodHours = hours % HOURS_PER_PERIOD;
  const periodStartHours = hours - periodHours;

  function changeTime(time: { hours: number } | { minutes: number }): void {
    onChange(set(value, { ...time, seconds: 0, milliseconds: 0 }));
  }

  return (
    <Column gap="sm">
      <Row>
        {is24HourClock ? (
          <TimePartField part="hour" value={hours} range={[0, 23]} onChange={(hour) => changeTime({ hours: hour })} />
        ) : (
          <TimePartField
            part="hour"
            value={periodHours || HOURS_PER_PERIOD}
            range={[1, HOURS_PER_PERIOD]}
            onChange={(hour) => changeTime({ hours: periodStartHours + (hour % HOURS_PER_PERIOD) })}
          />
        )}
        <AppText variant="title" aria-hidden>
          :
        </AppText>
        <TimePartField
          part="minute"
          value={value.getMinutes()}
          range={[0, 59]}
          onChange={(minutes) => changeTime({ minutes })}
        />
      </Row>
      {!is24HourClock && (
        <SegmentedControl
          options={[
            { value: 'am', label: t('dateTime.am') },
            { value: 'pm', label: t('dateTime.pm') },
          ]}
          selectedValue={periodStartHours === 0 ? 'am' : 'pm'}
          onSelect={(period) => changeTime({ hours: periodHours + (period === 'am' ? 0 : HOURS_PER_PERIOD) })}
        />
      )}
    </Column>
  );
}
