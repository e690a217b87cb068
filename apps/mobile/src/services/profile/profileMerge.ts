import {
  type CareerEntry,
  careerEntrySchema,
  createPlayerProfileInputSchema,
  getUtcDate,
  type PlayerProfile,
  playerProfileSchema,
  sortCareerEntries,
} from '@lucarne/contracts';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { z } from 'zod';

export const PROFILE_FIELD_NAMES = createPlayerProfileInputSchema(getUtcDate(new Date()))
  .omit({ expectedUpdatedAt: true })
  .keyof().options;
export type ProfileFieldName = (typeof PROFILE_FIELD_NAMES)[number];

/** The editable part of `profile`, in the shape of a request. */
export function pickProfileValues(profile: PlayerProfile) {
  return {
    ...pick(profile, PROFILE_FIELD_NAMES),
    guardianConsent: profile.guardianConsent && pick(profile.guardianConsent, 'guardianName'),
  };
}
export type ProfileValues = ReturnType<typeof pickProfileValues>;

/** The change of one field, or of one career entry. */
export interface FieldEdit {
  name: ProfileFieldName;
  /** The career entry, whose value is null while it is absent. A 1.0.0 edit has the whole list. */
  entryId?: string;
  value: unknown;
  /** The values that it may replace: the starting one, and any that this phone queued before. */
  baseValues: unknown[];
  /** The `updatedAt` of a version in which it may replace any value. */
  baseUpdatedAt?: string;
}

const VALUE_SCHEMAS = {
  ...playerProfileSchema.shape,
  guardianConsent: z.object({ guardianName: z.string() }).nullable(),
  careerEntries: careerEntrySchema.nullable().or(careerEntrySchema.omit({ id: true }).array()),
};

export const fieldEditSchema: z.ZodType<FieldEdit> = z.union(
  PROFILE_FIELD_NAMES.map((name) =>
    z.object({
      name: z.literal(name),
      entryId: z.string().optional(),
      value: VALUE_SCHEMAS[name],
      baseValues: z.array(VALUE_SCHEMAS[name]),
      baseUpdatedAt: z.string().optional(),
    }),
  ),
);

export function getEditKey({ name, entryId }: Pick<FieldEdit, 'name' | 'entryId'>): string {
  return entryId ?? name;
}

function findEntry(entries: CareerEntry[], entryId: string): CareerEntry | null {
  return entries.find(({ id }) => id === entryId) ?? null;
}

function readValue(values: ProfileValues, { name, entryId }: Pick<FieldEdit, 'name' | 'entryId'>) {
  if (name !== 'careerEntries') return values[name];
  if (entryId !== undefined) return findEntry(values.careerEntries, entryId);
  return values.careerEntries.map(({ id, ...entry }) => entry);
}

function writeValue(values: ProfileValues, edit: FieldEdit, value: unknown): ProfileValues {
  if (isEqual(value, readValue(values, edit))) return values;
  if (edit.name !== 'careerEntries') return { ...values, [edit.name]: value };

  const { careerEntries } = values;
  if (edit.entryId !== undefined) {
    const otherEntries = careerEntries.filter(({ id }) => id !== edit.entryId);
    const entries = compact([value as CareerEntry | null, ...otherEntries]);
    return { ...values, careerEntries: sortCareerEntries(entries) };
  }
  // An ID is unique only within its profile, and must be the same each time for later edits.
  const entries = (value as CareerEntry[]).map((entry, index) => ({
    ...entry,
    id: careerEntries[index]?.id ?? `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  }));
  return { ...values, careerEntries: entries };
}

/** The edits that turn `startValues` into `values`. */
export function listEdits(startValues: ProfileValues, values: ProfileValues): FieldEdit[] {
  const entries = [...startValues.careerEntries, ...values.careerEntries];
  const entryIds = [...new Set(entries.map(({ id }) => id))];

  return PROFILE_FIELD_NAMES.flatMap((name): Pick<FieldEdit, 'name' | 'entryId'>[] =>
    name === 'careerEntries' ? entryIds.map((entryId) => ({ name, entryId })) : [{ name }],
  ).flatMap((field) => {
    const startValue = readValue(startValues, field);
    const value = readValue(values, field);
    return isEqual(value, startValue) ? [] : { ...field, value, baseValues: [startValue] };
  });
}

/** The merged value if this phone wins, and if the other one does. They differ in a conflict. */
interface Outcomes {
  local: unknown;
  remote: unknown;
}

/** Two phones can change different fields of one career entry. */
function mergeEntry(entry: CareerEntry, baseEntries: CareerEntry[], saved: CareerEntry): Outcomes {
  const editedNames = careerEntrySchema
    .keyof()
    .options.filter((name) => baseEntries.some((base) => !isEqual(base[name], entry[name])));
  const uncontestedNames = editedNames.filter((name) =>
    baseEntries.some((base) => isEqual(base[name], saved[name])),
  );
  return {
    local: { ...saved, ...pick(entry, editedNames) },
    remote: { ...saved, ...pick(entry, uncontestedNames) },
  };
}

function mergeValue(edit: FieldEdit, savedValue: unknown, updatedAt: string): Outcomes {
  const { entryId, value, baseValues, baseUpdatedAt } = edit;
  if (baseUpdatedAt === updatedAt || baseValues.some((base) => isEqual(base, savedValue))) {
    return { local: value, remote: value };
  }
  if (entryId === undefined || value === null || savedValue === null) {
    return { local: value, remote: savedValue };
  }
  const baseEntries = compact(baseValues) as CareerEntry[];
  return mergeEntry(value as CareerEntry, baseEntries, savedValue as CareerEntry);
}

export interface Conflict extends Outcomes {
  edit: FieldEdit;
  savedValue: unknown;
}

/**
 * The three-way merge of `edits` into `profile`. `changes` has the fields to send now, and
 * `localValues` is the result if this phone wins each of the `conflicts`.
 */
export function mergeEdits(profile: PlayerProfile, edits: FieldEdit[]) {
  const savedValues = pickProfileValues(profile);
  const conflicts: Conflict[] = [];
  let mergedValues = savedValues;
  let localValues = savedValues;

  for (const edit of edits) {
    const savedValue = readValue(mergedValues, edit);
    const { local, remote } = mergeValue(edit, savedValue, profile.updatedAt);
    if (!isEqual(local, remote)) conflicts.push({ edit, savedValue, local, remote });
    mergedValues = writeValue(mergedValues, edit, remote);
    localValues = writeValue(localValues, edit, local);
  }

  const changedNames = PROFILE_FIELD_NAMES.filter(
    (name) => mergedValues[name] !== savedValues[name],
  );
  const changes: Partial<ProfileValues> = pick(mergedValues, changedNames);
  return { changes, conflicts, localValues };
}
