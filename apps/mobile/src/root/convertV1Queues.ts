import { z } from 'zod';

import type { StoredValues } from '@/services/offline/persistence';

/** Converts each `v1` queue to outbox entries, whose payloads are then validated like any other. */
const QUEUE_CONVERTERS: Record<string, z.ZodType<{ type: string; payload: unknown }[]>> = {
  // This queue is newest first.
  messageOutbox: z
    .object({ messages: z.array(z.unknown()) })
    .transform(({ messages }) =>
      messages.map((payload) => ({ type: 'message', payload })).reverse(),
    ),
  privateNoteQueue: z
    .array(z.object({ applicationId: z.string(), privateNote: z.string() }))
    .transform((notes) =>
      notes.map(({ applicationId: id, privateNote }) => ({
        type: 'applicantChange',
        payload: { id, privateNote },
      })),
    ),
  // The draft has every field and no starting values, so it is based on one whole version.
  profileDraft: z
    .object({
      draft: z.object({
        fields: z.record(z.string(), z.unknown()),
        sentFields: z.array(z.record(z.string(), z.unknown())),
        photoPath: z.string().nullable(),
        baseUpdatedAt: z.string(),
      }),
    })
    .transform(({ draft: { fields, sentFields, photoPath, baseUpdatedAt } }) => {
      const edits = Object.entries(fields).map(([name, value]) => {
        const baseValues = sentFields.map((body) => body[name]);
        return { name, value, baseValues, baseUpdatedAt };
      });
      return [{ type: 'profileEdit', payload: { edits, photoPath } }];
    }),
  uploadQueue: z
    .object({ uploads: z.array(z.unknown()), cancelledIds: z.array(z.string()) })
    .transform(({ uploads, cancelledIds }) => [
      ...cancelledIds.map((id) => ({ type: 'videoDeletion', payload: { id } })),
      ...uploads.map((payload) => ({ type: 'upload', payload })),
    ]),
};

export function convertV1Queues(v1Values: StoredValues): unknown {
  return Object.entries(QUEUE_CONVERTERS)
    .flatMap(([sliceName, converter]) => converter.safeParse(v1Values[sliceName]).data ?? [])
    .map((entry) => ({ status: 'queued', error: null, wasAttempted: true, ...entry }));
}
