// Generates the native projects in a temporary directory and asserts what the app relies on.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { REPOSITORY_ROOT, runExpo } from './run-expo';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const PROJECT_ENTRIES = ['app.json', 'package.json', 'assets/images', 'plugins'];
const REQUIRED_MIME_TYPES = [
  'application/pkcs7-mime',
  'application/x-pkcs7-mime',
  'application/octet-stream',
  'application/pdf',
  'application/xml',
  'text/xml',
  'text/plain',
];
const EXPECTED_PERMISSIONS = [
  // Not blocked, because the development client needs it to find its server.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const APP_GROUP = 'group.app.plico.viewer';
const P7M_UTI = 'app.plico.viewer.p7m';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'plico-prebuild-'));

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function assertIncludesAll(actual: unknown[], expected: string[], subject: string): void {
  for (const value of expected) assert.ok(actual.includes(value), `${subject} lacks ${value}`);
}

function checkIntentFilters(manifest: Manifest): void {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  assert.equal(activity.$['android:launchMode'], 'singleTask');
  for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE']) {
    const mimeTypes = (activity['intent-filter'] ?? [])
      .filter(
        (filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
      )
      .flatMap((filter) => filter.data ?? [])
      .map((data) => data.$['android:mimeType']);
    assertIncludesAll(mimeTypes, REQUIRED_MIME_TYPES, `The ${action} intent filter`);
  }
}

/** The libraries read an intent in the superclass's methods, so each change must precede them. */
function checkMainActivity(): void {
  const source = readProjectFile('android/app/src/main/java/app/plico/viewer/MainActivity.kt');
  assert.match(source, /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^]*super\.onCreate/);
  assert.match(source, /fun onCreate[^]*declareTextStreamAsFile\(intent\)[^]*super\.onCreate/);
  assert.match(source, /declareTextStreamAsFile\(intent\)\s+super\.onNewIntent/);
}

function listPermissions(manifest: Manifest, isRemoved: boolean): string[] {
  return (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

/** Gradle merges each library's permissions into those of the app, less the removed ones. */
async function checkPermissions(manifest: Manifest): Promise<void> {
  const permissions = new Set(listPermissions(manifest, false));
  for (const name of Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)) {
    const manifestPath = path.join(
      projectDirectory,
      `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    );
    if (!existsSync(manifestPath)) continue;
    const libraryManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const permission of listPermissions(libraryManifest, false)) permissions.add(permission);
  }
  for (const permission of listPermissions(manifest, true)) permissions.delete(permission);
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

function checkBackupExclusion(manifest: Manifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.match(rules, new RegExp(`<${section}>[^]*<exclude domain="file"[^]*</${section}>`));
  }
  assert.match(readProjectFile('ios/Plico/AppDelegate.swift'), /isExcludedFromBackup = true/);
}

function checkInfoPlist(): void {
  const info = plist.parse(readProjectFile('ios/Plico/Info.plist'));
  const documentTypes: { LSItemContentTypes: string[] }[] = info.CFBundleDocumentTypes;
  assertIncludesAll(
    documentTypes.flatMap((type) => type.LSItemContentTypes),
    [P7M_UTI, 'com.adobe.pdf', 'public.xml', 'public.data'],
    'CFBundleDocumentTypes',
  );
  const [importedType] = info.UTImportedTypeDeclarations;
  assert.equal(importedType.UTTypeIdentifier, P7M_UTI);
  assert.deepEqual(importedType.UTTypeTagSpecification['public.filename-extension'], ['p7m']);
  // A file opened in place needs its security scope, which a URL loses on its way to JavaScript.
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
  assert.ok(!info.UIFileSharingEnabled, 'UIFileSharingEnabled exposes the sandbox');
  assert.deepEqual(info.CFBundleLocalizations, ['en', 'it', 'ro']);
  // The development client adds the local network description, and a release build strips it.
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
}

function checkShareExtension(): void {
  const extensionPath = 'ios/expo-sharing-extension';
  const info = plist.parse(readProjectFile(`${extensionPath}/Info.plist`));
  assert.equal(info.CFBundleDisplayName, 'Plico');
  assert.equal(info.MainTargetUrlScheme, 'plico');
  assert.deepEqual(Object.keys(info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule), [
    'NSExtensionActivationSupportsFileWithMaxCount',
  ]);
  assert.match(
    readProjectFile(`${extensionPath}/ShareIntoViewController.swift`),
    /\(UTType\.data\.identifier\)[^]*return await handleText/,
  );
  for (const filePath of [
    'ios/Plico/Plico.entitlements',
    `${extensionPath}/expo-sharing-extension.entitlements`,
  ]) {
    const entitlements = plist.parse(readProjectFile(filePath));
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [APP_GROUP]);
  }
  assert.match(readProjectFile('ios/Plico.xcodeproj/project.pbxproj'), /app\.plico\.viewer\.share/);
}

function checkPrivacyManifest(): void {
  const privacy = plist.parse(readProjectFile('ios/Plico/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
}

async function checkNativeConfig(): Promise<void> {
  for (const entry of PROJECT_ENTRIES) {
    cpSync(path.join(REPOSITORY_ROOT, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });

  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  checkIntentFilters(manifest);
  checkMainActivity();
  await checkPermissions(manifest);
  checkBackupExclusion(manifest);
  checkInfoPlist();
  checkShareExtension();
  checkPrivacyManifest();
  console.log('The native configuration is as expected.');
}

checkNativeConfig()
  .catch((error: Error) => {
    console.error(error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(projectDirectory, { recursive: true }));
