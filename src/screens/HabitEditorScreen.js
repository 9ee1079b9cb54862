import { useTranslation } from 'react-i18next';

import EditedRecordLoader from '../components/goals/EditedRecordLoader';
import HabitForm from '../components/habits/HabitForm';

const HabitEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const habitId = route.params?.habitId;

  if (!habitId) return <HabitForm />;

  return (
    <EditedRecordLoader type="habit" id={habitId} title={t('habits.editor.edit')}>
      {(habit) => <HabitForm habit={habit} />}
    </EditedRecordLoader>
  );
};

export default HabitEditorScreen;
