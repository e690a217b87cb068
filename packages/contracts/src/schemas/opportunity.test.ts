import { describe, expect, it } from 'vitest';

import {
  createPublicationSchema,
  opportunityInputSchema,
  opportunityQuerySchema,
} from './opportunity';

describe('opportunityInputSchema', () => {
  const DRAFT = { title: 'U17 trial', type: 'trial' };

  it('reads the blank fields of a form as null', () => {
    const input = opportunityInputSchema.parse({
      ...DRAFT,
      places: ' ',
      eventDate: '',
      startTime: '',
    });

    expect(input).toMatchObject({ places: null, eventDate: null, startTime: null });
  });

  it('reads numbers typed with surrounding spaces', () => {
    const input = opportunityInputSchema.parse({ ...DRAFT, minAge: ' 16', places: '20 ' });

    expect(input).toMatchObject({ minAge: 16, places: 20 });
  });

  it('reads a date and a time typed with surrounding spaces', () => {
    const input = opportunityInputSchema.parse({
      ...DRAFT,
      eventDate: ' 2030-07-20',
      startTime: '14:30 ',
    });

    expect(input).toMatchObject({ eventDate: '2030-07-20', startTime: '14:30' });
  });

  it('accepts a deadline on the event date', () => {
    const dates = { eventDate: '2030-07-20', deadline: '2030-07-20' };

    expect(opportunityInputSchema.parse({ ...DRAFT, ...dates })).toMatchObject(dates);
  });

  it.each([
    ['title', { title: '  ' }],
    ['deadline', { eventDate: '2030-07-20', deadline: '2030-07-21' }],
    ['eventDate', { eventDate: '2030-02-30' }],
    ['maxAge', { minAge: 19, maxAge: 18 }],
    ['minAge', { minAge: 12 }],
    ['places', { places: 0 }],
    ['places', { places: '2,5' }],
    ['positions', { positions: ['GK', 'GK'] }],
    ['startTime', { startTime: '24:00' }],
  ])('reports the field %s for %j', (field, fields) => {
    const { error } = opportunityInputSchema.safeParse({ ...DRAFT, ...fields });

    expect(error?.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('createPublicationSchema', () => {
  const OPPORTUNITY = {
    description: 'Two sessions.',
    levels: ['pro'],
    genderCategory: 'men',
    cityId: 2996944,
    eventDate: '2030-07-20',
    deadline: '2030-07-10',
  };

  it.each([
    ['accepts a deadline equal to venueDate', '2030-07-10', null, []],
    ['refuses a deadline before venueDate', '2030-07-11', null, ['deadline']],
    ['accepts a past deadline equal to publishedDeadline', '2030-07-11', '2030-07-10', []],
    ['refuses an eventDate before venueDate', '2030-07-21', '2030-07-10', ['eventDate']],
  ])('%s', (_description, venueDate, publishedDeadline, expectedFields) => {
    const schema = createPublicationSchema(venueDate, publishedDeadline);

    const issues = schema.safeParse(OPPORTUNITY).error?.issues ?? [];

    expect(issues.map((issue) => issue.path[0])).toEqual(expectedFields);
  });
});

describe('opportunityQuerySchema', () => {
  it.each([
    ['lat', { lng: '4.83' }],
    ['maxAge', { minAge: '19', maxAge: '18' }],
    ['radiusKm', { radiusKm: '501' }],
  ])('reports the field %s for %j', (field, query) => {
    expect(opportunityQuerySchema.safeParse(query).error?.issues).toMatchObject([
      { path: [field] },
    ]);
  });
});
