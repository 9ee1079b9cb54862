import { useServices } from '../../hooks/useServices';

/** The system time picker, open while mounted. `value` and `onConfirm` use the minute of day. */
const TimePicker = ({ value, onConfirm, onCancel }) => {
  const { DateTimePicker } = useServices();

  // A fixed day without a DST change, so that every wall time can be picked.
  const time = new Date(2001, 0, 1, 0, value);

  return (
    <DateTimePicker
      mode="time"
      value={time}
      onConfirm={(date) => onConfirm(date.getHours() * 60 + date.getMinutes())}
      onCancel={onCancel}
    />
  );
};

export default TimePicker;
