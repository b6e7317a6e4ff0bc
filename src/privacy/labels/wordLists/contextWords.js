/** Titles that always precede a name. */
export const TITLES = `
frk fru frøken herr madam mister mrs mx sir
`;

/** Titles that are also clinical wording, as in "MR thorax" and "near miss". */
export const AMBIGUOUS_TITLES = `
dr miss mr ms prof professor
`;

/** Words that often precede a name. */
export const PERSON_NOUNS = `
baby dame doctor doktor hr lady lord name named navn nurse pas pasient patient pt sister søster
`;

/** Nouns after which a single letter is no initial, as in "vitamin D". */
export const LETTERED_NOUNS = `
bay bed case del eksempel example gas gass group gruppe hepatitis hepatitt influensa influenza kasus oppgave
part pasient patient plan rom room scenario seng serie series station team type vitamin ward
`;

/** Particles between the parts of a name. */
export const NAME_PARTICLES = `
abu al bin bint da der di du el ibn la le van von
`;
