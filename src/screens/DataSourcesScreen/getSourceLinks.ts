import type {Source} from '@/models/catalog';

export interface SourceLink {
  label: string;
  url: string;
}

const CREATIVE_COMMONS_URL = 'https://creativecommons.org/licenses';
const OPEN_GOVERNMENT_URL =
  'https://www.nationalarchives.gov.uk/doc/open-government-licence/version';

/** The licences that require their text or a link to it. A name without a version leads to the list of licences. */
const LICENCE_URLS: Record<string, string> = {
  'CC BY': `${CREATIVE_COMMONS_URL}/`,
  'CC BY-SA': `${CREATIVE_COMMONS_URL}/`,
  'CC BY 4.0': `${CREATIVE_COMMONS_URL}/by/4.0/`,
  'CC BY 3.0': `${CREATIVE_COMMONS_URL}/by/3.0/`,
  'CC BY 3.0 IGO': `${CREATIVE_COMMONS_URL}/by/3.0/igo/`,
  'CC BY-SA 4.0': `${CREATIVE_COMMONS_URL}/by-sa/4.0/`,
  'CC BY-SA 1.0': `${CREATIVE_COMMONS_URL}/by-sa/1.0/`,
  ODbL: 'https://opendatacommons.org/licenses/odbl/1-0/',
  'ODbL 1.0': 'https://opendatacommons.org/licenses/odbl/1-0/',
  'Open Government Licence v2': `${OPEN_GOVERNMENT_URL}/2/`,
  'Open Government Licence v3': `${OPEN_GOVERNMENT_URL}/3/`,
  'SIL Open Font License 1.1': 'https://spdx.org/licenses/OFL-1.1.html',
  ...Object.fromEntries(
    ['Apache-2.0', 'BSD-3-Clause', 'EUPL-1.2', 'ISC', 'MIT', 'Unicode-3.0'].map(
      id => [id, `https://spdx.org/licenses/${id}.html`],
    ),
  ),
};

/** A page's address up to any placeholder, or a repository without the file path after it. */
const REFERENCE_PATTERN =
  /https:\/\/[^\s<]*[^\s<,;]|github\.com\/[\w-]+\/[\w.-]+/g;
/** Some licences name the site that must be linked, as in "CC BY 3.0 (example.org/data/)". */
const REQUIRED_SITE_PATTERN = /\(((?:[\w-]+\.)+[a-z]+(?:\/[^\s)]*)?)\)/g;

function createSiteLink(address: string): SourceLink {
  const path = address.replace('https://', '');
  const label = path.startsWith('github.com/') ? path : path.split('/')[0];
  // Only characters outside ASCII are encoded, because some references already hold escapes.
  const url = `https://${path}`.replace(/[^ -~]+/g, encodeURIComponent);
  return {label: label ?? path, url};
}

function getLicenceLinks(licence: string): SourceLink[] {
  return licence.split(';').flatMap(term => {
    const name = term.replace(/\(.*\)/, '').trim();
    const url = LICENCE_URLS[name];
    return url ? [{label: name, url}] : [];
  });
}

export function getSourceLinks(source: Source): SourceLink[] {
  const licence = source.licence ?? '';
  const addresses = new Set([
    ...(source.sourceReference?.match(REFERENCE_PATTERN) ?? []),
    ...(licence.match(REQUIRED_SITE_PATTERN) ?? []).map(text =>
      text.slice(1, -1),
    ),
  ]);
  return [...[...addresses].map(createSiteLink), ...getLicenceLinks(licence)];
}
