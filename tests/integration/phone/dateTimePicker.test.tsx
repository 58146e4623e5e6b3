import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createTranslator } from '@/i18n/createTranslator';
import { DateTimePicker } from '@/platform/native/DateTimePicker';

beforeEach(() => jest.useFakeTimers());

test('confirming an untouched picker gives the allowed date that it shows', () => {
  const minimumDate = new Date('2027-02-01T00:00');
  const onConfirm = jest.fn();
  render(
    <I18nextProvider i18n={createTranslator()}>
      <DateTimePicker
        isVisible
        mode="date"
        value={new Date('2027-01-11T12:00')}
        minimumDate={minimumDate}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </I18nextProvider>,
  );
  fireEvent.press(screen.getByText('Done'));
  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});
