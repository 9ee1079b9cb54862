import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTokenTone } from './tokenTones';
import { DEFAULT_ESTIMATE_MIN } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';
import { useRuleDescription } from '../../hooks/useRuleDescription';
import Chip from '../common/Chip';

const KIND_ICONS = { date: 'calendar-clear', repeat: 'repeat', priority: 'flag', tag: 'pricetag' };

const PartChip = ({ kind, value, label, onRemove }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const tone = getTokenTone({ kind, value }, palette);

  return (
    <Chip
      isSelected
      role="button"
      aria-checked={undefined}
      aria-label={t('quickAdd.removeChip', { label })}
      label={label}
      tone={tone}
      icon={KIND_ICONS[kind]}
      trailingIcon="close"
      onPress={onRemove}
      style={[styles.chip, { borderColor: palette[tone].container }]}
    />
  );
};

const RepeatChip = ({ fields, onRemove }) => {
  const label = useRuleDescription(fields.recurrenceRule, fields.dueDate);

  return <PartChip kind="repeat" label={label} onRemove={onRemove} />;
};

/** One removable chip for each field that the line of `draft` sets. */
const RecognisedChips = ({ draft: { fields, findTokens, removePart } }) => {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime, formatTimeRange } = useFormatters();

  const describeDate = () => {
    const date = formatRelativeDate(fields.dueDate);
    if (!fields.blockStart) return date;

    const time =
      fields.estimateMin === DEFAULT_ESTIMATE_MIN
        ? formatTime(fields.blockStart)
        : formatTimeRange(fields.blockStart, fields.blockEnd);
    return t('quickAdd.dateAndTime', { date, time });
  };

  // A date that only follows from a repeat phrase cannot be removed by itself.
  const hasDateChip = fields.recurrenceRule ? findTokens('date').length > 0 : fields.dueDate;

  return (
    <View style={styles.chips}>
      {hasDateChip && (
        <PartChip kind="date" label={describeDate()} onRemove={() => removePart('date')} />
      )}
      {fields.recurrenceRule && (
        <RepeatChip fields={fields} onRemove={() => removePart('repeat')} />
      )}
      {findTokens('priority').length > 0 && (
        <PartChip
          kind="priority"
          value={fields.priority}
          label={t(`tasks.priorities.${fields.priority}`)}
          onRemove={() => removePart('priority')}
        />
      )}
      {fields.tags.map((tag) => (
        <PartChip key={tag} kind="tag" label={tag} onRemove={() => removePart('tag', tag)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 8 },
  chip: { gap: 4, paddingLeft: 10, paddingRight: 7 },
});

export default RecognisedChips;
