import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import BareInput from '../common/BareInput';
import Card from '../common/Card';
import FieldError from '../common/FieldError';

/** The large title input of the goal and habit editors, bound to the field `title`. */
const TitleCard = ({ control, placeholder, autoFocus }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'title' });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Card style={styles.card}>
      <BareInput
        ref={ref}
        label={t('goals.editor.title')}
        variant="title2"
        placeholder={placeholder}
        autoFocus={autoFocus}
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
      />
      <FieldError message={fieldState.error?.message} style={styles.error} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  input: { minHeight: SIZES.input },
  error: { marginBottom: 8 },
});

export default TitleCard;
