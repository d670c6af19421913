import { setPlatform } from '../../dev/native-modules/install';

import { choosePickerFile, documentPickerModule } from '../../dev/native-modules/incoming';
import { createIncomingCopies } from './incoming-copies';
import { pickFile } from './pick-file';

test('resolves with the URI and name of the chosen file', async () => {
  setPlatform('android');
  choosePickerFile('atto.p7m', Uint8Array.of(1));
  expect(await pickFile(createIncomingCopies())).toEqual({
    uri: expect.stringMatching(/^content:/),
    name: 'atto.p7m',
  });
});

test('resolves with null when the user cancels', async () => {
  expect(await pickFile(createIncomingCopies())).toBeNull();
});

test('offers every type and makes no cache copy', async () => {
  const getDocumentAsync = jest.spyOn(documentPickerModule, 'getDocumentAsync');
  await pickFile(createIncomingCopies());
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: false }),
  );
});
