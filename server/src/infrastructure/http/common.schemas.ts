import { z } from 'zod';

const MAX_TEXT_LENGTH = 10_000;

/** A Date in a response, which JSON serializes as ISO 8601 in UTC. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

/** An instant in a request. The bounds keep every time derived from it within the years that ISO 8601 can write. */
export const timeInputSchema = z.iso
  .datetime()
  .transform((time) => new Date(time))
  .pipe(z.date().min(new Date('1970-01-01')).max(new Date('3000-01-01')));

export const actorTypeSchema = z.enum(['member', 'contact', 'automation', 'system']);

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const nameSchema = z.string().trim().min(1).max(120);

/** The text of a typed message, note or comment. */
export const typedTextSchema = z.string().trim().max(MAX_TEXT_LENGTH);
