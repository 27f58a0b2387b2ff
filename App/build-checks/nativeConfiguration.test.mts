import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

import { APP_DIRECTORY, readAppFile, resolvePackagePath } from './appProject.mjs';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const appConfig = JSON.parse(readAppFile('app.json'));
const gradleScript = readAppFile('android/app/build.gradle');
const xcodeProject = xcode
  .project(path.join(APP_DIRECTORY, 'ios/Tapsake.xcodeproj/project.pbxproj'))
  .parseSync();

function listAppFiles(pattern) {
  return globSync(pattern, { cwd: APP_DIRECTORY });
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

function assertFilesExist(directory, relativePaths) {
  assert.notEqual(relativePaths.length, 0);
  for (const relativePath of relativePaths) {
    const filePath = path.join(APP_DIRECTORY, directory, relativePath);
    assert.ok(existsSync(filePath), `${filePath} does not exist`);
  }
}

describe('app.json', () => {
  test('has an origin without a path as each serverUrl', () => {
    for (const url of [appConfig.serverUrl.debug, appConfig.serverUrl.release]) {
      assert.equal(url, new URL(url).origin);
    }
  });

  test('uses HTTPS for a release', () => {
    assert.equal(new URL(appConfig.serverUrl.release).protocol, 'https:');
  });

  test('has no secret Mapbox token', () => {
    assert.match(appConfig.mapboxAccessToken, /^(pk\..+)?$/);
  });
});

describe('both projects', () => {
  test('start the component that index.js registers', () => {
    const activity = readAppFile(`${ANDROID_SOURCE_DIRECTORY}/java/app/tapsake/MainActivity.kt`);
    const sceneDelegate = readAppFile('ios/Tapsake/SceneDelegate.swift');

    assert.ok(activity.includes(`getMainComponentName(): String = "${appConfig.name}"`));
    assert.ok(sceneDelegate.includes(`withModuleName: "${appConfig.name}"`));
  });

  for (const [gradleName, xcodeName] of [
    ['applicationId', 'PRODUCT_BUNDLE_IDENTIFIER'],
    ['versionName', 'MARKETING_VERSION'],
    ['versionCode', 'CURRENT_PROJECT_VERSION'],
  ]) {
    test(`have the same ${gradleName}`, () => {
      const [, gradleValue] = gradleScript.match(`${gradleName} "?([\\w.]+)`);

      assert.equal(String(xcodeProject.getBuildProperty(xcodeName, 'Release')), gradleValue);
    });
  }

  test('have the version that the app shows', () => {
    assert.ok(gradleScript.includes(`versionName "${appConfig.version}"`));
  });

  test('contain only well-formed XML', () => {
    const filePaths = listAppFiles([
      `${ANDROID_SOURCE_DIRECTORY}/**/*.xml`,
      'ios/Tapsake*/**/*.{plist,entitlements,xcprivacy,xcscheme}',
    ]);

    for (const filePath of filePaths) {
      assert.equal(XMLValidator.validate(readAppFile(filePath)), true, filePath);
    }
  });
});

describe('iOS', () => {
  const infoPlist = plist.parse(readAppFile('ios/Tapsake/Info.plist'));
  const entitlementsPath = xcodeProject.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release');
  const entitlements = plist.parse(readAppFile(`ios/${entitlementsPath}`));

  function readApiCategories(privacyManifestPath) {
    const { NSPrivacyAccessedAPITypes } = plist.parse(readFileSync(privacyManifestPath, 'utf8'));
    return NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType);
  }

  test('references exactly the files in its source directory', () => {
    const referencedPaths = Object.values(xcodeProject.pbxFileReferenceSection())
      .map((reference) => `ios/${reference.path}`)
      .filter((filePath) => filePath.startsWith('ios/Tapsake/'));

    assert.deepEqual(referencedPaths.toSorted(), listAppFiles('ios/Tapsake/*').toSorted());
  });

  test('has a usage description for each permission', () => {
    const prefixes = [
      'NFCReader',
      'NSCamera',
      'NSLocationAlwaysAndWhenInUse',
      'NSLocationWhenInUse',
      'NSPhotoLibrary',
    ];

    for (const prefix of prefixes) assert.ok(infoPlist[`${prefix}UsageDescription`], prefix);
  });

  test('declares the same required-reason API categories as its libraries', () => {
    const libraryManifestPaths = Object.keys(
      JSON.parse(readAppFile('package.json')).dependencies,
    ).flatMap((name) => globSync(resolvePackagePath(name, '{apple,ios,React}/**/*.xcprivacy')));
    const appManifestPath = path.join(APP_DIRECTORY, 'ios/Tapsake/PrivacyInfo.xcprivacy');

    assert.deepEqual(
      new Set(readApiCategories(appManifestPath)),
      new Set(libraryManifestPaths.flatMap(readApiCategories)),
    );
  });

  test('requests only the NFC format that the App Store accepts', () => {
    assert.deepEqual(entitlements['com.apple.developer.nfc.readersession.formats'], ['TAG']);
  });

  test('associates the host that the Podfile sets', () => {
    const [domain] = entitlements['com.apple.developer.associated-domains'];

    const [, settingName] = domain.match(/^applinks:\$\((\w+)\)$/);

    assert.ok(readAppFile('ios/Podfile').includes(`attributes['${settingName}'] =`));
  });

  test('registers the icon font', () => {
    const cwd = resolvePackagePath('@react-native-vector-icons/material-design-icons', 'fonts');

    assert.deepEqual(infoPlist.UIAppFonts, globSync('*.ttf', { cwd }));
  });

  test('has the assets of the launch screen', () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

    const assetNames = [`${UIColorName}.colorset`, `${UIImageName}.imageset`];

    assertFilesExist('ios/Tapsake/Images.xcassets', assetNames);
  });
});

