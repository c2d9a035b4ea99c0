// @vitest-environment jsdom
import { inTimeZone, TIME_ZONES } from '@logbook/core/test/timeZones';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react';
import { useState } from 'react';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { TextsProvider } from '@/contexts/TextsContext';
import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './dateTimeFieldProps';

interface Picker {
  value: Date;
  onValueChange: (event: object, date: Date) => void;
}

const phone = vi.hoisted(() => ({
  platform: { OS: 'ios' },
  picker: undefined as Picker | undefined,
}));

vi.mock('react-native', async () => ({
  ...(await vi.importActual('react-native-web')),
  Platform: phone.platform,
}));
vi.mock('@react-native-community/datetimepicker', () => ({
  default: (wheels: Picker) => void (phone.picker = wheels),
  DateTimePickerAndroid: { open: (dialog: Picker) => (phone.picker = dialog) },
}));
vi.mock('@/services/preferences', () => ({}));
vi.mock('../ui', async () => ({
  ...(await import('../ui/Field')),
  ...(await import('../ui/Label')),
  Icon: () => null,
}));

function Form(props: Pick<DateTimeFieldProps, 'mode' | 'value' | 'opensAt'>) {
  const [value, setValue] = useState(props.value);
  return (
    <AppearanceProvider initial="light">
      <TextsProvider initial="de">
        <DateTimeField {...props} label="When" value={value} onChange={setValue} />
      </TextsProvider>
    </AppearanceProvider>
  );
}

function open(OS: string, props: Parameters<typeof Form>[0]): HTMLElement {
  phone.platform.OS = OS;
  render(<Form {...props} />);
  const field = screen.getByRole('button', { name: 'When' });
  fireEvent.click(field);
  return field;
}

const pickerShows = () => phone.picker!.value.toLocaleString('sv');
const pick = (localTime: string) => act(() => phone.picker!.onValueChange({}, new Date(localTime)));

afterEach(cleanup);

describe.each(TIME_ZONES)('on a phone in %s', (zone) => {
  inTimeZone(zone);

  it.each(['ios', 'android'])('opens at its date and takes the day picked, on %s', (OS) => {
    const field = open(OS, { mode: 'date', value: '2028-02-29' });
    expect(pickerShows()).toContain('2028-02-29');
    pick('2028-03-01T00:00');
    expect(field.textContent).toBe('01.03.2028');
  });

  it.each(['ios', 'android'])('opens at its time and takes the time picked, on %s', (OS) => {
    const field = open(OS, { mode: 'time', value: '02:30' });
    expect(pickerShows()).toContain('02:30');
    pick('2001-01-15T23:05');
    expect(field.textContent).toBe('23:05');
  });
});

it.each([
  ['ios', '14:00'],
  ['android', 'Auswählen'],
])('on %s an empty field reads "%s" once its picker is open', (OS, text) => {
  const field = open(OS, { mode: 'time', value: '', opensAt: '14:00' });
  expect(pickerShows()).toContain('14:00');
  expect(field.textContent).toBe(text);
});
