import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { playErrorHaptic } from '../services/haptics';

/**
 * A react-hook-form form that sends its values through `mutation`. `submit` validates against
 * `schema`, then calls `onValid(values)`, which defaults to `mutation.mutate`. It does nothing
 * while `mutation` is pending, because the keyboard's return key submits too.
 */
export const useAccountForm = ({ schema, defaultValues, mutation, onValid = mutation.mutate }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const submit = () => {
    if (mutation.isPending) return;

    mutation.reset();
    form.handleSubmit((values) => onValid(values), playErrorHaptic)();
  };

  return { ...form, submit };
};
