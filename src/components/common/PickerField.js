import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import IconButton from './IconButton';
import ValueField from './ValueField';

/** The base of `DateField` and `TimeField`: a `ValueField` that opens `Picker`. */
const PickerField = ({ Picker, label, text, pickerValue, onChange, onClear, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleConfirm = (value) => {
    setIsOpen(false);
    onChange(value);
  };

  return (
    <>
      <ValueField label={label} value={text} onPress={handleOpen} {...fieldProps} />
      {onClear && !fieldProps.isPlaceholder && (
        <IconButton
          icon="close"
          label={t('common.clearField', { label })}
          variant="muted"
          color="textSecondary"
          size={28}
          onPress={onClear}
        />
      )}
      {isOpen && (
        <Picker value={pickerValue} onConfirm={handleConfirm} onCancel={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default PickerField;
