import { useTranslation } from 'react-i18next';

import DatePicker from './DatePicker';
import PickerField from './PickerField';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';

/**
 * A field for a 'YYYY-MM-DD' `value` or null. An empty field shows `placeholder` and opens the
 * picker on `defaultValue` (today). `onClear` adds a clear button; `text` replaces the shown date.
 */
const DateField = ({ value, defaultValue, placeholder, ...fieldProps }) => {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();

  return (
    <PickerField
      Picker={DatePicker}
      text={value ? formatRelativeDate(value) : (placeholder ?? t('common.picker.addDate'))}
      pickerValue={value ?? defaultValue ?? today}
      isPlaceholder={!value}
      {...fieldProps}
    />
  );
};

export default DateField;
