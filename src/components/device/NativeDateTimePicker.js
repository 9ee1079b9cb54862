import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import IosDateTimePicker from './IosDateTimePicker';

const AndroidPicker = ({ mode, value, onConfirm, onCancel }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  // Opened once: the library's component would reset the dialog to `value` on each render.
  useEffect(() => {
    openDialog();
  }, []);

  return null;
};

/** The `DateTimePicker` service: Android's dialog or the iOS picker, open while mounted. */
const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosDateTimePicker;

export default NativeDateTimePicker;
