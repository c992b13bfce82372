import type { Context } from '../../infrastructure/context.ts';

/** A page of the website that opens the app. Other apps make an http link tappable, but not a custom scheme. */
export function createShareUrl({ config }: Context, documentId: string): string {
  return `${config.PUBLIC_URL}/web/shared/documents/${documentId}`;
}
