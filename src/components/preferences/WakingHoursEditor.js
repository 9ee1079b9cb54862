import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import WakingHoursChart from './WakingHoursChart';
import { SPACING } from '../../constants/theme';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { countWakingHours, wrapHour } from '../../domain/wakingHours';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Stepper from '../common/Stepper';
import TileRow from '../common/TileRow';

const HourStepper = ({ icon, tone, label, hour, onChange }) => {
  const { formatMinuteOfDay } = useFormatters();

  return (
    <TileRow style={styles.row}>
      <Stepper
        label={label}
        tone={tone}
        variant="tinted"
        buttonSize={48}
        value={hour}
        min={-Infinity}
        onChange={(nextHour) => onChange(wrapHour(nextHour))}
        style={styles.stepper}
      >
        <View style={styles.label}>
          <Icon name={icon} size={14} color={tone} />
          <AppText variant="label" color={tone}>
            {label}
          </AppText>
        </View>
        <AppText
          variant="title1"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {formatMinuteOfDay(hour * MINUTES_PER_HOUR)}
        </AppText>
      </Stepper>
    </TileRow>
  );
};

/** Edits `wakeHour` and `sleepHour` of `preferences`. Calls `onChange` with the changed one. */
const WakingHoursEditor = ({ preferences, onChange }) => {
  const { t } = useTranslation();

  return (
    <Card tone="warning" style={styles.card}>
      <View style={styles.summary}>
        <WakingHoursChart wakingHours={preferences} />
        <AppText variant="label" color="warning" align="center">
          {t('settings.wakingHours.awake', { count: countWakingHours(preferences) })}
        </AppText>
      </View>
      <HourStepper
        icon="sunny"
        tone="warning"
        label={t('settings.wakingHours.wake')}
        hour={preferences.wakeHour}
        onChange={(wakeHour) => onChange({ wakeHour })}
      />
      <HourStepper
        icon="moon"
        tone="event"
        label={t('settings.wakingHours.sleep')}
        hour={preferences.sleepHour}
        onChange={(sleepHour) => onChange({ sleepHour })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.tileInset },
  summary: { gap: 8, padding: 12, paddingBottom: 6 },
  row: { paddingVertical: 10 },
  stepper: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

export default WakingHoursEditor;
