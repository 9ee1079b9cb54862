import { useTranslation } from 'react-i18next';

import EditedRecordLoader from '../components/goals/EditedRecordLoader';
import GoalForm from '../components/goals/GoalForm';

const GoalEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const goalId = route.params?.goalId;

  if (!goalId) return <GoalForm />;

  return (
    <EditedRecordLoader type="goal" id={goalId} title={t('goals.editor.edit')}>
      {(goal) => <GoalForm goal={goal} />}
    </EditedRecordLoader>
  );
};

export default GoalEditorScreen;
