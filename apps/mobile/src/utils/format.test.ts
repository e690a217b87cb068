import { createFormatters, formatDuration } from './format';

const english = createFormatters('en');
const french = createFormatters('fr');

describe('formatDate', () => {
  it('puts the day before the month in English', () => {
    expect(english.formatDate('2027-03-01')).toBe('1 Mar 2027');
  });

  it.each([
    ['2027-03-01', '1er mars 2027'],
    ['2027-03-21', '21 mars 2027'],
  ])('formats %s in French as %s', (date, expected) => {
    expect(french.formatDate(date, 'long')).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-03-01T12:00:00Z')));

  it('uses the language of the formatter', () => {
    expect(french.formatRelativeTime('2027-03-01T09:00:00Z')).toBe('il y a 3 heures');
  });

  it('returns "just now" for an instant ahead of the phone clock', () => {
    expect(english.formatRelativeTime('2027-03-01T12:05:00Z')).toBe('just now');
  });
});

describe('formatMegabytes', () => {
  it('uses a decimal comma and "Mo" in French', () => {
    expect(french.formatMegabytes(4_200_000)).toBe('4,2\u00a0Mo');
  });

  it('does not round a small file down to zero', () => {
    expect(english.formatMegabytes(2_000)).toBe('0.1\u00a0MB');
  });
});

describe('formatDistance', () => {
  it.each([
    [0.3, '<\u00a01\u00a0km'],
    [1234.6, '1,235\u00a0km'],
  ])('formats %d km as %s', (distanceKm, expected) => {
    expect(english.formatDistance(distanceKm)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it('carries rounded seconds into the minutes', () => {
    expect(formatDuration(119.7)).toBe('2:00');
  });
});
