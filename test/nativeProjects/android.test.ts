import {XMLParser} from 'fast-xml-parser';
import {existsSync, readFileSync} from 'node:fs';

import {APP_NAME, LINK_PREFIX} from '@/constants/app';
import {DARK_COLORS, LIGHT_COLORS} from '@/constants/colors';
import {FONT_FAMILIES} from '@/constants/typography';

import {dependencies} from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const LIST_TAGS = ['uses-permission', 'intent-filter'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => LIST_TAGS.includes(tag),
});

function readXml(path) {
  return parser.parse(readFileSync(path, 'utf8'));
}

function getPermissionNames(permissions) {
  return permissions.map(({name}) => name.replace('android.permission.', ''));
}

function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .flatMap(path => readXml(path).manifest['uses-permission'] ?? []);
}

const {manifest} = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const {application} = manifest;

describe('Android privacy', () => {
  it('requests only network access and coarse location', () => {
    const requestedPermissions = manifest['uses-permission'].filter(
      ({node}) => node !== 'remove',
    );
    expect(getPermissionNames(requestedPermissions).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
    ]);
  });

  it("requests or removes each permission in a library's manifest", () => {
    expect(getPermissionNames(manifest['uses-permission'])).toEqual(
      expect.arrayContaining(getPermissionNames(readLibraryPermissions())),
    );
  });

  it('disables backups', () => {
    expect(application.allowBackup).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])(
    "excludes the app's files from %s",
    mode => {
      const resourcePath = application.dataExtractionRules.replace('@', '');
      const rules = readXml(`${MAIN_DIRECTORY}/res/${resourcePath}.xml`);
      expect(rules['data-extraction-rules'][mode].exclude).toContainEqual({
        domain: 'file',
        path: '.',
      });
    },
  );

  it('keeps signing settings out of the compiled build settings', () => {
    expect(readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm)).toEqual([
      'GOOGLE_MAPS_API_KEY_ANDROID',
      'GOOGLE_MAPS_API_KEY_IOS',
      'OVERPASS_URL',
    ]);
  });
});

describe('Android project', () => {
  it("has the app's name", () => {
    const {resources} = readXml(`${MAIN_DIRECTORY}/res/values/strings.xml`);
    expect(resources.string).toEqual({name: 'app_name', '#text': APP_NAME});
  });

  it("opens the app's links", () => {
    const schemes = application.activity['intent-filter'].map(
      ({data}) => data?.scheme,
    );
    expect(schemes).toContain(LINK_PREFIX.replace('://', ''));
  });

  it('declares its queries for a dialler and a maps app', () => {
    const schemes = manifest.queries.intent.map(({data}) => data.scheme);
    expect(schemes).toEqual(['tel', 'geo']);
  });

  it.each(Object.values(FONT_FAMILIES))('copies the font %s', family => {
    expect(readFileSync('android/app/fonts.gradle', 'utf8')).toContain(
      `include "${family}.otf"`,
    );
  });

  it.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])("repeats the theme's colours in %s", (directory, colors) => {
    const {resources} = readXml(
      `${MAIN_DIRECTORY}/res/${directory}/colors.xml`,
    );
    expect(resources.color).toEqual([
      {name: 'app_background', '#text': colors.background},
      {name: 'app_accent', '#text': colors.accent},
    ]);
  });
});
