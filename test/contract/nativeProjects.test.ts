import { existsSync, readFileSync } from 'node:fs';

const readText = (path: string) => readFileSync(path, 'utf8');

const listPermissions = (manifest: string, { isRemoved }: { isRemoved: boolean }) =>
  [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => attributes.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);

describe('Android project', () => {
  const mainManifest = readText('android/app/src/main/AndroidManifest.xml');
  const releaseManifests = mainManifest + readText('android/app/src/release/AndroidManifest.xml');
  const REQUIRED_PERMISSIONS = [
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ];

  it('requests only the permissions that reminders need in a release build', () => {
    expect(listPermissions(releaseManifests, { isRemoved: false })).toEqual(REQUIRED_PERMISSIONS);
  });

  it.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'SCHEDULE_EXACT_ALARM',
  ])("removes Notifee's %s permission from a release build", permission => {
    expect(listPermissions(releaseManifests, { isRemoved: true })).toContain(permission);
  });

  it("removes every permission in a dependency's source manifest", () => {
    const libraryPermissions = Object.keys(require('../../package.json').dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(path))
      .flatMap(path => listPermissions(readText(path), { isRemoved: false }));
    expect(listPermissions(releaseManifests, { isRemoved: true })).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:windowSoftInputMode="adjustResize"',
    'android:enableOnBackInvokedCallback="false"',
  ])('declares %s', attribute => {
    expect(mainManifest).toContain(attribute);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app storage from %s', section => {
    const rules = readText('android/app/src/main/res/xml/data_extraction_rules.xml');
    const sectionRules = rules.split(section + '>')[1];
    const domains = [...sectionRules.matchAll(/<exclude domain="(\w+)" path="\."/g)];
    expect(domains.map(([, domain]) => domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });

  it('does not sign the release build type with the debug key', () => {
    const [, releaseBuildType] =
      readText('android/app/build.gradle').match(/buildTypes \{.*?release \{(.*?)\}/s) ?? [];
    expect(releaseBuildType).toContain('signingConfig = signingConfigs.findByName("release")');
  });

  it('enables edge-to-edge on every Android version', () => {
    expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  it('has the notification icon that the notifier names', () => {
    expect(existsSync('android/app/src/main/res/drawable/ic_notification.xml')).toBe(true);
  });
});

describe('iOS project', () => {
  const privacyManifest = readText('ios/CoverTrail/PrivacyInfo.xcprivacy');

  it.each([
    ['FileTimestamp', 'C617.1'],
    ['FileTimestamp', '3B52.1'],
    ['DiskSpace', 'E174.1'],
    ['UserDefaults', 'CA92.1'],
    ['SystemBootTime', '35F9.1'],
  ])('declares the %s API with reason %s', (category, reason) => {
    const declaration = privacyManifest
      .split('<dict>')
      .find(entry => entry.includes(`NSPrivacyAccessedAPICategory${category}`));
    expect(declaration).toContain(`<string>${reason}</string>`);
  });

  it('names the scene delegate in the scene manifest', () => {
    expect(readText('ios/CoverTrail/Info.plist')).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</,
    );
  });

  it('starts React Native in a window of the connected scene', () => {
    expect(readText('ios/CoverTrail/AppDelegate.swift')).toMatch(
      /class SceneDelegate.*UIWindow\(windowScene: windowScene\).*startReactNative/s,
    );
  });

  it('targets the iPad in the debug and release configurations', () => {
    const project = readText('ios/CoverTrail.xcodeproj/project.pbxproj');
    expect(project.match(/(?<=TARGETED_DEVICE_FAMILY = )[^;]+/g)).toEqual(['"1,2"', '"1,2"']);
  });

  it('declares the four orientations that iPad multitasking requires', () => {
    const [, orientations] =
      readText('ios/CoverTrail/Info.plist').match(/~ipad<\/key>(.*?)<\/array>/s) ?? [];
    expect(new Set(orientations.match(/UIInterfaceOrientation\w+/g)).size).toBe(4);
  });

  it('declares no collected data', () => {
    expect(privacyManifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('declares no tracking', () => {
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('copies the privacy manifest into the app', () => {
    const project = readText('ios/CoverTrail.xcodeproj/project.pbxproj');
    const resourcesPhase = project.split('PBXResourcesBuildPhase section')[1];
    expect(resourcesPhase).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  it('has only the purpose string that react-native-share requires', () => {
    expect(readText('ios/CoverTrail/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('does not expose the documents directory to the Files app', () => {
    expect(readText('ios/CoverTrail/Info.plist')).not.toContain('UIFileSharingEnabled');
  });
});

describe('patched native sources', () => {
  const SQLITE_ANDROID = 'node_modules/react-native-sqlite-storage/platforms/android';

  it('does not use the jcenter repository', () => {
    expect(readText(`${SQLITE_ANDROID}/build.gradle`)).not.toContain('jcenter');
  });

  it('replaces the error handler that deletes a corrupt database', () => {
    expect(readText(`${SQLITE_ANDROID}/src/main/java/org/pgsqlite/SQLitePlugin.java`)).toContain(
      'openFlags, new DatabaseErrorHandler()',
    );
  });

  it('does not log the HTML of a PDF', () => {
    const directory = 'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf';
    expect(readText(`${directory}/HtmlToPdfModule.kt`)).not.toMatch(/Log\..*\$(options|html)/);
  });
});
