import { View } from 'react-native';

import type { DatePickerProps } from '@/device/types/datePicker';

/** A transparent input covers the field: `page.getByLabel('Birth date').fill('2008-03-14')`. */
export function DatePicker(props: DatePickerProps) {
  const { mode, label, value, onChange, minimumDate, maximumDate, children } = props;

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          if (currentTarget.value !== '') onChange(currentTarget.value);
        }}
        style={{
          position: 'absolute',
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
