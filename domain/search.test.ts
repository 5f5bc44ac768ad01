import { createSearchIndex, searchIndex } from './search';

function searchNames(names, query) {
  return searchIndex(
    createSearchIndex(names, (name) => name),
    query,
  );
}

it('case 18: finds an accented name without the accent', () => {
  expect(searchNames(['Café', 'Kiosk'], 'cafe')).toEqual(['Café']);
});

it('case 18: finds an Arabic name without the hamza', () => {
  expect(searchNames(['أمانة', 'بقالة'], 'ام')).toEqual(['أمانة']);
});

it('finds ASCII digits with Arabic digits', () => {
  expect(searchNames(['BEV-012', 'BEV-013'], '٠١٢')).toEqual(['BEV-012']);
});

it('matches words in any order', () => {
  expect(searchNames(['Orange juice', 'Apple juice'], 'juice or')).toEqual(['Orange juice']);
});

it('lists names that start with the query first', () => {
  expect(searchNames(['Basmati rice', 'Rice flour'], 'rice')).toEqual([
    'Rice flour',
    'Basmati rice',
  ]);
});

it('treats pattern characters as text', () => {
  expect(searchNames(['Tea (green)', 'Tea'], '(g')).toEqual(['Tea (green)']);
});

it('returns every item in alphabetical order for an empty query', () => {
  expect(searchNames(['kiosk', 'Épicerie', 'Market'], ' ')).toEqual([
    'Épicerie',
    'kiosk',
    'Market',
  ]);
});
