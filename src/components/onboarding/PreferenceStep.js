import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import StepScreen from './StepScreen';
import { hasNullValue } from '../../domain/objects';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import { useUser } from '../../hooks/useUser';
import Button from '../common/Button';

/** An onboarding step around a preference `Editor`. Continue saves what it changed. */
const PreferenceStep = ({ Editor, ...screenProps }) => {
  const { t } = useTranslation();
  const user = useUser();
  const { completeStep } = useOnboardingStep();
  const [changes, setChanges] = useState({});

  return (
    <StepScreen
      buttons={
        <Button
          label={t('common.continue')}
          isDisabled={hasNullValue(changes)}
          onPress={() => completeStep(changes)}
        />
      }
      {...screenProps}
    >
      <Editor
        preferences={{ ...user, ...changes }}
        onChange={(change) => setChanges({ ...changes, ...change })}
      />
    </StepScreen>
  );
};

export default PreferenceStep;
