import countryNames from './countryNames.json';

const COUNTRY_NAMES: Record<string, string> = countryNames;

/** Whitespace, hyphens, dashes, and the invisible characters that pasted text carries. */
const SEPARATOR_PATTERN = /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2212]/g;
const SWIFT_PATTERN = /^[A-Z]{6}[A-Z\d]{2}(?:[A-Z\d]{3})?$/;

export interface SwiftCode {
  /** Upper case, without separators. */
  code: string;
  bankCode: string;
  countryCode: string;
  countryName: string;
  locationCode: string;
  /** Null in an 8-character code. */
  branchCode: string | null;
}

/** Splits `text` if it has the shape of an ISO 9362 code. The shape does not show that the code exists. */
export function parseSwiftCode(text: string): SwiftCode | null {
  const code = text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
  const countryCode = code.slice(4, 6);
  const countryName = COUNTRY_NAMES[countryCode];
  if (!SWIFT_PATTERN.test(code) || countryName === undefined) {
    return null;
  }
  return {
    code,
    bankCode: code.slice(0, 4),
    countryCode,
    countryName,
    locationCode: code.slice(6, 8),
    branchCode: code.slice(8) || null,
  };
}
