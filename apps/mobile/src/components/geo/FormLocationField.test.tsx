import { createAccountInputSchema } from '@lucarne/contracts';
import { render, screen } from '@testing-library/react-native';

import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { DeviceProvider } from '@/device/DeviceContext';

import { readCityAsset } from '../../../testing/cityAssets';
import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { pressButtons } from '../../../testing/pressButtons';
import { selectPickerOption } from '../../../testing/selectPickerOption';
import { FormLocationField } from './FormLocationField';

const LYON = { country: 'FR', city: 'Lyon', cityId: 2996944 };
const DAKAR = { country: 'SN', city: 'Dakar', cityId: 2253354 };
const TOUBA_ID = 2244322;

interface TestFormProps {
  initialLocation?: typeof LYON;
  onSubmit: (values: object) => void;
}

function TestForm({ initialLocation, onSubmit }: TestFormProps) {
  const form = useZodForm(createAccountInputSchema.pick({ cityId: true }), {
    defaultValues: { cityId: initialLocation?.cityId },
  });
  return (
    <>
      <FormLocationField control={form.control} name="cityId" initialLocation={initialLocation} />
      <Button label="Save" onPress={form.handleSubmit((values) => onSubmit(values))} />
      <Button label="Reset" onPress={() => form.reset()} />
      <Button label="Set value" onPress={() => form.setValue('cityId', TOUBA_ID)} />
    </>
  );
}

function renderForm(initialLocation?: typeof LYON) {
  const device = createFakeAdapters();
  const readText = jest.mocked(device.assets.readText).mockResolvedValue(readCityAsset('SN'));
  const onSubmit = jest.fn();
  render(
    <DeviceProvider device={device}>
      <TestForm initialLocation={initialLocation} onSubmit={onSubmit} />
    </DeviceProvider>,
  );
  return { readText, onSubmit };
}

it('shows the initial location without reading a city file', () => {
  const { readText } = renderForm(LYON);

  expect(screen.getByLabelText('Country: France')).toBeOnTheScreen();
  expect(screen.getByLabelText('City: Lyon')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

it('disables the city until a country is selected', () => {
  renderForm();

  expect(screen.getByRole('button', { name: 'City' })).toBeDisabled();
});

it('submits the ID of the selected city', async () => {
  const { onSubmit } = renderForm();

  await selectPickerOption(/^Country/, 'Senegal');
  await selectPickerOption(/^City/, 'Touba');
  await pressButtons('Save');

  expect(onSubmit).toHaveBeenCalledWith({ cityId: TOUBA_ID });
});

it('requires a new city after a change of country', async () => {
  const { onSubmit } = renderForm(LYON);

  await selectPickerOption(/^Country/, 'Senegal');
  await pressButtons('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('This field is required.');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('restores the initial country when the form is reset', async () => {
  renderForm(LYON);

  await selectPickerOption(/^Country/, 'Senegal');
  await pressButtons('Reset');

  expect(screen.getByLabelText('Country: France')).toBeOnTheScreen();
});

it('names a city that the form sets by ID', async () => {
  renderForm(DAKAR);

  await pressButtons('Set value');

  expect(await screen.findByLabelText('City: Touba')).toBeOnTheScreen();
});
