import { Unreachable } from '@barbershop/sync/errors';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { DateField } from '@/src/components/common/DateField';
import { OptionField } from '@/src/components/common/OptionField';
import { Sheet } from '@/src/components/common/Sheet';
import { TimeField } from '@/src/components/common/TimeField';
import { Providers } from '@/src/components/shell/Providers';
import { confirm } from '@/src/lib/dialog';
import { ZONES } from '@/src/lib/regions';
import { dismissToast, toastError } from '@/src/lib/toast';

const show = (element) => render(element, { wrapper: Providers });
const tap = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

function Held({ field: Field, initial, ...props }) {
  const [value, setValue] = useState(initial);
  return <Field {...props} value={value} onChange={setValue} />;
}

afterEach(() => act(dismissToast));

test('a date is picked across a year end, and not before its minimum', () => {
  show(
    <Held
      field={DateField}
      label="Date"
      initial="2027-12-31"
      today="2027-12-30"
      min="2027-12-30"
    />,
  );
  tap('button', 'Date, Fri 31 Dec');
  expect(
    screen.getByRole('radio', { name: 'Wednesday 29 December 2027' }),
  ).toBeDisabled();
  tap('button', 'Next month');
  tap('button', 'Next month');
  tap('radio', 'Tuesday 29 February 2028');
  expect(
    screen.getByRole('button', { name: 'Date, 29 Feb 2028' }),
  ).toBeOnTheScreen();
});

test('a time is picked in two taps on a 12-hour clock', () => {
  show(
    <Held field={TimeField} label="Start" initial="09:00" hourCycle="h12" />,
  );
  tap('button', 'Start, 9:00 AM');
  tap('radio', '12 AM');
  tap('radio', ':45');
  expect(
    screen.getByRole('button', { name: 'Start, 12:45 AM' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a long list is searched in any case, with or without accents', () => {
  show(
    <Held field={OptionField} label="Zone" initial={null} options={ZONES} />,
  );
  tap('button', 'Zone, Choose');
  fireEvent.changeText(screen.getByLabelText('Search'), ' SÃO paulo');
  tap('radio', /Sao Paulo/);
  expect(
    screen.getByRole('button', { name: 'Zone, America/Sao Paulo' }),
  ).toBeOnTheScreen();
});

test('a busy button ignores taps', () => {
  const onPress = jest.fn();
  show(<Button busy label="Save" onPress={onPress} />);
  tap('button', 'Save');
  expect(onPress).not.toHaveBeenCalled();
});

test('toasts and dialogs are drawn inside an open sheet, which covers all else', async () => {
  show(<Sheet title="Form" onClose={() => {}} />);
  const sheet = within(screen.UNSAFE_getByType(Modal));
  act(() => toastError(new Unreachable()));
  expect(sheet.getByText(/cannot be reached/)).toBeOnTheScreen();

  let answer;
  act(() => {
    answer = confirm({ title: 'Sure?', confirmLabel: 'Yes' });
  });
  const dialog = screen.UNSAFE_getAllByType(Modal)[1];
  fireEvent.press(sheet.getByRole('button', { name: 'Yes' }));
  if (Platform.OS === 'ios') act(dialog.props.onDismiss);
  await expect(answer).resolves.toBe(true);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test("a fault's own words are kept from the user", () => {
  show(<></>);
  act(() => toastError(new TypeError('x is undefined')));
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});
