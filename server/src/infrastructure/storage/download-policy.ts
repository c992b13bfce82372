import type { RequestContext } from '../context.ts';

/** Decides which members may download the files of one type of record. */
export interface DownloadPolicy {
  holderType: string;
  /** The holder is in the context's company. Returning false, or throwing `not_found`, gives 404. */
  canDownload: (context: RequestContext, holderId: string) => boolean | Promise<boolean>;
}
