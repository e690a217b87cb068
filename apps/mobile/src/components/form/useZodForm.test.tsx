import { createPlayerProfileInputSchema } from '@lucarne/contracts';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { DeviceProvider } from '@/device/DeviceContext';
import { i18n } from '@/i18n';

import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { applyFieldErrors } from './applyFieldErrors';
import { FormChipGroup } from './FormChipGroup';
import { FormDateField } from './FormDateField';
import { FormNumberField } from './FormNumberField';
import { useZodForm } from './useZodForm';

const schema = createPlayerProfileInputSchema('2027-01-07').pick({
  birthDate: true,
  weightKg: true,
  positions: true,
  genderCategory: true,
});

interface TestFormProps {
  serverErrors?: Record<string, string>;
  onSubmit?: (values: object) => void;
}

function TestForm({ serverErrors, onSubmit }: TestFormProps) {
  const form = useZodForm(schema, {
    defaultValues: { birthDate: '2008-03-14', positions: ['ST'], genderCategory: 'women' },
  });
  const { control } = form;
  const submitForm = form.handleSubmit((values) => {
    onSubmit?.(values);
    applyFieldErrors(form, serverErrors);
  });

  return (
    <FormScreen footer={<Button label="Save" onPress={submitForm} />}>
      <FormDateField control={control} name="birthDate" label="Birth date" />
      <FormNumberField control={control} name="weightKg" label="Weight" decimal />
      <FormChipGroup
        control={control}
        name="positions"
        label="Positions"
        multiple
        options={[
          { value: 'GK', label: 'Goalkeeper' },
          { value: 'ST', label: 'Striker' },
        ]}
      />
      <FormChipGroup
        control={control}
        name="genderCategory"
        label="Category"
        optional
        options={[{ value: 'women', label: 'Women' }]}
      />
    </FormScreen>
  );
}

function renderForm(serverErrors?: Record<string, string>) {
  const onSubmit = jest.fn();
  render(
    <DeviceProvider device={createFakeAdapters()}>
      <TestForm serverErrors={serverErrors} onSubmit={onSubmit} />
    </DeviceProvider>,
  );
  return { onSubmit };
}

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('submits typed text as the number that the schema outputs', async () => {
  const { onSubmit } = renderForm();

  await userEvent.type(screen.getByLabelText('Weight'), '72,5');
  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ weightKg: 73 }));
});

it('refuses an invalid value with a message in the current language', async () => {
  await i18n.changeLanguage('fr');
  const { onSubmit } = renderForm();

  await userEvent.type(screen.getByLabelText('Weight'), '400');
  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent(/entre 35 et 150/);
  expect(onSubmit).not.toHaveBeenCalled();
});

it('submits multiple chips in the order of their selection', async () => {
  const { onSubmit } = renderForm();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Goalkeeper' }));
  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ positions: ['ST', 'GK'] }));
});

it('clears an optional chip group when its selected chip is pressed', async () => {
  const { onSubmit } = renderForm();

  await userEvent.press(screen.getByRole('radio', { name: 'Women', checked: true }));
  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ genderCategory: null }));
});

it('shows the date that the picker returns', async () => {
  renderForm();

  fireEvent(screen.getByLabelText('Birth date'), 'change', '2008-02-29');

  expect(await screen.findByText('29 February 2008')).toBeOnTheScreen();
});

it.each(['weightKg', 'positions.0'])('shows the server error for %s', async (path) => {
  renderForm({ [path]: 'Refused by the server.' });

  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent('Refused by the server.');
});
