import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getFormRule } from '../../domain/eventForm';
import FieldError from '../common/FieldError';
import FormGroup from '../common/FormGroup';
import ReminderRow from '../common/ReminderRow';
import RepeatRow from '../recurrence/RepeatRow';

const EventOptionsGroup = ({ control }) => {
  const times = useWatch({ control, name: 'times' });
  const { field: reminder } = useController({ control, name: 'reminderMin' });
  const { field: recurrence, fieldState } = useController({ control, name: 'recurrence' });

  return (
    <FormGroup>
      <ReminderRow
        tone="event"
        value={reminder.value}
        isAllDay={times.allDay}
        onChange={reminder.onChange}
      />
      <RepeatRow
        tone="event"
        rule={getFormRule({ recurrence: recurrence.value, times })}
        anchorDate={times.startDate}
        onChange={(rule) =>
          recurrence.onChange({ rule, anchorDate: times.startDate, isEdited: true })
        }
      />
      <FieldError message={fieldState.error?.message} style={styles.error} />
    </FormGroup>
  );
};

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.card, paddingBottom: 10 },
});

export default memo(EventOptionsGroup);
