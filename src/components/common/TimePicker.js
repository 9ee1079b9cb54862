import { useServices } from '../../hooks/useServices';

/** The system time picker, open while mounted. `value` and `onConfirm` use the minute of day. */
const TimePicker = ({ value, onConfirm, onCancel }) => {
  const { DateTimePicker } = useServices();

  // 1 January has no DST change, so every wall time can be picked. The year is current because
  // JavaScript and the system need not agree on a timezone's past UTC offsets.
  const time = new Date(new Date().getFullYear(), 0, 1, 0, value);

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
