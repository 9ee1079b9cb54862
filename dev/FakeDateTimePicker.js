import moment from 'moment';
import { useState } from 'react';

import Button from '../src/components/common/Button';
import Sheet from '../src/components/common/Sheet';
import TextField from '../src/components/common/TextField';

const MODES = {
  date: { title: 'Pick a date', label: 'Date (YYYY-MM-DD)', format: 'YYYY-MM-DD' },
  time: { title: 'Pick a time', label: 'Time (HH:MM)', format: 'HH:mm' },
};

/** The `DateTimePicker` service of the browser preview and of tests: a typed input in a sheet. */
const FakeDateTimePicker = ({ mode, value, onConfirm, onCancel }) => {
  const { title, label, format } = MODES[mode];
  const [text, setText] = useState(() => moment(value).format(format));
  const parsed = moment(text, format, true);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!parsed.isValid()}
          onPress={() => onConfirm(parsed.toDate())}
        />
      }
    >
      <TextField label={label} value={text} onChangeText={setText} />
    </Sheet>
  );
};

export default FakeDateTimePicker;
