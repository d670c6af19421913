import fc from 'fast-check';

import { buildInvoice, buildLine } from '../../../dev/fixtures/invoice/build-invoice';
import {
  buildInvoiceBatch,
  buildInvoiceWithAttachments,
  buildProfessionalFeeInvoice,
  buildSimplifiedInvoice,
} from '../../../dev/fixtures/invoice/sample-invoices';
import { readInvoiceFile } from './read-invoice-file';
import { readInvoiceSummary } from './read-invoice-summary';
import { invoiceSummarySchema } from './summary-schema';
import { unpackAttachment } from './unpack-attachment';

const OPTIONS = { seed: 20270110, numRuns: 300 };

/** A sample and an offset between its root's start and end tags. */
const sampleWithOffset = fc
  .constantFrom(
    buildProfessionalFeeInvoice(),
    buildSimplifiedInvoice(),
    buildInvoiceBatch(),
    buildInvoiceWithAttachments(),
  )
  .chain((text) =>
    fc.tuple(
      fc.constant(text),
      fc.integer({ min: text.indexOf('versione'), max: text.lastIndexOf('</') }),
    ),
  );

it('warns of every truncation', () => {
  const property = fc.property(sampleWithOffset, ([text, offset]) => {
    expect(readInvoiceFile(text.slice(0, offset)).warnings[0].code).toBe('truncated_xml');
  });
  fc.assert(property, OPTIONS);
});

it('gives the true total or none after any truncation', () => {
  const property = fc.property(sampleWithOffset, ([text, offset]) => {
    const { invoices } = readInvoiceFile(text);
    readInvoiceFile(text.slice(0, offset)).invoices.forEach(({ total }, index) => {
      expect([invoices[index].total, null]).toContain(total);
    });
  });
  fc.assert(property, OPTIONS);
});

it('opens an invoice after any local change', () => {
  const insertion = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('<', '>', '</', '/>', '&', '&#x110000;', '"', '<!--', '<?', '<![CDATA[', '<!D'),
  );
  const property = fc.property(
    sampleWithOffset,
    insertion,
    fc.nat(60),
    ([text, offset], insertedText, deletedCount) => {
      const variant = text.slice(0, offset) + insertedText + text.slice(offset + deletedCount);
      const { invoices } = readInvoiceFile(variant);
      invoices.flatMap(({ attachments }) => attachments).forEach(unpackAttachment);
      expect(invoiceSummarySchema.safeParse(readInvoiceSummary(variant)).success).toBe(true);
    },
  );
  fc.assert(property, OPTIONS);
});

it('finds a mismatch exactly when integer arithmetic does', () => {
  const formatCents = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
  const property = fc.property(
    fc.bigInt(1n, 10n ** 13n),
    fc.bigInt(3n, 999n),
    fc.bigInt(-3n, 3n),
    (price, quantity, error) => {
      const line = buildLine({
        Quantita: String(quantity),
        PrezzoUnitario: formatCents(price),
        PrezzoTotale: formatCents(price * quantity + error),
      });
      const { warnings } = readInvoiceFile(buildInvoice({ lines: [line] }));
      expect(warnings).toHaveLength(error > 1n || error < -1n ? 1 : 0);
    },
  );
  fc.assert(property, OPTIONS);
});
