import type { Shortlist } from '@lucarne/contracts';
import fc from 'fast-check';
import map from 'lodash/map';
import sortedUniq from 'lodash/sortedUniq';

import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import { messageWrite } from '@/services/messages/messageWrite';
import { profileApi } from '@/services/profile/profileApi';
import { listEdits, mergeEdits, type ProfileValues } from '@/services/profile/profileMerge';
import { profileEditWrite, selectProfileEdit } from '@/services/profile/profileWrites';
import { shortlistItemWrite, shortlistWrite } from '@/services/shortlists/shortlistWrites';
import { uploadWrite } from '@/services/videos/uploads/uploadWrite';

import { createFakeAccountServer, type FakeAccountServer } from '../../testing/fakeAccountServer';
import { createTestMessage } from '../../testing/fixtures/network';
import { createTestCareerEntry } from '../../testing/fixtures/player';
import { createTestShortlist, createTestShortlistItem } from '../../testing/fixtures/shortlist';
import {
  createSimulatedPhone,
  type NetworkFault,
  type SimulatedPhone,
} from '../../testing/simulatedPhone';
import { DETAILS, MIB } from '../../testing/startTestQueue';

const { getOwnProfile } = profileApi.endpoints;
const CONNECTION_IDS = ['first', 'second'];
const VIDEO_BYTES = 9 * MIB;

/** A phone and what was entered on it. Every entered value is unique, so it can be traced. */
interface User {
  phone: SimulatedPhone;
  fieldEdits: { name: 'heightCm' | 'weightKg'; shownValue: number | null; value: number }[];
  clubNames: string[];
  messages: { connectionId: string; body: string }[];
  privateNote?: string;
  shortlists: (Shortlist & { note: string })[];
  videoTitles: string[];
}

function getShownProfile({ phone: { store } }: User): ProfileValues {
  const { data: profile } = getOwnProfile.select()(store.getState());
  if (profile === undefined) throw new Error('The profile is neither loaded nor stored');
  return mergeEdits(profile, selectProfileEdit(store.getState())?.payload.edits ?? []).localValues;
}

function editProfile(user: User, changes: Partial<ProfileValues>): Promise<void> {
  const shownValues = getShownProfile(user);
  const edits = listEdits(shownValues, { ...shownValues, ...changes });
  return user.phone.store.dispatch(profileEditWrite.enqueue({ edits, photoPath: null }));
}

function refreshProfile({ phone }: User): void {
  void phone.store.dispatch(getOwnProfile.initiate(undefined, { forceRefetch: true }));
}

/** `value` is unique, and `variant` is 0 or 1. */
type Action = (user: User, value: number, variant: number) => unknown;

const ACTIONS = {
  refreshProfile,
  editField(user, value, variant) {
    const name = variant === 0 ? 'heightCm' : 'weightKg';
    user.fieldEdits.push({ name, shownValue: getShownProfile(user)[name], value });
    return editProfile(user, { [name]: value });
  },
  addClub(user, value) {
    const entry = createTestCareerEntry({ id: `${value}`, clubName: `Club ${value}` });
    user.clubNames.push(entry.clubName);
    return editProfile(user, { careerEntries: [entry, ...getShownProfile(user).careerEntries] });
  },
  writeMessage({ phone, messages }, value, variant) {
    const message = createTestMessage({
      id: `${value}`,
      body: `Message ${value}`,
      connectionId: CONNECTION_IDS[variant],
    });
    messages.push(message);
    return phone.store.dispatch(messageWrite.enqueue(message));
  },
  writePrivateNote(user, value) {
    const privateNote = `Note ${value}`;
    user.privateNote = privateNote;
    return user.phone.store.dispatch(applicantChangeWrite.enqueue({ id: 'Awa', privateNote }));
  },
  /** Creates a list with one player and a note, or changes the name and the note of the last one. */
  async editShortlist({ phone, shortlists }, value, variant) {
    const previous = variant === 0 ? undefined : shortlists.pop();
    const shortlist = createTestShortlist({
      id: previous?.id ?? `${value}`,
      name: `List ${value}`,
    });
    const item = createTestShortlistItem({ shortlistId: shortlist.id });
    const note = `Note ${value}`;
    shortlists.push({ ...shortlist, note });
    const { dispatch } = phone.store;
    await dispatch(shortlistWrite.enqueue({ shortlist, ...(!previous && { isNew: true }) }));
    await dispatch(shortlistItemWrite.enqueue({ item, note, ...(!previous && { isSaved: true }) }));
  },
  async addVideo({ phone, videoTitles }, value) {
    const details = { ...DETAILS, title: `Video ${value}` };
    const filePath = await phone.device.uploadFiles.storeFile(`file:///cache/${value}.mp4`);
    const file = { filePath, thumbnailPath: null, sizeBytes: VIDEO_BYTES, durationSec: 60 };
    videoTitles.push(details.title);
    await phone.store.dispatch(
      uploadWrite.enqueue({ ...file, id: `${value}`, details, isCreated: false, offset: 0 }),
    );
  },
  changeNetwork: ({ phone }, _value, variant) => phone.setOnline(variant === 0),
  async restartApp(user) {
    await user.phone.restartApp();
    refreshProfile(user);
  },
} satisfies Record<string, Action>;

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  actionName: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  variant: fc.nat(1),
  pauseMs: fc.constantFrom(0, 300, 3000, 20_000),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const faultArbitrary = fc.record<NetworkFault>({
  requestDelayMs: fc.constantFrom(0, 200, 4000),
  responseDelayMs: fc.constantFrom(0, 200, 9000),
  lostPart: fc.constantFrom('none', 'none', 'none', 'request', 'response', 'response'),
});

