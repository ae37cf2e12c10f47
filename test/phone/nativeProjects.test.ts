import { parse as parseProject } from '@bacons/xcode/json';
import { groupBy } from 'es-toolkit';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';
import { name as appName } from '../../app.json';

const read = path => readFileSync(path, 'utf8');
const FONTS = readdirSync('src/assets/fonts').filter(file => file.endsWith('.otf'));
const FILES = execFileSync('git', ['ls-files', 'ios', 'android'], { encoding: 'utf8' })
  .trim()
  .split('\n');

test("no name or file of React Native's template is left", () => {
  const leftover = /hello ?(world|app)|reactjs\.native\.example|powered by|debug\.keystore/i;
  expect(FILES.filter(file => leftover.test(file + read(file)))).toEqual([]);
});

test('every XML file is well formed', () => {
  const xml = FILES.filter(file =>
    /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/.test(file),
  );
  expect(xml.filter(file => XMLValidator.validate(read(file)) !== true)).toEqual([]);
});

describe('iOS', () => {
  const info = plist.parse(read('ios/Celerate/Info.plist'));
  const { objects } = parseProject(read('ios/Celerate.xcodeproj/project.pbxproj'));
  const all = isa => Object.values(objects).filter(object => object.isa === isa);
  const built = phase =>
    all(phase)[0].files.map(id => join('ios', objects[objects[id].fileRef].path));

  test('the target builds its sources, fonts, icons, launch screen and privacy manifest', () => {
    const paths = [...built('PBXSourcesBuildPhase'), ...built('PBXResourcesBuildPhase')];
    const own = readdirSync('ios/Celerate').filter(file =>
      /\.(swift|xcassets|storyboard|xcprivacy)$/.test(file),
    );
    expect(paths.filter(path => !existsSync(path))).toEqual([]);
    expect(paths.map(path => basename(path)).sort()).toEqual([...own, ...FONTS].sort());
    expect(info.UIAppFonts).toEqual(FONTS);
  });

  test.each(['Debug', 'Release'])(
    '%s has our id, our entitlements and the values of .env',
    name => {
      const levels = all('XCBuildConfiguration').filter(level => level.name === name);
      expect(Object.assign({}, ...levels.map(level => level.buildSettings))).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'app.celerate',
        CODE_SIGN_ENTITLEMENTS: 'Celerate/Celerate.entitlements',
      });
      expect(levels.map(level => objects[level.baseConfigurationReference].path)).toContain(
        'Config.xcconfig',
      );
    },
  );

  test('Apple sign-in, universal links and our scheme are declared, and links reach JavaScript', () => {
    expect(plist.parse(read('ios/Celerate/Celerate.entitlements'))).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:$(LINK_HOST)'],
    });
    expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['celerate'] }]);
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain('.SceneDelegate');
    expect(read('ios/Celerate/SceneDelegate.swift')).toMatch(
      /openURLContexts.*continue userActivity.*RCTLinkingManager/s,
    );
  });

  test('only a debug build loads the dev entry or allows cleartext', () => {
    const delegate = read('ios/Celerate/AppDelegate.swift');
    expect(delegate).toContain(`withModuleName: "${appName}"`);
    expect(delegate).toMatch(/#if DEBUG\n.*"dev\/phone".*\n#else\n.*"jsbundle"/);
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('the privacy manifest gives a reason for each restricted API that the app links', () => {
    const privacy = plist.parse(read('ios/Celerate/PrivacyInfo.xcprivacy'));
    const reasons = privacy.NSPrivacyAccessedAPITypes.map(api => [
      api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
      api.NSPrivacyAccessedAPITypeReasons,
    ]);
    expect(Object.fromEntries(reasons)).toEqual({
      FileTimestamp: expect.arrayContaining(['C617.1']),
      UserDefaults: ['CA92.1'],
      SystemBootTime: ['35F9.1'],
      DiskSpace: ['E174.1'],
    });
  });

  test('the icon is one that the App Store takes', () => {
    const { width, height, alpha } = PNG.sync.read(
      readFileSync('ios/Celerate/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
    );
    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const gradle = read('android/app/build.gradle');
  const source = name => read(`${MAIN}/java/app/celerate/${name}.kt`);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const { manifest } = parser.parse(read(`${MAIN}/AndroidManifest.xml`));
  const { activity } = manifest.application;

  test.each(FONTS)('%s is linked', font => {
    expect(
      readFileSync(`${MAIN}/assets/fonts/${font}`).equals(readFileSync(`src/assets/fonts/${font}`)),
    ).toBe(true);
  });

  test("the mail's link and our scheme open the one activity", () => {
    expect(activity).toMatchObject({
      launchMode: 'singleTask',
      windowSoftInputMode: 'adjustResize',
    });
    expect(activity['intent-filter'].filter(filter => filter.data)).toMatchObject([
      { autoVerify: 'true', data: { scheme: 'https', host: '${linkHost}', path: '/sign-in' } },
      { data: { scheme: 'celerate' } },
    ]);
    expect(gradle).toMatch(
      /applicationId "app.celerate".*"linkHost", project.env.get\("LINK_HOST"/s,
    );
    expect(source('MainActivity')).toContain(`getMainComponentName(): String = "${appName}"`);
    expect(source('MainActivity')).toMatch(/RNScreensFragmentFactory\(\)\s+super.onCreate/);
  });

  test('it asks only for the network and for reminders', () => {
    const { asked, remove } = groupBy(manifest['uses-permission'], ({ node }) => node ?? 'asked');
    const names = permissions => permissions.map(({ name }) => name.split('.').at(-1));
    expect(names(remove)).toEqual([
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'ACCESS_NOTIFICATION_POLICY',
    ]);
    expect(names(asked)).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('every picture that the project or a reminder names exists', () => {
    const xml = FILES.filter(file => file.endsWith('.xml'))
      .map(read)
      .join('');
    const uses = (xml + read('src/platform/reminders/schedule.ts')).matchAll(
      /(?:@drawable\/|@mipmap\/|smallIcon: ')(?!abc_)(\w+)/g,
    );
    const named = [...uses].map(([, picture]) => picture);
    expect(named).toContain('ic_notification');
    expect(FILES.map(file => basename(file).split('.')[0])).toEqual(expect.arrayContaining(named));
  });

  test('a release has its own key, the release entry and no cleartext', () => {
    expect(gradle.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
    expect(gradle).toContain('entryFile = file("../../index.js")');
    expect(source('MainApplication')).toContain('jsMainModulePath = "dev/phone"');
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  test('neither a backup nor a transfer carries the session or the outbox to another phone', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    const rules = parser.parse(read(`${MAIN}/res/xml/data_extraction_rules.xml`));
    expect(rules['data-extraction-rules']['device-transfer']).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref'].map(domain => ({ domain, path: '.' })),
    });
  });
});
