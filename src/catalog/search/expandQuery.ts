/** Spellings that people use interchangeably. The normaliser reduces "&" to a space. */
const ALTERNATIVE_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/\bsaint /, 'st '],
  [/\bst /, 'saint '],
  [/\bmt /, 'mount '],
  [/ and /, ' '],
];

/** In each format, the first group is the part of a full code that the catalog holds. */
const FULL_CODE_FORMATS: {pattern: RegExp; countryIso2?: string}[] = [
  // A SWIFT code with a branch.
  {pattern: /^((?:[a-z] ?){6}[a-z\d]{2}) ?[a-z\d]{1,3}$/},
  {countryIso2: 'CA', pattern: /^([a-z]\d[a-z]) ?\d[a-z]?\d?$/},
  {
    countryIso2: 'GB',
    pattern: /^([a-z]{1,2}\d\d?)[a-z]?(?: ?\d[a-z]{2}| \d[a-z]?)?$/,
  },
  {countryIso2: 'IE', pattern: /^(d\d[\dw]) ?[a-z][a-z\d]{0,3}$/},
  {countryIso2: 'NL', pattern: /^(\d{4}) ?[a-z]{1,2}$/},
  {countryIso2: 'TW', pattern: /^(1[01]\d) ?\d{2,3}$/},
  {countryIso2: 'US', pattern: /^(\d{5}) ?\d{4}$/},
];

export interface CodeStem {
  stem: string;
  /** Undefined when the format is international. */
  countryIso2?: string;
}

/** Returns the normalised `query` followed by its other spellings. */
export function listSpellings(query: string): string[] {
  const alternatives = ALTERNATIVE_SPELLINGS.filter(([pattern]) =>
    pattern.test(query),
  );
  return [
    query,
    ...alternatives.map(([pattern, replacement]) =>
      query.replace(pattern, replacement),
    ),
  ];
}

/** Returns the shorter codes that the normalised `query` extends, such as "e1" for "e1 4ns". */
export function listCodeStems(query: string): CodeStem[] {
  return FULL_CODE_FORMATS.flatMap(({pattern, countryIso2}) => {
    const stem = pattern.exec(query)?.[1];
    return stem ? [{stem, countryIso2}] : [];
  });
}
