/** Loads a report's signatures and photos. A file that cannot be loaded is left out of its map. */
import type { PDFDocument, PDFImage } from 'pdf-lib/cjs';

import type { MediaService } from '@/services/media/mediaService';

import type { ReportBlock } from './report';

const CONCURRENT_LOAD_COUNT = 8;

export type MediaLoader = Pick<MediaService, 'loadFileBytes' | 'loadSignaturePath'>;

export interface ReportMedia {
  signaturePaths: Map<string, string>;
  photos: Map<string, PDFImage>;
}

function listSignatureKeys(block: ReportBlock): string[] {
  if (block.type === 'signature') return [block.signatureKey];
  if (block.type !== 'table') return [];
  return block.rows.flat().flatMap((cell) => (typeof cell === 'string' ? [] : [cell.signatureKey]));
}

async function loadAvailable<Value>(
  keys: string[],
  loadValue: (key: string) => Promise<Value>,
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  for (let index = 0; index < keys.length; index += CONCURRENT_LOAD_COUNT) {
    const batch = keys.slice(index, index + CONCURRENT_LOAD_COUNT);
    await Promise.allSettled(batch.map(async (key) => values.set(key, await loadValue(key))));
  }
  return values;
}

export async function loadReportMedia(
  blocks: ReportBlock[],
  media: MediaLoader,
  document: PDFDocument,
): Promise<ReportMedia> {
  const photoKeys = blocks.flatMap((block) => (block.type === 'photos' ? block.photoKeys : []));
  return {
    signaturePaths: await loadAvailable(blocks.flatMap(listSignatureKeys), media.loadSignaturePath),
    photos: await loadAvailable(photoKeys, async (key) => {
      // pdf-lib reads a JPEG's underlying buffer from offset 0, so it needs its own copy.
      const bytes = new Uint8Array(await media.loadFileBytes(key));
      return key.endsWith('.png') ? document.embedPng(bytes) : document.embedJpg(bytes);
    }),
  };
}
