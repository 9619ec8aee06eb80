import { normalizeDigits } from '@gatepost/api-schema';
import { toCardinal, toOrdinal } from 'n2words/en-GB';
import { normalizeGateName } from './gate-name.ts';

/** The combinations grow exponentially, and an assistant indexes each one. */
const MAX_COMBINATION_COUNT = 24;
const MAX_CARDINAL_DIGITS = 4;
/** The length of "nine hundred and ninety nine". */
const MAX_TERM_WORDS = 5;

const TOKEN = /\d+(?:st|nd|rd|th)\b|\d+|[\p{L}\p{M}'’]+|[&+#@%/]/giu;
const NUMBER_ABBREVIATION = /\bno\.?\s*(?=\d)/gi;

const FIXED_READINGS: [term: string, readings: string[]][] = [
  ['zero', ['0']],
  ['&', ['and']],
  ['and', ['&']],
  ['+', ['plus', 'and']],
  ['plus', ['+']],
  ['#', ['number']],
  ['number', ['#']],
  ['@', ['at']],
  ['%', ['percent']],
  ['/', ['slash']],
];

type ReadingTable = Map<string, string[]>;
const readingTablesByLimit = new Map<number, ReadingTable>();

/** Maps each symbol to its word, and the words of each number below `limit` to digits. */
function getReadingTable(limit: number): ReadingTable {
  const cachedTable = readingTablesByLimit.get(limit);
  if (cachedTable) return cachedTable;
  const table = new Map(FIXED_READINGS);
  for (let value = 1; value < limit; value += 1) {
    const ordinal = toOrdinal(value);
    table.set(ordinal.replace('-', ' '), [`${value}${ordinal.slice(-2)}`]);
    for (const words of listCardinals(value)) {
      table.set(words.replace('-', ' '), [String(value)]);
    }
  }
  readingTablesByLimit.set(limit, table);
  return table;
}

/** British English, then American. */
function listCardinals(value: number): string[] {
  const words = toCardinal(value);
  return [words, words.replace(' and ', ' ')];
}

/** "221" is also "two two one" and "two twenty-one"; "07" is also "oh seven". */
function listNumberReadings(token: string): string[] {
  const value = Number.parseInt(token, 10);
  const isShort = String(value).length <= MAX_CARDINAL_DIGITS;
  if (/\D$/.test(token)) return isShort && value > 0 ? [toOrdinal(value)] : [];

  const readings = isShort ? [...listCardinals(value), String(value)] : [];
  if (token.length > 2 || /^0./.test(token)) {
    const digitWords = [...token].map((digit) => toCardinal(digit)).join(' ');
    readings.push(digitWords, digitWords.replaceAll('zero', 'oh'));
  }
  if (isShort && value > 100 && value % 100 >= 10) {
    const groups = [Math.floor(value / 100), value % 100];
    readings.push(groups.map((group) => toCardinal(group)).join(' '));
  }
  return readings;
}

/** Splits `name` into terms. Each lists itself, then its other readings. */
function listTerms(name: string): string[][] {
  const text = normalizeDigits(name.normalize('NFKC'));
  const tokens = text.replace(NUMBER_ABBREVIATION, '#').match(TOKEN) ?? [];
  const table = getReadingTable(/hundred/i.test(text) ? 1000 : 100);
  const findReadings = (wordCount: number): string[] | undefined =>
    table.get(tokens.slice(0, wordCount).join(' ').toLowerCase());

  const terms: string[][] = [];
  while (tokens.length > 0) {
    let wordCount = MAX_TERM_WORDS;
    while (wordCount > 1 && !findReadings(wordCount)) wordCount -= 1;
    const tableReadings = findReadings(wordCount) ?? [];
    const term = tokens.splice(0, wordCount).join(' ');
    const readings = /^\d/.test(term)
      ? listNumberReadings(term)
      : tableReadings;
    terms.push([...new Set([term, ...readings])]);
  }
  return terms;
}

/** Keeps the first of the forms with one key, and none with an empty key. */
export function removeDuplicateForms(forms: string[]): string[] {
  const keys = forms.map(normalizeGateName);
  return forms.filter(
    (_form, index) => keys[index] && keys.indexOf(keys[index]) === index
  );
}

/**
 * Lists the ways in which an assistant can transcribe `name`, starting with
 * `name` itself. The list is empty if `name` has nothing to pronounce.
 */
export function listSpokenForms(name: string): string[] {
  const terms = listTerms(name);
  const combinations = terms.reduce<string[][]>(
    (prefixes, readings) =>
      readings
        .flatMap((reading) => prefixes.map((words) => [...words, reading]))
        .slice(0, MAX_COMBINATION_COUNT),
    [[]]
  );
  // The limit must not exclude the form in which every term is converted.
  const convertedTerms = terms.map(([term, reading]) => reading ?? term);
  return removeDuplicateForms([
    name,
    ...[convertedTerms, ...combinations].map((words) => words.join(' ')),
  ]);
}

const keysByName = new Map<string, string[]>();

function listKeys(name: string): string[] {
  const keys =
    keysByName.get(name) ?? listSpokenForms(name).map(normalizeGateName);
  keysByName.set(name, keys);
  return keys;
}

/** Whether one transcription can mean both `name` and one of `otherNames`. */
export function hasCommonForm(
  name: string,
  otherNames: readonly string[]
): boolean {
  const keys = listKeys(name);
  return otherNames.flatMap(listKeys).some((key) => keys.includes(key));
}
