import type { PlayerProfile } from '@lucarne/contracts';

import { createTestCareerEntry, createTestProfile } from '../../../testing/fixtures/player';
import { listEdits, mergeEdits, pickProfileValues } from './profileMerge';

const pikine = createTestCareerEntry({ id: 'pikine', fromYear: 2020, toYear: 2022, goalCount: 3 });
const goree = createTestCareerEntry({ id: 'goree', fromYear: 2022, toYear: 2024 });
const jaraaf = createTestCareerEntry({ id: 'jaraaf', fromYear: 2024, toYear: null });
const start = createTestProfile({ heightCm: 170, weightKg: 60, careerEntries: [pikine] });

function mergeChanges(local: Partial<PlayerProfile>, remote: Partial<PlayerProfile>) {
  const edits = listEdits(pickProfileValues(start), pickProfileValues({ ...start, ...local }));
  const { changes, conflicts } = mergeEdits({ ...start, ...remote }, edits);
  return { changes, conflicts: conflicts.map((conflict) => [conflict.local, conflict.remote]) };
}

it('sends only its own field when the other phone changed another', () => {
  expect(mergeChanges({ heightCm: 180 }, { weightKg: 65 })).toEqual({
    changes: { heightCm: 180 },
    conflicts: [],
  });
});

it('has nothing to send when both phones made the same change', () => {
  expect(mergeChanges({ heightCm: 180 }, { heightCm: 180 })).toEqual({
    changes: {},
    conflicts: [],
  });
});

it('has a conflict only on the field that both phones changed', () => {
  expect(mergeChanges({ heightCm: 180, weightKg: 65 }, { heightCm: 175 })).toEqual({
    changes: { weightKg: 65 },
    conflicts: [[180, 175]],
  });
});

it('keeps the clubs that both phones added', () => {
  const { changes } = mergeChanges(
    { careerEntries: [goree, pikine] },
    { careerEntries: [jaraaf, pikine] },
  );

  expect(changes).toEqual({ careerEntries: [jaraaf, goree, pikine] });
});

it('removes only the club that this phone removed', () => {
  const { changes } = mergeChanges({ careerEntries: [] }, { careerEntries: [jaraaf, pikine] });

  expect(changes).toEqual({ careerEntries: [jaraaf] });
});

it('merges changes to different fields of one club', () => {
  const result = mergeChanges(
    { careerEntries: [{ ...pikine, goalCount: 4 }] },
    { careerEntries: [{ ...pikine, notes: 'Captain' }] },
  );

  expect(result).toEqual({
    changes: { careerEntries: [{ ...pikine, goalCount: 4, notes: 'Captain' }] },
    conflicts: [],
  });
});

it.each([
  ['changed the same field of', [{ ...pikine, goalCount: 5 }]],
  ['removed', []],
])('has a conflict when the other phone %s an edited club', (_description, careerEntries) => {
  const editedEntry = { ...pikine, goalCount: 4 };

  const result = mergeChanges({ careerEntries: [editedEntry] }, { careerEntries });

  expect(result).toEqual({ changes: {}, conflicts: [[editedEntry, careerEntries[0] ?? null]] });
});
