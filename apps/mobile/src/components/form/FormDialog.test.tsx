import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { z } from 'zod';

import { createDeferredHandler, createProblemReply } from '../../../testing/fakeServer';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { sampleApi } from '../../../testing/sampleApi';
import { FormDialog } from './FormDialog';
import { useZodForm } from './useZodForm';

function SampleDialog() {
  const [isOpen, setIsOpen] = useState(true);
  const [createSample] = sampleApi.useCreateSampleMutation();
  return (
    <FormDialog
      visible={isOpen}
      title="New sample"
      form={useZodForm(z.object({}))}
      submitLabel="Create"
      onSubmit={() => createSample().unwrap()}
      onClose={() => setIsOpen(false)}
    >
      {null}
    </FormDialog>
  );
}

it('shows the failure of a submission during which Close was pressed', async () => {
  const { handler, sendResponse } = createDeferredHandler();
  await renderScreen(SampleDialog, { handlers: { 'POST /samples': handler } });
  await pressButtons('Create', 'Close');

  act(() => sendResponse(createProblemReply('rate_limited', { detail: 'Too many requests.' })));

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
});
