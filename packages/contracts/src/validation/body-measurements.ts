import { withMessage } from './issues';
import { createQuantitySchema } from './number-fields';

/** "1m82", "1 m 82", "1.82 m" or "2m". */
const METRES_PATTERN = /^(\d(?:\.\d+)?) *m *(\d\d)?$/;

function convertToCentimetres(text: string): string {
  const quantity = text.replace(/ *cm$/, '');
  const [, metres, centimetres = 0] = METRES_PATTERN.exec(quantity) ?? [];
  return metres === undefined ? quantity : String(Number(metres) * 100 + Number(centimetres));
}

function isHeightInMetres(height: number): boolean {
  return height >= 1 && height < 3;
}

export const heightCmSchema = createQuantitySchema(convertToCentimetres)
  .refine((height) => !isHeightInMetres(height), withMessage({ key: 'heightUnit' }))
  .overwrite(Math.round);

export const weightKgSchema = createQuantitySchema((text) =>
  text.replace(/ *(kgs?|kilos?)$/, ''),
).overwrite(Math.round);
