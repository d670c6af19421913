import { XmlError } from './xml-tree';

const PREDEFINED_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
]);

const CHARACTER_REFERENCE_PATTERN = /^#(?:\d+|x[\da-fA-F]+)$/;

/** Replaces character references and the five predefined entities. Any other entity is an error. */
export function unescapeText(source: string): string {
  let text = '';
  let offset = 0;
  for (let start = source.indexOf('&'); start >= 0; start = source.indexOf('&', offset)) {
    const end = source.indexOf(';', start);
    if (end < 0) throw new XmlError('A reference has no closing semicolon');
    const name = source.slice(start + 1, end);
    text += source.slice(offset, start) + (PREDEFINED_ENTITIES.get(name) ?? readCharacter(name));
    offset = end + 1;
  }
  return text + source.slice(offset);
}

function readCharacter(name: string): string {
  const codePoint = CHARACTER_REFERENCE_PATTERN.test(name) ? Number(`0${name.slice(1)}`) : 0;
  const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  if (codePoint === 0 || codePoint > 0x10ffff || isSurrogate) {
    throw new XmlError(`Reference &${name.slice(0, 20)}; is not a character or predefined entity`);
  }
  return String.fromCodePoint(codePoint);
}