describe('Android', () => {
  function parseAndroidXml(relativePath) {
    const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true };
    return new XMLParser(options).parse(readAppFile(`${ANDROID_SOURCE_DIRECTORY}/${relativePath}`));
  }

  const { application } = parseAndroidXml('AndroidManifest.xml').manifest;
  const appLinkFilter = application.activity['intent-filter'].find(({ autoVerify }) => autoVerify);

  test('finds every relative path of its Gradle scripts', () => {
    const pathPattern = /"(\.\.\/[^"]+)"/g;

    assertFilesExist('android', listCaptures(readAppFile('android/settings.gradle'), pathPattern));
    assertFilesExist('android/app', listCaptures(gradleScript, pathPattern));
  });

  test('claims only tag URLs, the setup URL and email links', () => {
    assert.deepEqual(appLinkFilter.data, [
      { scheme: '${linkScheme}' },
      { host: '${linkHost}' },
      { pathPattern: `/t/${'.'.repeat(12)}` },
      { path: '/setup' },
      { pathPrefix: '/open/' },
    ]);
  });

  test('claims the same URLs for a tapped tag as for a link', () => {
    assert.deepEqual(application['activity-alias']['intent-filter'].data, appLinkFilter.data);
  });

  test('opts out of WebView metrics', () => {
    assert.deepEqual(application['meta-data'], {
      name: 'android.webkit.WebView.MetricsOptOut',
      value: 'true',
    });
  });

  test('defines every resource that it references', () => {
    const filePaths = listAppFiles(`${ANDROID_SOURCE_DIRECTORY}/**/*.xml`);
    const xml = filePaths.map(readAppFile).join('\n');
    const definedNames = new Set([
      ...filePaths.map((filePath) => path.parse(filePath).name),
      ...listCaptures(xml, /<(?:color|string|style) name="(\w+)"/g),
    ]);

    // Names that start with abc_ come from AppCompat.
    const referencedNames = new Set(listCaptures(xml, /@\w+\/(?!abc_)(\w+)/g));

    assert.deepEqual([...referencedNames.difference(definedNames)], []);
  });

  test('excludes the directory of AsyncStorage from backups and device transfers', () => {
    const rulesPath = `${application.dataExtractionRules.replace('@', 'res/')}.xml`;

    const { exclude } = parseAndroidXml(rulesPath)['data-extraction-rules']['device-transfer'];

    assert.equal(application.allowBackup, 'false');
    assert.partialDeepStrictEqual(exclude, [{ domain: 'file', path: '.' }]);
  });
});
