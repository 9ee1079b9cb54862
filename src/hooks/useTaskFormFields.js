import { useFormContext, useFormState, useWatch } from 'react-hook-form';

/**
 * Subscribes to the task editor's fields in `names`. Returns their `values`, the form's `errors`
 * and `setValues(changes)`, for controls that change several fields at once.
 */
export const useTaskFormFields = (names) => {
  const { setValue, trigger } = useFormContext();
  const { errors } = useFormState({ name: names });
  const watchedValues = useWatch({ name: names });

  const setValues = (changes) => {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name, value, { shouldDirty: true });
    }
    trigger(names);
  };

  const values = Object.fromEntries(names.map((name, index) => [name, watchedValues[index]]));
  return { values, errors, setValues };
};
