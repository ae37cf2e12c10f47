import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from '.';
import '../../i18n';
import { Page } from '../Page';

jest.useFakeTimers();

test('on iOS a date is picked in a sheet, and kept as the day that the learner saw', () => {
  const onChange = jest.fn();
  render(
    <Page>
      <DateField label="Exam date" value={null} min="2027-03-01" onChange={onChange} />
    </Page>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Exam date' }));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 2, 15, 23));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-03-15']]);
});
