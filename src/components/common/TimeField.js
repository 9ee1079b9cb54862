import { useTranslation } from 'react-i18next';

import PickerField from './PickerField';
import TimePicker from './TimePicker';
import { useFormatters } from '../../hooks/useFormatters';

/** As `DateField`, for a minute of day (0 to 1439) or null. `defaultValue` is 09:00. */
const TimeField = ({ value = null, defaultValue = 9 * 60, placeholder, ...fieldProps }) => {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const isEmpty = value === null;

  return (
    <PickerField
      Picker={TimePicker}
      text={isEmpty ? (placeholder ?? t('common.picker.addTime')) : formatMinuteOfDay(value)}
      pickerValue={value ?? defaultValue}
      isPlaceholder={isEmpty}
      {...fieldProps}
    />
  );
};

export default TimeField;
