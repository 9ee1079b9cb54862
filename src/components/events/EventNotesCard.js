import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../common/AppText';
import BareInput from '../common/BareInput';
import Card from '../common/Card';
import FieldError from '../common/FieldError';

const EventNotesCard = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'notes' });
  const { value, onChange, onBlur } = field;

  return (
    <Card style={styles.card}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {t('events.notes')}
      </AppText>
      <BareInput
        multiline
        label={t('events.notes')}
        placeholder={t('events.notesPlaceholder')}
        scrollEnabled={false}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
      />
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  input: { minHeight: 66 },
});

export default memo(EventNotesCard);
