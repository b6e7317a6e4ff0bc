/** Letter sequences that mark a clinical term at any position in a word. */
export const CLINICAL_ROOTS = `
acid alkal anaes arteri bacter bakter bronch bronk capn cardi cerebr chlor coccus compens cyt diabet dialy
diure embol encef enceph enteri flozin gastr glyc glyk haem hemo hepat hydr hyper hypo infek infus intox
intra intub ischem kapn kardi keto kokk kompens lact lakt laryn mening metab myel myo nefr neonat neph neuro
nevro obstr oesoph oksy operat osmol oxy paediat pancre pankre pediat perfus periton pleur pneum psych psyk
pulmon respir resusc septi spiro thora throm thyr toks toxi trach trake tromb tyreo vascul vaskul vaso
ventil ventri
`;

/** Endings of clinical terms, drug names and abstract nouns. */
export const CLINICAL_SUFFIXES = `
able aceae aemia afil ality amide amine ance apin apine ated ating ative atory axone azepam azolam azole
caine cardia cillin coma cycline dipine dose ectasis ectomy ektomi else emi emia emic ency ering esis etine
floxacin formin fyllin grafi gram graphy iasis ible ical ician ickian icus iform iose ised isert isk iske
ism isme isone itet itis itt itus ity ium ive ivir ized kose lig logi logy lose lyse lysis mab ment micin
mycin navir ning ninger noma nose ococci oidal olic ology olol olone onic osis osus otomi otomy ous oxin
parin pathy pati peni penia phoma phylline plasty plegi plegia pne pnea pnoea pril rrhage rrhea rrhoea
sartan scopy sion sjon skopi statin stomi stomy terapi thenia therapy tic tion toin toma tose triptyline
trofi trophy ular uria vudine ylaksi ylaxis
`;

/** English and Norwegian inflections and derivations. */
export const INFLECTION_SUFFIXES = `
al d e ed en ende ene ens er ere es est et ets het ic ing ly n ne ness r s t te
`;

/** Prefixes that derive a word from another word. */
export const WORD_PREFIXES = `
anti de dis dys eu ex inter mis pseudo re sub super u un uro
`;

/** Endings that mark a name. */
export const NAME_SUFFIXES = `
bakken berg bjørg bjørn chuk cott czyk dahl dal dottir enko escu evic field ford frid gaard gård ham haug
heim hild ington jeet land ley lund man nes oglu ova ovic poulos preet qvist rud sen seth shaw ska ski son
sson stad stone strøm tvedt tveit uddin ullah vatn vik vold voll well wicz wood worth zadeh
`;
