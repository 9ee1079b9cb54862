import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import GoalPacePanel from './GoalPacePanel';
import GoalStepper from './GoalStepper';
import { createProgressSchema } from '../../domain/goalForm';
import { joinDetails } from '../../domain/text';
import { useSaveGoalMutation } from '../../hooks/goalQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { getCategoryTone } from '../categories/categoryPresentation';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';

/** Sets the current value of `goal`. `draftText` is null until the user changes the value. */
const GoalProgressSheet = ({ goal, category, isVisible, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();
  const { formatDate, formatNumber } = useFormatters();
  const saveMutation = useSaveGoalMutation();
  const [draftText, setDraftText] = useState(null);

  const text = draftText ?? formatNumber(goal.current);
  const { data: value = goal.current, error } = createProgressSchema(goal.target).safeParse(text);
  const dueText =
    goal.deadline && t('goals.stepper.due', { date: formatDate(goal.deadline, 'long') });

  const handleClose = () => {
    onClose();
    setDraftText(null);
  };

  const saveProgress = (onSaved) => {
    if (error) return playErrorHaptic();
    if (draftText === null) return onSaved();

    if (value === goal.target) playSuccessHaptic();
    saveMutation.mutate({ goalId: goal.id, changes: { current: value } }, { onSuccess: onSaved });
  };

  const openEditor = () => {
    handleClose();
    runAfterSheetCloses(() => navigation.navigate('GoalEditor', { goalId: goal.id }));
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={goal.title}
      subtitle={joinDetails([category?.name, dueText])}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('goals.editor.edit')}
          variant="muted"
          onPress={() => saveProgress(openEditor)}
        />
      }
      footer={<Button label={t('goals.stepper.save')} onPress={() => saveProgress(handleClose)} />}
      onClose={handleClose}
    >
      <GoalStepper
        goal={goal}
        tone={getCategoryTone(category)}
        text={text}
        value={value}
        error={error?.issues[0].message}
        onChangeText={setDraftText}
      />
      <GoalPacePanel goal={{ ...goal, current: value }} />
    </Sheet>
  );
};

export default GoalProgressSheet;
