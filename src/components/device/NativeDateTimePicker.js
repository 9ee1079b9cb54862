import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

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

const IosPicker = ({ mode, value, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draft, setDraft] = useState(value);

  return (
    <Sheet
      isVisible
      isSwipeEnabled={false}
      title={t(`common.picker.${mode}`)}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(draft)} />}
      contentStyle={styles.content}
      onClose={onCancel}
    >
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        accentColor={palette.primary.accent}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </Sheet>
  );
};

/** The `DateTimePicker` service: Android's dialog or an iOS picker in a sheet, open while mounted. */
const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingHorizontal: 0 },
});

export default NativeDateTimePicker;
