import type { Database } from '../../database/client';
import { ValidationError } from '../../errors';

/**
 * Throws a validation error on `field` unless `imageId` is null or an image of `ownerUserId`.
 * The row lock keeps the clean-up job from deleting the image before `transaction` attaches it.
 */
export async function lockOwnImage(
  transaction: Database,
  ownerUserId: string,
  imageId: string | null,
  field: 'photoId' | 'logoId',
): Promise<void> {
  if (imageId === null) return;
  await transaction
    .selectFrom('images')
    .select('id')
    .where('id', '=', imageId)
    .where('ownerUserId', '=', ownerUserId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ValidationError({ [field]: { key: 'image' } }));
}
