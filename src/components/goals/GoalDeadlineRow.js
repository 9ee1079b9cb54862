import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addMonths } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import DateField from '../common/DateField';
import FormRow from '../common/FormRow';

const GoalDeadlineRow = ({ control }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ control, name: 'deadline' });
  const label = t('goals.editor.deadline');

  return (
    <FormRow icon="calendar" tone="event" label={label}>
      <DateField
        label={label}
        value={field.value}
        defaultValue={addMonths(today, 1)}
        onChange={field.onChange}
        onClear={() => field.onChange(null)}
      />
    </FormRow>
  );
};

export default GoalDeadlineRow;
