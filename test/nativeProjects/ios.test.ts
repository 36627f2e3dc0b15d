import {readFileSync} from 'node:fs';
import {parse as parsePlist} from 'plist';

import {APP_NAME, APP_VERSION, LINK_PREFIX} from '@/constants/app';
import {DARK_COLORS, LIGHT_COLORS} from '@/constants/colors';
import {FONT_FAMILIES} from '@/constants/typography';

const FONT_DIRECTORY = 'node_modules/pretendard-std/dist/public/static';

function readAppFile(name) {
  return readFileSync(`ios/WorldCityGuide/${name}`, 'utf8');
}

const infoPlist = parsePlist(readAppFile('Info.plist'));
const xcodeProject = readFileSync(
  'ios/WorldCityGuide.xcodeproj/project.pbxproj',
  'utf8',
);

describe('iOS privacy', () => {
  it('asks only for the location while in use', () => {
    expect(
      Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('explains that the location stays on the phone', () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain(
      'stays on your phone',
    );
  });

  it('asks for an approximate location', () => {
    expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  it('refuses unencrypted connections', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declares no tracking', () => {
    const privacyManifest = parsePlist(readAppFile('PrivacyInfo.xcprivacy'));
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('excludes the stores from backups at launch', () => {
    const appDelegate = readAppFile('AppDelegate.swift');
    expect(appDelegate).toContain('try excludeStoresFromBackup()');
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });

  it.each([
    'ios/WorldCityGuide/AppDelegate.swift',
    'node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift',
  ])('locates the stores in Documents/mmkv in %s', path => {
    expect(readFileSync(path, 'utf8')).toMatch(
      /\.documentDirectory.*appendingPathComponent\("mmkv"/s,
    );
  });
});

describe('iOS project', () => {
  it("has the app's name", () => {
    expect(infoPlist.CFBundleDisplayName).toBe(APP_NAME);
  });

  it('has the version of package.json in both configurations', () => {
    expect(xcodeProject.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([
      APP_VERSION,
      APP_VERSION,
    ]);
  });

  it("opens the app's links", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      LINK_PREFIX.replace('://', ''),
    ]);
  });

  it('declares its queries for a dialler and a maps app', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel', 'maps']);
  });

  it("repeats the theme's backgrounds for the splash screen", () => {
    const {colors} = JSON.parse(
      readAppFile('Images.xcassets/Background.colorset/Contents.json'),
    );
    const hexColors = colors.map(({color: {components}}) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll(
        '0x',
        '',
      ),
    );
    expect(hexColors).toEqual([
      LIGHT_COLORS.background,
      DARK_COLORS.background,
    ]);
  });

  describe.each(Object.values(FONT_FAMILIES))('font %s', family => {
    const fileName = `${family}.otf`;

    it('is copied into the app', () => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    });

    it('is registered', () => {
      expect(infoPlist.UIAppFonts).toContain(fileName);
    });

    it('has that PostScript name', () => {
      const fontFile = readFileSync(`${FONT_DIRECTORY}/${fileName}`);
      expect(fontFile.includes(family)).toBe(true);
    });
  });
});
