import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { DatePickerProps } from '@/device/types/datePicker';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { useThemeScheme } from '@/theme/ThemeProvider';

import { createPickerOptions, formatPickerValue } from './datePickerValues';

// Both have the day before the month and a 24-hour clock, like the rest of the app.
const IOS_LOCALES = { en: 'en_GB', fr: 'fr_FR' };

function PickerTrigger(props: DatePickerProps & { onOpen: () => void }) {
  const { mode, label, value, onOpen, children } = props;
  const { formatDate } = useFormatters();
  const valueText = value && mode === 'date' ? formatDate(value, 'long') : value;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText ?? undefined}
      className="active:opacity-60"
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
    >
      {children}
    </Pressable>
  );
}

function AndroidDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();

  function openDialog() {
    DateTimePickerAndroid.open({
      ...createPickerOptions(props),
      is24Hour: true,
      startOnYearSelection: props.startsWithYear,
      positiveButton: { label: t('common.actions.done') },
      negativeButton: { label: t('common.actions.cancel') },
      onValueChange: (_event, instant) => props.onChange(formatPickerValue(props.mode, instant)),
    });
  }

  return <PickerTrigger {...props} onOpen={openDialog} />;
}

/** iOS provides only the wheels, so the dialog and its confirmation are the app's. */
function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const scheme = useThemeScheme();
  const options = createPickerOptions(props);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedInstant, setSelectedInstant] = useState(options.value);

  function openDialog() {
    setSelectedInstant(options.value);
    setIsOpen(true);
  }

  function confirmSelection() {
    setIsOpen(false);
    props.onChange(formatPickerValue(props.mode, selectedInstant));
  }

  return (
    <>
      <PickerTrigger {...props} onOpen={openDialog} />
      <Dialog
        visible={isOpen}
        title={props.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.actions.done')} onPress={confirmSelection} />}
      >
        <DateTimePicker
          {...options}
          value={selectedInstant}
          display="spinner"
          locale={IOS_LOCALES[language]}
          themeVariant={scheme}
          style={{ alignSelf: 'center' }}
          onValueChange={(_event, instant) => setSelectedInstant(instant)}
        />
      </Dialog>
    </>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
