import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween } from '../../domain/dates';
import { getFormDuration } from '../../domain/eventForm';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';
import ItemBar from '../calendar/ItemBar';
import AppText from '../common/AppText';
import BareInput from '../common/BareInput';
import Card from '../common/Card';
import FieldError from '../common/FieldError';

const describeLength = (times, { t, formatDuration }) => {
  const durationMin = getFormDuration(times);
  if (durationMin < 0) return null;
  if (!times.allDay) return formatDuration(durationMin);

  return t('events.dayCount', { count: countDaysBetween(times.startDate, times.endDate) + 1 });
};

const EventTitleCard = ({ control, isNew }) => {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const palette = usePalette();
  const times = useWatch({ control, name: 'times' });
  const { field, fieldState } = useController({ control, name: 'title' });
  const { value, onChange, onBlur } = field;

  return (
    <Card style={[styles.card, fieldState.invalid && { borderColor: palette.danger.fill }]}>
      <ItemBar color={palette.event.fill} />
      <View style={styles.text}>
        <BareInput
          multiline
          autoFocus={isNew}
          label={t('events.title')}
          placeholder={t('events.titlePlaceholder')}
          variant="title2"
          enterKeyHint="done"
          blurOnSubmit
          scrollEnabled={false}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\n/g, ' '))}
          onBlur={onBlur}
        />
        <AppText variant="footnote" color="textSecondary">
          {joinDetails([
            formatDate(times.startDate, 'full'),
            describeLength(times, { t, formatDuration }),
          ])}
        </AppText>
        <FieldError message={fieldState.error?.message} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});

export default memo(EventTitleCard);
