/** Given names that are more often a word or an abbreviation in a label. */
export const AMBIGUOUS_GIVEN_NAMES = `
andre april are august dag jo june line mai max may mina tone will
`;

/** Surnames that are more often a word in a label. */
export const AMBIGUOUS_SURNAMES = `
best bird black burns child day field fjell frost good green grey house lake lang little long low marsh
north page park ring rush sand sharp short skog small snow sommer south strong summer vinter ward west white
winter young
`;
