import { useTranslation } from 'react-i18next';

import DayMark from './DayMark';
import { addDays } from '../../domain/dates';
import { getCheckState } from '../../domain/habitCheckLog';
import { matchesSchedule } from '../../domain/habitSchedule';
import { useSetHabitCheckMutation } from '../../hooks/habitQueries';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import OptionSheet from '../common/OptionSheet';
import PagingButtons from '../common/PagingButtons';

const buildOptions = (t, { isScheduled, isToday }) => {
  const buildOption = (value, key, status) => ({
    value,
    label: t(`habits.day.${key}`),
    description: isScheduled ? t(`habits.day.${key}Description`) : undefined,
    leading: <DayMark status={status} size={28} />,
  });
  const doneOption = buildOption('done', 'done', 'done');

  if (!isScheduled) return [doneOption, buildOption(null, 'rest', 'unscheduled')];

  return [
    doneOption,
    buildOption('skipped', 'skipped', 'skipped'),
    isToday ? buildOption(null, 'due', 'due') : buildOption(null, 'missed', 'missed'),
  ];
};

/**
 * Sets the check of `date`, and is closed while `date` is null. A heat map cell is smaller than a
 * fingertip, so the arrows move to the neighbouring day.
 */
const HabitDaySheet = ({ habit, checkLog, date, onChangeDate }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { formatRelativeDate } = useFormatters();
  const checkMutation = useSetHabitCheckMutation();

  const shownDate = date ?? today;
  const isScheduled = matchesSchedule(habit, shownDate);

  return (
    <OptionSheet
      isVisible={date !== null}
      title={formatRelativeDate(shownDate)}
      subtitle={isScheduled ? habit.title : t('habits.day.restHint')}
      headerAction={
        <PagingButtons
          previousLabel={t('habits.day.previous')}
          nextLabel={t('habits.day.next')}
          hasNext={shownDate < today}
          onStep={(step) => onChangeDate(addDays(shownDate, step))}
        />
      }
      options={buildOptions(t, { isScheduled, isToday: shownDate === today })}
      value={getCheckState(checkLog, shownDate)}
      onSelect={(checkState) =>
        checkMutation.mutate({ habitId: habit.id, date: shownDate, checkState })
      }
      onClose={() => onChangeDate(null)}
    />
  );
};

export default HabitDaySheet;
