import { z } from 'zod';

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
export const IMAGE_EXTENSION_PATTERN = /\.(avif|gif|jpe?g|png|webp)$/i;

const MAX_FILE_NAME_BYTES = 255;
const UNSAFE_FILE_NAME_PATTERN = /^\.|[/\\\p{Control}]/u;

export const imageNameSchema = z
  .string()
  .refine(
    (name) => !UNSAFE_FILE_NAME_PATTERN.test(name),
    'Expected a file name without a directory or a leading dot',
  )
  .refine(
    (name) => IMAGE_EXTENSION_PATTERN.test(name),
    'Expected the extension avif, gif, jpg, jpeg, png or webp',
  )
  .refine(
    (name) => Buffer.byteLength(name.normalize()) <= MAX_FILE_NAME_BYTES,
    `Expected at most ${MAX_FILE_NAME_BYTES} bytes`,
  );

export const imageQuerySchema = z.object({
  width: z
    .enum(['160', '320', '640', '1280'])
    .transform(Number)
    .optional()
    .describe('Width of a WebP thumbnail. Without it, the original file is sent.'),
});
