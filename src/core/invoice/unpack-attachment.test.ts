import { strToU8, zipSync } from 'fflate';

import { MAX_FILE_SIZE } from '../limits';
import { getAttachmentSize, unpackAttachment } from './unpack-attachment';

const content = strToU8('Verbale di collaudo');
const createAttachment = (bytes, fields = {}) => ({
  name: 'a.txt',
  description: null,
  format: null,
  compression: null,
  base64: Buffer.from(bytes).toString('base64'),
  ...fields,
});
const unpackArchive = (bytes) => unpackAttachment(createAttachment(bytes, { compression: 'ZIP' }));

it('decodes base64', () => {
  expect(unpackAttachment(createAttachment(content))).toEqual({
    files: [{ name: 'a.txt', bytes: content }],
  });
});

it('gives the decoded size without decoding', () => {
  expect(getAttachmentSize(createAttachment(content))).toBe(content.length);
});

it('reports an empty attachment', () => {
  expect(unpackAttachment(createAttachment([]))).toEqual({ failure: 'empty' });
});

it('reports text that is not base64 as damaged', () => {
  expect(unpackAttachment(createAttachment([], { base64: '%PDF' }))).toEqual({
    failure: 'damaged',
  });
});

it('extracts the files of an archive, without its directories', () => {
  expect(unpackArchive(zipSync({ docs: { 'b.txt': content }, 'c.txt': content }))).toEqual({
    files: [
      { name: 'docs/b.txt', bytes: content },
      { name: 'c.txt', bytes: content },
    ],
  });
});

it('extracts an archive that only its name declares', () => {
  const attachment = createAttachment(zipSync({ 'b.txt': content }), { name: 'A.ZIP' });
  expect(unpackAttachment(attachment).files[0].name).toBe('b.txt');
});

it('keeps an Office document whole', () => {
  const attachment = createAttachment(zipSync({ 'word.xml': content }), { name: 'a.docx' });
  expect(unpackAttachment(attachment).files[0].name).toBe('a.docx');
});

it('keeps a file that is declared as compressed but is not', () => {
  expect(unpackArchive(content).files[0].bytes).toEqual(content);
});

it('reports a truncated archive as damaged', () => {
  expect(unpackArchive(zipSync({ 'b.txt': content }).subarray(0, 45))).toEqual({
    failure: 'damaged',
  });
});

it('refuses an archive that expands past the size limit', () => {
  const archive = zipSync({ 'b.bin': new Uint8Array(MAX_FILE_SIZE + 1) }, { level: 1 });
  expect(unpackArchive(archive)).toEqual({ failure: 'too_large' });
});

it('refuses an archive of more than 100 files', () => {
  const entries = Array.from({ length: 101 }, (_, index) => [`${index}.txt`, content]);
  expect(unpackArchive(zipSync(Object.fromEntries(entries)))).toEqual({ failure: 'too_large' });
});
