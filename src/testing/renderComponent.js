import { render, userEvent } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { I18nextProvider } from 'react-i18next';

import FakeDateTimePicker from '../../dev/FakeDateTimePicker';
import DisplayProvider from '../components/app/DisplayProvider';
import { FONT_ASSETS } from '../constants/fonts';
import { createFormatters } from '../domain/formatters';
import { FormattersContext } from '../hooks/useFormatters';
import { ServicesContext } from '../hooks/useServices';
import i18n from '../locales';

const SERVICES = {
  api: { baseUrl: 'https://api.example.com' },
  DateTimePicker: FakeDateTimePicker,
};
const FORMATTERS = createFormatters({
  t: i18n.t,
  timezone: 'UTC',
  today: '2027-01-12',
  uses24HourClock: true,
});

const Providers = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <ServicesContext value={SERVICES}>
      <FormattersContext value={FORMATTERS}>
        <DisplayProvider>{children}</DisplayProvider>
      </FormattersContext>
    </ServicesContext>
  </I18nextProvider>
);

// Otherwise the first icon loads its font and renders again after its test has ended.
beforeAll(() => loadAsync(FONT_ASSETS));

/** Renders a component that needs no session, with fake timers. Returns user events. */
export const renderComponent = (element) => {
  jest.useFakeTimers();
  render(element, { wrapper: Providers });

  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
};
