// Adds the missing test keys to keys.json. Existing keys stay, since fingerprints depend on them.
import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const RSA_KEY_NAMES = [
  ...['root', 'qualifiedCa', 'romanianCa', 'withdrawnCa', 'identityCardCa', 'unlistedCa'],
  ...['timestampAuthority', 'ocspResponder', 'trustListSigner', 'signer'],
  ...['spare1', 'spare2', 'spare3', 'spare4'],
];
const CURVES = {
  p256: 'P-256',
  p384: 'P-384',
  p521: 'P-521',
  brainpoolP256r1: 'brainpoolP256r1',
  brainpoolP384r1: 'brainpoolP384r1',
};

const keysPath = path.join(__dirname, 'keys.json');
const keys: Record<string, string> = existsSync(keysPath)
  ? JSON.parse(readFileSync(keysPath, 'utf8'))
  : {};

function exportKey({ privateKey }: { privateKey: KeyObject }): string {
  return privateKey.export({ type: 'pkcs8', format: 'der' }).toString('base64');
}

for (const name of RSA_KEY_NAMES) {
  keys[name] ??= exportKey(generateKeyPairSync('rsa', { modulusLength: 2048 }));
}
keys.rsa1024 ??= exportKey(generateKeyPairSync('rsa', { modulusLength: 1024 }));
for (const [name, namedCurve] of Object.entries(CURVES)) {
  keys[name] ??= exportKey(generateKeyPairSync('ec', { namedCurve }));
}
writeFileSync(keysPath, `${JSON.stringify(keys, null, 2)}\n`);
