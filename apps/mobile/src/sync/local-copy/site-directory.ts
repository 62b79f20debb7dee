import { isSameJson, mergeById } from '../collections';
import type { SiteDirectory } from '../local-records';
import type { PullPage } from '../protocol/messages';

export const EMPTY_DIRECTORY: SiteDirectory = { site: null, studies: [], members: [] };

/** Returns `directory` itself if `page` changes nothing in it. */
export function mergeDirectory(directory: SiteDirectory, page: PullPage): SiteDirectory {
  if (page.studies.length === 0 && page.members.length === 0 && isSameJson(page.site, directory.site)) {
    return directory;
  }
  return {
    site: page.site,
    studies: mergeById(directory.studies, page.studies),
    members: mergeById(directory.members, page.members),
  };
}
