import { createPdf, ObjectNumber } from '../../../../dev/fixtures/pdf/create-pdf';
import { nodeCrypto } from '../../../../scripts/node-crypto';
import { listInteractiveObjects } from './form';
import { openRevision } from './open-revision';
import { listPageTreeNodes } from './page-tree';
import { PdfFile } from './pdf-file';

const FIRST_PAGE_NUMBER = 20;
const FIRST_LINK_NUMBER = 10_000;

/** Each page has one link, which is an object of its own. */
function createLinkedPdf(pageCount) {
  const objects = {};
  const kids = [];
  for (let index = 0; index < pageCount; index++) {
    const [pageNumber, linkNumber] = [FIRST_PAGE_NUMBER + index, FIRST_LINK_NUMBER + index];
    objects[pageNumber] = `<< /Parent 2 0 R /Annots [${linkNumber} 0 R] >>`;
    objects[linkNumber] = '<< /Subtype /Link /Rect [0 0 9 9] >>';
    kids.push(`${pageNumber} 0 R`);
  }
  return createPdf({ ...objects, [ObjectNumber.Pages]: `<< /Kids [${kids.join(' ')}] >>` });
}

test('lists thousands of annotations in several steps', async () => {
  const pdf = createLinkedPdf(3000);
  const revision = openRevision(new PdfFile(pdf, nodeCrypto), pdf.length);
  const pages = await listPageTreeNodes(revision, { crypto: nodeCrypto });
  expect([...listInteractiveObjects(revision, pages)].length).toBeGreaterThan(1);
});
