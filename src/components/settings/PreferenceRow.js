import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasNullValue } from '../../domain/objects';
import { useUpdateUserMutation } from '../../hooks/userQueries';
import { useUser } from '../../hooks/useUser';
import Button from '../common/Button';
import FormRow from '../common/FormRow';
import Sheet from '../common/Sheet';

/** A `FormRow` that opens a preference `Editor` in a sheet. Save stores what it changed. */
const PreferenceRow = ({ Editor, label, saveTone, ...rowProps }) => {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUserMutation();

  // Null while the sheet is closed.
  const [changes, setChanges] = useState(null);
  const closeSheet = () => setChanges(null);

  const saveButton = (
    <Button
      label={t('common.save')}
      tone={saveTone}
      isDisabled={hasNullValue({ ...changes })}
      onPress={() => updateUser.mutate({ ...changes }, { onSuccess: closeSheet })}
    />
  );

  return (
    <>
      <FormRow label={label} onPress={() => setChanges({})} {...rowProps} />
      <Sheet isVisible={changes !== null} title={label} footer={saveButton} onClose={closeSheet}>
        <Editor
          preferences={{ ...user, ...changes }}
          onChange={(change) => setChanges({ ...changes, ...change })}
        />
      </Sheet>
    </>
  );
};

export default PreferenceRow;
