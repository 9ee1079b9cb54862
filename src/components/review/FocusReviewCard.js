import { useTranslation } from 'react-i18next';

import MetricCard from './MetricCard';
import { describeChange, describeDailyValues } from './reviewPresentation';
import { useFormatters } from '../../hooks/useFormatters';

const FocusReviewCard = ({ review }) => {
  const { t } = useTranslation();
  const { formatDuration, formatWeekday } = useFormatters();
  const { days, elapsedDays, totals, previousTotals } = review;

  const value = formatDuration(totals.focusMin);
  const caption = t('review.focus.sessions', { count: totals.sessionCount });
  const change = describeChange(t, totals.focusMin - previousTotals.focusMin, formatDuration);
  const dailyValues = describeDailyValues(elapsedDays, {
    formatWeekday,
    formatDay: (day) => formatDuration(day.focusSec / 60),
  });

  return (
    <MetricCard
      tone="primary"
      icon="hourglass"
      title={t('review.focus.title')}
      value={value}
      caption={caption}
      change={change}
      summary={t('review.focus.summary', { value, caption, change: change.sentence, dailyValues })}
      bars={days.map(({ date, focusSec }) => ({ date, value: focusSec }))}
      maxValue={Math.max(...days.map((day) => day.focusSec))}
    />
  );
};

export default FocusReviewCard;
