import moment from 'moment';

import { useServices } from '../../hooks/useServices';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The system date picker, open while mounted. `value` and `onConfirm` use 'YYYY-MM-DD'. */
const DatePicker = ({ value, onConfirm, onCancel }) => {
  const { DateTimePicker } = useServices();

  // The picker works in the device's timezone. Noon exists on every day, unlike midnight.
  const noon = moment(value, DATE_FORMAT).hour(12).toDate();

  return (
    <DateTimePicker
      mode="date"
      value={noon}
      onConfirm={(date) => onConfirm(moment(date).format(DATE_FORMAT))}
      onCancel={onCancel}
    />
  );
};

export default DatePicker;
