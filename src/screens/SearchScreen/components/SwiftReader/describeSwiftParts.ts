import type {SwiftCode} from '@/catalog/swiftCode';

const HEAD_OFFICE_BRANCH_CODE = 'XXX';

interface SwiftPart {
  name: string;
  characters: string;
  meaning: string;
}

function describeBranch(branchCode: string | null): string {
  if (branchCode === null) {
    return 'Left out, which means the head office';
  }
  return branchCode === HEAD_OFFICE_BRANCH_CODE
    ? 'XXX means the head office'
    : 'Would name a branch or department';
}

/** The wording is conditional, because nothing shows that the code has been issued. */
export function describeSwiftParts(swiftCode: SwiftCode): SwiftPart[] {
  const {bankCode, countryCode, countryName, locationCode, branchCode} =
    swiftCode;
  return [
    {name: 'Bank', characters: bankCode, meaning: 'Would name the bank'},
    {name: 'Country', characters: countryCode, meaning: countryName},
    {
      name: 'Location',
      characters: locationCode,
      meaning: locationCode.endsWith('0')
        ? 'Ends in zero, which usually marks a test code'
        : 'Would name a city or region',
    },
    {
      name: 'Branch',
      characters: branchCode ?? '–',
      meaning: describeBranch(branchCode),
    },
  ];
}
