import { z } from 'zod';

/** The value of a FormImageField. key is null for the image that the record already has. */
export const imageFieldSchema = z
  .object({ key: z.string().nullable(), url: z.string() })
  .nullable();

export type ImageFieldValue = z.infer<typeof imageFieldSchema>;

export function buildImageFieldValue(storedUrl: string | null | undefined): ImageFieldValue {
  return storedUrl ? { key: null, url: storedUrl } : null;
}

/** Returns the key of a new upload, null to remove the stored image, or undefined to keep it. */
export function getImageKey(image: ImageFieldValue): string | null | undefined {
  return image === null ? null : (image.key ?? undefined);
}
