import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import HighlightedInput from './HighlightedInput';
import QuickAddToolbar from './QuickAddToolbar';
import RecognisedChips from './RecognisedChips';
import { taskSchema } from '../../domain/taskForm';
import { getShortTitle } from '../../domain/tasks';
import { useCreateTaskMutation } from '../../hooks/taskMutations';
import { useQuickAddDraft } from '../../hooks/useQuickAddDraft';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import { playErrorHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import Sheet from '../common/Sheet';

const DraftSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const runAfterSheetCloses = useAfterSheetCloses();
  const draft = useQuickAddDraft();
  const createMutation = useCreateTaskMutation();
  const [showsError, setShowsError] = useState(false);
  const errorKey = taskSchema.safeParse(draft.fields).error?.issues[0].message;

  const handleCreated = ({ value: task, undo }) => {
    onClose();
    draft.clear();
    showToast({ message: t('tasks.toasts.added', { title: getShortTitle(task) }), onUndo: undo });
  };

  const handleSubmit = () => {
    if (createMutation.isPending || !isVisible) return;

    setShowsError(Boolean(errorKey));
    if (errorKey) playErrorHaptic();
    else createMutation.mutate({ fields: draft.fields }, { onSuccess: handleCreated });
  };

  const handleClose = () => {
    setShowsError(false);
    onClose();
  };

  const handleMoreDetails = () => {
    const initialValues = draft.fields;

    handleClose();
    draft.clear();
    runAfterSheetCloses(() => navigation.navigate('TaskEditor', { initialValues }));
  };

  return (
    <Sheet
      isVisible={isVisible}
      onOpen={() => inputRef.current?.focus()}
      onClose={handleClose}
      footer={
        <QuickAddToolbar draft={draft} onMoreDetails={handleMoreDetails} onSubmit={handleSubmit} />
      }
    >
      <AppText role="heading" variant="label" color="textSecondary">
        {t('quickAdd.title')}
      </AppText>
      <HighlightedInput
        ref={inputRef}
        label={t('quickAdd.input')}
        placeholder={t('quickAdd.placeholder')}
        value={draft.text}
        tokens={draft.tokens}
        enterKeyHint="done"
        blurOnSubmit
        onChangeText={draft.setText}
        onSubmitEditing={handleSubmit}
      />
      <FieldError message={showsError && errorKey} />
      <RecognisedChips draft={draft} />
    </Sheet>
  );
};

/** Creates a task from one line. A line that is left unsent is there at the next opening. */
const QuickAddSheet = ({ isVisible, onClose }) => {
  // Mounting at the first opening keeps the date parser and the schemas out of the cold start.
  const [hasOpened, setHasOpened] = useState(false);
  if (isVisible && !hasOpened) setHasOpened(true);

  return hasOpened && <DraftSheet isVisible={isVisible} onClose={onClose} />;
};

export default QuickAddSheet;
