import { normalizeDigits } from './numberInput';
import type { Customer, Product } from './types';

/** Latin combining accents, and Arabic vowel marks, hamza marks and tatweel. */
const DIACRITIC_PATTERN = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640/g;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Letters that users type interchangeably and that Unicode decomposition does not merge. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '’': "'",
  ى: 'ي',
  ة: 'ه',
  ٱ: 'ا',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Items in alphabetical order, with the normalized text of each at the same index. */
export interface SearchIndex<Item> {
  items: Item[];
  texts: string[];
}

/** Removes differences of letter case, accents and digit script. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function getProductSearchText({ name, sku, barcode }: Product): string {
  return `${name} ${sku} ${barcode ?? ''}`;
}

export function getCustomerSearchText({ name, code, address, phone }: Customer): string {
  return `${name} ${code ?? ''} ${address} ${phone?.replace(/[\s()-]/g, '') ?? ''}`;
}

/** Normalizes each item once. `getText` starts with the text that the items are sorted by. */
export function createSearchIndex<Item>(
  items: Iterable<Item>,
  getText: (item: Item) => string,
): SearchIndex<Item> {
  const entries = Array.from(items, (item) => ({ item, text: normalizeSearchText(getText(item)) }));
  entries.sort((first, second) => compareText(first.text, second.text));
  return { items: entries.map(({ item }) => item), texts: entries.map(({ text }) => text) };
}

/** Returns the items that contain every word of `query`; those that start with it come first. */
export function searchIndex<Item>({ items, texts }: SearchIndex<Item>, query: string): Item[] {
  const [firstWord, ...otherWords] = splitQuery(query);
  if (firstWord === undefined) return items;

  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (let index = 0; index < texts.length; index += 1) {
    const text = texts[index] as string;
    const matchOffset = text.indexOf(firstWord);
    if (matchOffset === -1 || (otherWords.length > 0 && !includesAll(text, otherWords))) continue;
    (matchOffset === 0 ? prefixMatches : otherMatches).push(items[index] as Item);
  }
  return prefixMatches.concat(otherMatches);
}

/** For a short list that needs no index. */
export function matchesQuery(text: string, query: string): boolean {
  return includesAll(normalizeSearchText(text), splitQuery(query));
}

function splitQuery(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

function includesAll(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
