import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
const FormTextField = ({ control, name, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
