import { z } from 'zod';
import { zAttachment } from '../api/generated/zod.gen';

/** An attachment that has not been sent. Its `storageKey` is generated here, so repeating its upload is harmless. */
export const localFileSchema = zAttachment.extend({ documentPath: z.string() });

export type LocalFile = z.infer<typeof localFileSchema>;
