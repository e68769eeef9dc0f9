import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { COLORS } from '../../theme/colors';
import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

/** Both pickers run in UTC, where an instant equals its wall-clock milliseconds. */
function getSharedOptions({ mode, valueMs, maximumMs }: DateTimePickerProps) {
  return {
    mode,
    value: new Date(valueMs),
    maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
    timeZoneName: 'UTC',
  };
}

function AndroidPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getSharedOptions(props),
      is24Hour: props.uses24HourClock,
      onValueChange: (_event, date) => props.onChange(date.getTime()),
      onDismiss: props.onDismiss,
      // Otherwise the picker would stay mounted, and its button could not open it again.
      onError: () => props.onDismiss(),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const isDate = props.mode === 'date';
  return (
    <NativeDateTimePicker
      {...getSharedOptions(props)}
      display={isDate ? 'inline' : 'spinner'}
      // An explicit locale would override the phone's 12- or 24-hour setting on the time wheel.
      locale={isDate ? props.language : undefined}
      themeVariant="dark"
      accentColor={COLORS.accent}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  );
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}
