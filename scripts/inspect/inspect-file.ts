import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { VerificationContext } from '../../src/core/context';
import { InspectionError } from '../../src/core/errors';
import { checkFileSize, inspectDocument } from '../../src/core/inspect-document';
import type { Inspection } from '../../src/core/inspection-schema';
import { createRefusalReport, createReport, type Report } from './report';

export interface FileResult {
  report: Report;
  /** Null when the file was refused. */
  inspection: Inspection | null;
}

export async function inspectFile(
  filePath: string,
  context: VerificationContext,
): Promise<FileResult> {
  let startTime = performance.now();
  try {
    checkFileSize((await stat(filePath)).size);
    const file = {
      bytes: await readFile(filePath),
      fileName: path.basename(filePath),
      canOverwrite: true,
    };
    startTime = performance.now();
    const document = await inspectDocument(file, context);
    const durationMs = performance.now() - startTime;
    return { report: { ...createReport(document), durationMs }, inspection: document.inspection };
  } catch (error) {
    if (!(error instanceof InspectionError)) throw error;
    const durationMs = performance.now() - startTime;
    return { report: { ...createRefusalReport(error), durationMs }, inspection: null };
  }
}
