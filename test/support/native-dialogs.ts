import { toPickerDate } from '@planner/mobile/src/features/time/picker-date';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';

beforeEach(() => {
  jest.spyOn(Alert, 'alert').mockClear();
  jest.spyOn(DateTimePickerAndroid, 'open').mockClear().mockImplementation();
});

export function getAlertMessage() {
  return Alert.alert.mock.lastCall?.[1];
}

export async function pressAlertButton(label) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find(({ text }) => text === label).onPress());
}

/** Chooses `value` in the open DateTimePicker. */
export async function selectPickerValue(mode, value) {
  const date = toPickerDate(mode, value);
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
