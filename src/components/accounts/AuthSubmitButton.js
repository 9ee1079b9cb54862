import { getAuthErrorMessage } from '../../hooks/authMutations';
import { useIsOnline } from '../../hooks/syncQueries';
import Button from '../common/Button';
import FieldError from '../common/FieldError';

/** Sends a form through `mutation`, under the server's refusal. Disabled while offline. */
const AuthSubmitButton = ({ label, mutation, onPress }) => {
  const isOnline = useIsOnline();

  return (
    <>
      <FieldError message={mutation.error && getAuthErrorMessage(mutation.error)} />
      <Button label={label} isBusy={mutation.isPending} isDisabled={!isOnline} onPress={onPress} />
    </>
  );
};

export default AuthSubmitButton;
