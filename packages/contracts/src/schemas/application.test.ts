import { describe, expect, it } from 'vitest';

import {
  applicationQuerySchema,
  bulkDecisionInputSchema,
  createApplicationInputSchema,
  updateApplicationInputSchema,
} from './application';

const ID = '0b6f1c1e-52d4-4c57-9d0a-3f1f6f0c8a11';

describe('createApplicationInputSchema', () => {
  it.each([
    ['accepts', 500, true],
    ['refuses', 501, false],
  ])('%s a message of %i characters', (_description, length, isValid) => {
    const input = { opportunityId: ID, message: 'a'.repeat(length) };

    expect(createApplicationInputSchema.safeParse(input).success).toBe(isValid);
  });
});

describe('updateApplicationInputSchema', () => {
  it.each([{}, { note: 'Welcome' }, { note: 'Welcome', privateNote: 'Quick' }])(
    'requires a status for %j',
    (input) => {
      const { error } = updateApplicationInputSchema.safeParse(input);

      expect(error?.issues).toMatchObject([{ path: ['status'] }]);
    },
  );

  it('accepts a null privateNote alone', () => {
    expect(updateApplicationInputSchema.parse({ privateNote: null }).privateNote).toBeNull();
  });
});

describe('bulkDecisionInputSchema', () => {
  it.each([
    ['refuses', 0, false],
    ['accepts', 1000, true],
    ['refuses', 1001, false],
  ])('%s %i IDs', (_description, idCount, isValid) => {
    const input = { applicationIds: Array<string>(idCount).fill(ID), status: 'rejected' };

    expect(bulkDecisionInputSchema.safeParse(input).success).toBe(isValid);
  });

  it.each(['submitted', 'withdrawn'])('refuses the status %s', (status) => {
    expect(bulkDecisionInputSchema.safeParse({ applicationIds: [ID], status }).success).toBe(false);
  });
});

describe('applicationQuerySchema', () => {
  it('keeps the range checks of the player filters', () => {
    const { error } = applicationQuerySchema.safeParse({ minAge: '19', maxAge: '18' });

    expect(error?.issues).toMatchObject([{ path: ['maxAge'] }]);
  });
});
