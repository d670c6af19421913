import path from 'node:path';

export const GENERATED_DIRECTORY = path.join(__dirname, 'generated');
/** Holds `<sample id>/<file name>`, for the file picker and the browser flows. */
export const SAMPLES_DIRECTORY = path.join(GENERATED_DIRECTORY, 'samples');
