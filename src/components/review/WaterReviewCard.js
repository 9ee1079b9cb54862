import { useTranslation } from 'react-i18next';

import MetricCard from './MetricCard';
import { describeChange, describeDailyValues } from './reviewPresentation';
import { useFormatters } from '../../hooks/useFormatters';

const WaterReviewCard = ({ review }) => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { days, elapsedDays, totals, previousTotals, waterGoalMl } = review;
  const formatVolume = (amountMl) => t('review.water.volume', { amountMl });

  const value = formatVolume(totals.averageWaterMl);
  const caption = t('review.water.goalDays', { count: review.waterGoalDayCount });
  const change = describeChange(
    t,
    totals.averageWaterMl - previousTotals.averageWaterMl,
    formatVolume,
  );
  const dailyValues = describeDailyValues(elapsedDays, {
    formatWeekday,
    formatDay: (day) => formatVolume(day.waterMl),
  });

  return (
    <MetricCard
      tone="water"
      cardTone="water"
      icon="water"
      title={t('review.water.title')}
      value={value}
      caption={caption}
      change={change}
      summary={t('review.water.summary', { value, caption, change: change.sentence, dailyValues })}
      bars={days.map(({ date, waterMl }) => ({
        date,
        value: waterMl,
        isDimmed: waterMl < waterGoalMl,
      }))}
      maxValue={waterGoalMl}
    />
  );
};

export default WaterReviewCard;
