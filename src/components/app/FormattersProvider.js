import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../domain/dates';
import { createFormatters } from '../../domain/formatters';
import { FormattersContext } from '../../hooks/useFormatters';
import { useTimezone } from '../../hooks/useUser';
import { subscribeToForeground } from '../../services/appState';
import { getLocalePreferences } from '../../services/deviceLocale';
import { useClockStore } from '../../store/clockStore';

/** Reads the phone's locale again on each return from the system settings. */
const useLocalePreferences = () => {
  const [preferences, setPreferences] = useState(getLocalePreferences);

  useEffect(() => subscribeToForeground(() => setPreferences(getLocalePreferences())), []);
  return preferences;
};

const FormattersProvider = ({ children }) => {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const today = useClockStore((state) => toLocalDate(state.now, timezone));
  const { uses24HourClock, firstWeekday, decimalSeparator } = useLocalePreferences();

  const formatters = useMemo(
    () => createFormatters({ t, timezone, today, uses24HourClock, firstWeekday, decimalSeparator }),
    [t, timezone, today, uses24HourClock, firstWeekday, decimalSeparator],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
};

export default FormattersProvider;