/** Runs `steps` under `faults`, then gives both phones ten minutes of a perfect network. */
async function runScenario(steps: Step[], faults: NetworkFault[]) {
  const server = createFakeAccountServer();
  let remainingFaults: NetworkFault[] = [];

  async function createUser(): Promise<User> {
    const phone = await createSimulatedPhone(server, {
      getNextFault: () => remainingFaults.shift(),
    });
    await phone.store.dispatch(getOwnProfile.initiate());
    return { phone, fieldEdits: [], clubNames: [], messages: [], shortlists: [], videoTitles: [] };
  }
  const users = [await createUser(), await createUser()] as const;

  remainingFaults = [...faults];
  for (const [index, { phoneIndex, actionName, variant, pauseMs }] of steps.entries()) {
    const runAction: Action = ACTIONS[actionName];
    await runAction(users[phoneIndex], 1000 + index, variant);
    await jest.advanceTimersByTimeAsync(pauseMs);
  }

  remainingFaults = [];
  for (const { phone } of users) phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(600_000);
  for (const { phone } of users) phone.killApp();
  return { server, users };
}

function expectProfileEdits({ profileVersions }: FakeAccountServer, user: User): void {
  const conflicts = selectProfileEdit(user.phone.store.getState())?.payload.edits ?? [];

  for (const name of ['heightCm', 'weightKg'] as const) {
    // This removes consecutive repeats only, so a value that was saved twice appears twice.
    const history = sortedUniq(map(profileVersions, name));
    expect(history).toEqual([...new Set(history)]);

    const edits = user.fieldEdits.filter((edit) => edit.name === name);
    for (const [index, { value }] of edits.entries()) {
      const seenValues = map(edits.slice(0, index + 1), 'shownValue');
      if (history.includes(value))
        expect(seenValues).toContain(history[history.indexOf(value) - 1]);
      else if (index === edits.length - 1) expect(map(conflicts, 'value')).toContain(value);
    }
  }

  const savedClubNames = map(profileVersions.at(-1)?.careerEntries, 'clubName');
  expect(savedClubNames.filter((name) => user.clubNames.includes(name)).sort()).toEqual(
    user.clubNames,
  );
}

function expectOtherWrites(server: FakeAccountServer, user: User): void {
  for (const connectionId of CONNECTION_IDS) {
    const bodies = map(
      user.messages.filter((message) => message.connectionId === connectionId),
      'body',
    );
    expect(map(server.messages, 'body').filter((body) => bodies.includes(body))).toEqual(bodies);
  }
  if (user.privateNote) expect(server.privateNotes).toContain(user.privateNote);
  for (const { name, note } of user.shortlists) {
    expect(server.shortlists.filter((shortlist) => shortlist.name === name)).toMatchObject([
      { note },
    ]);
  }
  for (const title of user.videoTitles) {
    const videos = [...server.videosById.values()].filter((video) => video.title === title);
    expect(videos).toMatchObject([{ offset: VIDEO_BYTES }]);
  }
}

it('saves every edit of two phones once, or shows its conflict, and keeps messages in order', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 150, size: 'max' }),
    async (steps, faults) => {
      const { server, users } = await runScenario(steps, faults);

      for (const user of users) {
        const { outbox } = user.phone.store.getState();
        expect(outbox.filter(({ status }) => status !== 'conflict')).toEqual([]);
        expectProfileEdits(server, user);
        expectOtherWrites(server, user);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
