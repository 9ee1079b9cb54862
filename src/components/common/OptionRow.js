import { useState } from 'react';

import FormRow from './FormRow';
import OptionSheet from './OptionSheet';

/** A `FormRow` that shows the option matching `value` and opens an `OptionSheet` of `options`. */
const OptionRow = ({ label, subtitle, options, value, onChange, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <FormRow
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        subtitle={subtitle}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default OptionRow;
