import { getSingular } from '../normalize/tokenize';
import * as choices from './choices';
import { COMPONENT_NAMES } from './components';
import { CONCEPTS } from './concepts';
import { TEXT_MARKERS } from './textMarkers';
import { FUNCTION_WORDS } from './words';

const PHRASE_LISTS = [CONCEPTS, TEXT_MARKERS, ...Object.values(choices)].flatMap(Object.values);
const COMMAND_WORDS = new Set([
  ...FUNCTION_WORDS,
  ...PHRASE_LISTS.join(' ').split(/[^a-z0-9]+/),
  ...COMPONENT_NAMES.flat(),
]);

/** Whether the vocabulary uses `word`, so that it is unlikely to be a misheard name. */
export function isCommandWord(word: string): boolean {
  return COMMAND_WORDS.has(word) || COMMAND_WORDS.has(getSingular(word));
}
