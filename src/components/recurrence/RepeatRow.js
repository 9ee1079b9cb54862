import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CustomRepeatForm from './CustomRepeatForm';
import { listPresetPatterns } from '../../domain/recurrenceChoices';
import { buildRule } from '../../domain/recurrencePattern';
import { describePattern } from '../../domain/recurrenceText';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuleDescription } from '../../hooks/useRuleDescription';
import FormRow from '../common/FormRow';
import OptionSheet from '../common/OptionSheet';
import Sheet from '../common/Sheet';

const CUSTOM_VALUE = 'custom';

/** A form row that edits `rule`, an RRULE value or null. A null `anchorDate` means today. */
const RepeatRow = ({ rule, anchorDate, tone = 'primary', onChange }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const date = anchorDate ?? today;
  const description = useRuleDescription(rule, date);
  const [openSheet, setOpenSheet] = useState(null);

  const presetOptions = listPresetPatterns(date).map((pattern) => ({
    value: buildRule(pattern),
    label: describePattern(pattern, formatters),
  }));
  const isCustom = Boolean(rule) && !presetOptions.some((option) => option.value === rule);
  const options = [
    { value: null, label: t('recurrence.never') },
    ...presetOptions,
    {
      value: CUSTOM_VALUE,
      label: t('recurrence.custom'),
      description: isCustom ? description : t('recurrence.customHint'),
    },
  ];

  const closeSheet = () => setOpenSheet(null);

  const handleSelect = (value) =>
    value === CUSTOM_VALUE ? setOpenSheet('custom') : onChange(value);

  const handleCustomSubmit = (customRule) => {
    closeSheet();
    onChange(customRule);
  };

  return (
    <>
      <FormRow
        icon="repeat"
        tone={tone}
        label={t('recurrence.repeat')}
        value={description}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        isVisible={openSheet === 'presets'}
        title={t('recurrence.repeat')}
        options={options}
        value={isCustom ? CUSTOM_VALUE : (rule ?? null)}
        onSelect={handleSelect}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={openSheet === 'custom'}
        title={t('recurrence.customTitle')}
        onClose={closeSheet}
      >
        <CustomRepeatForm rule={rule} anchorDate={date} onSubmit={handleCustomSubmit} />
      </Sheet>
    </>
  );
};

export default RepeatRow;
