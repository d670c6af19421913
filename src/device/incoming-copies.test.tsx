import { setPlatform } from '../../dev/native-modules/install';

import { disk } from '../../dev/native-modules/disk';
import { choosePickerFile, openFile, shareFile } from '../../dev/native-modules/incoming';
import { createIncomingCopies } from './incoming-copies';
import { subscribeToIncomingFiles } from './incoming-files';
import { pickFile } from './pick-file';

const BYTES = Uint8Array.of(1, 2, 3);
const countFiles = () => disk.listFiles('file:///var').length;

/** Receives a file by each way, and returns the three reported files. */
async function receiveFiles(incomingCopies) {
  const files = [];
  subscribeToIncomingFiles(incomingCopies, (file) => files.push(file));
  openFile('opened 1.p7m', BYTES);
  shareFile('shared 1.p7m', BYTES);
  choosePickerFile('picked 1.p7m', BYTES);
  return [...files, await pickFile(incomingCopies)];
}

test('release removes the Inbox, share extension and picker copies', async () => {
  const incomingCopies = createIncomingCopies();
  const files = await receiveFiles(incomingCopies);
  expect(countFiles()).toBe(3);
  files.forEach(incomingCopies.release);
  expect(countFiles()).toBe(0);
});

test('release keeps an original in a directory that is also named Inbox', () => {
  const uri = disk.addFile('file:///var/mobile/iCloud/Documents/Inbox/atto.p7m', BYTES);
  createIncomingCopies().release({ uri, name: null });
  expect(countFiles()).toBe(1);
});

test('release keeps the originals on Android', async () => {
  setPlatform('android');
  const incomingCopies = createIncomingCopies();
  (await receiveFiles(incomingCopies)).forEach(incomingCopies.release);
  expect(disk.providerFiles.size).toBe(3);
});

test('removeUnused removes the copies of an earlier launch', async () => {
  await receiveFiles(createIncomingCopies());
  createIncomingCopies().removeUnused();
  expect(countFiles()).toBe(0);
});

test('removeUnused keeps the copies that await their import', async () => {
  const incomingCopies = createIncomingCopies();
  await receiveFiles(incomingCopies);
  incomingCopies.removeUnused();
  expect(countFiles()).toBe(3);
});

test.each([
  ['opened', openFile],
  ['shared', shareFile],
])('removeUnused keeps the %s file that launched the app', (_, deliver) => {
  deliver('atto.p7m', BYTES);
  createIncomingCopies().removeUnused();
  expect(countFiles()).toBe(1);
});
