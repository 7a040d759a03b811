import { normalizeForSearch } from '@/domain/text';

const MAX_BASE_NAME_LENGTH = 80;

/** Returns a name that every file system and mail client accepts, such as `rescue-plan.pdf`. */
export function createFileName(title: string, extension: string): string {
  const words = normalizeForSearch(title).match(/[a-z0-9]+/g) ?? ['putlog'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
