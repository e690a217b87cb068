import { describe, expect, it } from 'vitest';

import { createPitchSvg } from './pitch';

const COLORS = { background: 'white', line: 'grey', position: 'green' };

describe('createPitchSvg', () => {
  it('labels full-backs and wingers on both flanks, and central positions once', () => {
    const svg = createPitchSvg(['FB', 'W', 'ST'], 'fr', COLORS);

    expect(svg.match(/\w+(?=<\/text>)/g)).toEqual(['LAT', 'LAT', 'AIL', 'AIL', 'BU']);
  });

  it('shades each position less than the one before it', () => {
    const svg = createPitchSvg(['CM', 'DM', 'CB'], 'en', COLORS);

    expect(svg.match(/(?<=fill-opacity=")[\d.]+/g)).toEqual(['0.48', '0.24', '0.12']);
  });
});
