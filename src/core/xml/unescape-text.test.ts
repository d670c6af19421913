import { unescapeText, unescapeTextLeniently } from './unescape-text';
import { XmlError } from './xml-tree';

test('resolves a reference beyond the basic plane', () => {
  expect(unescapeText('&#x1F600;')).toBe('😀');
});

test.each(['&', '&amp', '&nbsp;', '&#;', '&#0;', '&#x110000;'])('refuses %s', (text) => {
  expect(() => unescapeText(text)).toThrow(XmlError);
});

describe('the lenient form', () => {
  test('joins two references to a surrogate pair', () => {
    expect(unescapeTextLeniently('&#55357;&#56832;')).toBe('😀');
  });

  test('keeps what is not a reference, and resolves the one after it', () => {
    expect(unescapeTextLeniently('A&B&amp;&nbsp;')).toBe('A&B&&nbsp;');
  });
});
