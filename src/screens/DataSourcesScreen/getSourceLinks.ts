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

/** Matches a repository without its file path, or an address up to any `<placeholder>` or `{list}`. */
const ADDRESS_PATTERN =
  /^(?:github\.com\/[\w-]+\/[\w.-]+|(?:https?:\/\/)?(?:[\w-]+\.)+[a-z]{2,}\/[^<{]*)/;
/** Some licences name the site that must be linked, as in "CC BY 3.0 (example.org/data/)". */
const REQUIRED_SITE_PATTERN = /\(((?:[\w-]+\.)+[a-z]+(?:\/[^\s)]*)?)\)/g;

function findReferenceAddresses(reference: string): string[] {
  return reference
    .split(/[,;]?\s+/)
    .flatMap(word => ADDRESS_PATTERN.exec(word)?.[0] ?? []);
}

function findRequiredAddresses(licence: string): string[] {
  return (licence.match(REQUIRED_SITE_PATTERN) ?? []).map(text =>
    text.slice(1, -1),
  );
}

function createSiteLink(address: string): SourceLink {
  const url = /^https?:/.test(address) ? address : `https://${address}`;
  const [, , host = ''] = url.split('/');
  return {
    label: address.startsWith('github.com/') ? address : host,
    // Only characters outside ASCII are encoded, because some references already hold escapes.
    url: url.replace(/[^ -~]+/g, encodeURIComponent),
  };
}

function getLicenceLinks(licence: string): SourceLink[] {
  return licence.split(';').flatMap(term => {
    const name = term.replace(/\(.*\)/, '').trim();
    const url = LICENCE_URLS[name];
    return url ? [{label: name, url}] : [];
  });
}

/** Returns one link per label. A site that the licence names replaces a reference to the same site. */
export function getSourceLinks(source: Source): SourceLink[] {
  const licence = source.licence ?? '';
  const links = [
    ...findReferenceAddresses(source.sourceReference ?? '').map(createSiteLink),
    ...findRequiredAddresses(licence).map(createSiteLink),
    ...getLicenceLinks(licence),
  ];
  return [...new Map(links.map(link => [link.label, link])).values()];
}
