/**
 * The bundled ParserFormat list. Every enabled format applies to every text, and the first matching pattern
 * wins.
 *
 * A `labelPatterns` entry has:
 * - `pattern`: matched as a whole word in any letter case. A space stands for optional whitespace. It may have
 *   no capture group, and may not match a line break.
 * - `quantity`: an analyte, or 'fio2'.
 * - `qualifier` (optional): what the name itself implies; see `resolveVariant` in labels.js.
 *
 * Words around a name, such as "(P,st)", "arterial" and "urine", are in keywords.js, so that they still apply
 * when a format is switched off.
 *
 * `unitHints` maps a printed spelling to its unit.
 */
export const PARSER_FORMATS = [
  {
    id: 'epic',
    labelPatterns: [
      { pattern: /ph(?:a|art)/, quantity: 'pH', qualifier: 'arterial' },
      { pattern: /ph(?:v|ven|mv)/, quantity: 'pH', qualifier: 'venous' },
      { pattern: /ph(?:c|cap)/, quantity: 'pH', qualifier: 'capillary' },
      { pattern: /pco2a/, quantity: 'pCO2', qualifier: 'arterial' },
      { pattern: /pco2m?v/, quantity: 'pCO2', qualifier: 'venous' },
      { pattern: /po2a/, quantity: 'pO2', qualifier: 'arterial' },
      { pattern: /po2m?v/, quantity: 'pO2', qualifier: 'venous' },
      { pattern: /hco3a/, quantity: 'HCO3', qualifier: 'arterial' },
      { pattern: /hco3m?v/, quantity: 'HCO3', qualifier: 'venous' },
      { pattern: /be(?:a|art)/, quantity: 'BE', qualifier: 'arterial' },
      { pattern: /be(?:v|ven)/, quantity: 'BE', qualifier: 'venous' },
      { pattern: /be(?:c|cap)/, quantity: 'BE' },
    ],
    unitHints: {},
  },
  {
    id: 'symbols',
    labelPatterns: [
      { pattern: /ph/, quantity: 'pH' },
      { pattern: /p a? co(?:2| 2(?![.,]?\d))/, quantity: 'pCO2' },
      { pattern: /pa?o(?:2| 2(?![.,]?\d))/, quantity: 'pO2' },
      { pattern: /pvco2/, quantity: 'pCO2', qualifier: 'venous' },
      { pattern: /pvo2/, quantity: 'pO2', qualifier: 'venous' },
      { pattern: /co2(?= [:=]? [\d.,]{1,6} (?:mm hg|kpa))/, quantity: 'pCO2' },
      { pattern: /o2(?= [:=]? [\d.,]{1,6} (?:mm hg|kpa))/, quantity: 'pO2' },
      { pattern: /[ac]?hco(?:3| 3(?![.,]?\d))(?:\^?-)?/, quantity: 'HCO3' },
      { pattern: /sbc|s(?:td?)?hco3-?/, quantity: 'HCO3', qualifier: 'standard' },
      { pattern: /tco2/, quantity: 'HCO3', qualifier: 'totalCo2' },
      { pattern: /co2/, quantity: 'HCO3', qualifier: 'unspecifiedCo2' },
      { pattern: /beecf/, quantity: 'BE', qualifier: 'extracellular' },
      { pattern: /beb/, quantity: 'BE', qualifier: 'blood' },
      { pattern: /be|b\.e\.?/, quantity: 'BE' },
      { pattern: /na\+?/, quantity: 'Na' },
      // "K4" is a bed or a code; "K4.1" is a result.
      { pattern: /k\+|k(?!\d{1,9}(?![.,]?\d))/, quantity: 'K' },
      { pattern: /cl-?/, quantity: 'Cl' },
      { pattern: /alb/, quantity: 'albumin' },
      { pattern: /lact?/, quantity: 'lactate' },
      { pattern: /gluc?/, quantity: 'glucose' },
      { pattern: /fio(?:2| 2(?![.,]?\d))/, quantity: 'fio2' },
    ],
    unitHints: {
      'mm Hg': 'mmHg',
      'mm[Hg]': 'mmHg',
      'mm/Hg': 'mmHg',
      torr: 'mmHg',
      kPa: 'kPa',
      'mmol / L': 'mmol/L',
      'mmol / liter': 'mmol/L',
      'mmol / litre': 'mmol/L',
      'mmol per liter': 'mmol/L',
      'mmol per litre': 'mmol/L',
      'mmol L-1': 'mmol/L',
      'mmol·L-1': 'mmol/L',
      'mmol.L-1': 'mmol/L',
      mM: 'mmol/L',
      'mEq / L': 'mEq/L',
      'mEq·L-1': 'mEq/L',
      'mEq / liter': 'mEq/L',
      'mg / dL': 'mg/dL',
      'mg per deciliter': 'mg/dL',
      'mg %': 'mg/dL',
      'g / L': 'g/L',
      'g / dL': 'g/dL',
      'gm / dL': 'g/dL',
      'g per deciliter': 'g/dL',
    },
  },
  {
    id: 'radiometer',
    labelPatterns: [
      { pattern: /cna\+?/, quantity: 'Na' },
      // Without its charge, "CK" is creatine kinase.
      { pattern: /ck \+/, quantity: 'K' },
      { pattern: /ccl-?/, quantity: 'Cl' },
      { pattern: /cglu/, quantity: 'glucose' },
      { pattern: /clac/, quantity: 'lactate' },
      { pattern: /cbase/, quantity: 'BE' },
      { pattern: /sbe[ce]?/, quantity: 'BE', qualifier: 'extracellular' },
      { pattern: /abe[ce]?/, quantity: 'BE', qualifier: 'blood' },
      { pattern: /f[o0]2 \([il1|]\)/, quantity: 'fio2' },
    ],
    unitHints: {},
  },
  {
    id: 'gem-clipped',
    labelPatterns: [
      { pattern: />h/, quantity: 'pH' },
      { pattern: />c[o0]2/, quantity: 'pCO2' },
      { pattern: />o2|>02(?=\s)/, quantity: 'pO2' },
      { pattern: /4c[o0]3-?/, quantity: 'HCO3' },
      { pattern: /3eecf/, quantity: 'BE', qualifier: 'extracellular' },
      { pattern: /3e\(b\)/, quantity: 'BE', qualifier: 'blood' },
    ],
    unitHints: {},
  },
  {
    id: 'cobas',
    labelPatterns: [{ pattern: /pht/, quantity: 'pH', qualifier: 'corrected' }],
    unitHints: {},
  },
  {
    id: 'mimic',
    labelPatterns: [
      { pattern: /base xs/, quantity: 'BE', qualifier: 'hyphenSeparated' },
      { pattern: /caltco2/, quantity: 'HCO3', qualifier: 'totalCo2' },
      { pattern: /calhco3/, quantity: 'HCO3' },
    ],
    unitHints: {},
  },
  {
    id: 'english',
    labelPatterns: [
      { pattern: /partial pressure of (?:arterial )?(?:carbon dioxide|co2)/, quantity: 'pCO2' },
      { pattern: /(?:carbon dioxide|co2),? (?:tension|(?:partial )?pressure)/, quantity: 'pCO2' },
      { pattern: /partial pressure of (?:arterial )?(?:oxygen|o2)/, quantity: 'pO2' },
      { pattern: /(?:oxygen|o2),? (?:tension|(?:partial )?pressure)/, quantity: 'pO2' },
      { pattern: /bicarb(?:onate)?|hydrogen carbonate/, quantity: 'HCO3' },
      { pattern: /carbon dioxide/, quantity: 'HCO3', qualifier: 'unspecifiedCo2' },
      { pattern: /base (?:excess \/ deficit|excess?|exc?)|bxs/, quantity: 'BE' },
      { pattern: /base def(?:icit)?/, quantity: 'BE', qualifier: 'deficit' },
      { pattern: /sodium/, quantity: 'Na' },
      { pattern: /potassium/, quantity: 'K' },
      { pattern: /chloride/, quantity: 'Cl' },
      { pattern: /albumin/, quantity: 'albumin' },
      { pattern: /lactate|lactic acid/, quantity: 'lactate' },
      { pattern: /glucose|blood sugar|b[gs]l/, quantity: 'glucose' },
      { pattern: /(?:fraction of )?inspired (?:oxygen|o2)/, quantity: 'fio2' },
    ],
    unitHints: {},
  },
  {
    id: 'nordic',
    labelPatterns: [
      { pattern: /(?:bi|hydrogen|väte)[ck]arb(?:onat)?/, quantity: 'HCO3' },
      { pattern: /standard(?:bi|hydrogen)[ck]arb(?:onat)?/, quantity: 'HCO3', qualifier: 'standard' },
      { pattern: /base overskudd?|basöverskott|base eksess/, quantity: 'BE' },
      { pattern: /base underskudd?|basunderskott/, quantity: 'BE', qualifier: 'deficit' },
      { pattern: /natrium(?:ion)?/, quantity: 'Na' },
      { pattern: /kalium(?:ion)?/, quantity: 'K' },
      { pattern: /klor(?:id)?|chlorid/, quantity: 'Cl' },
      { pattern: /albumin/, quantity: 'albumin' },
      { pattern: /la[ck]tat|lakt/, quantity: 'lactate' },
      { pattern: /gluk(?:ose?)?|blodsukker/, quantity: 'glucose' },
    ],
    unitHints: {},
  },
  {
    id: 'ocr-damage',
    labelPatterns: [
      { pattern: /pa?[cg][o0]{1,2}[2z,;]|pco/, quantity: 'pCO2' },
      // "PO" also means "by mouth", so without its subscript it needs a pressure unit.
      { pattern: /pa?[o0]{1,2}2|p[o0][z,;]?(?= [\d.,]{1,6} (?:mm hg|kpa))/, quantity: 'pO2' },
      { pattern: /[cde]?hc[o0]{1,2}[3,;]-?|[cde]?hc[o0]s?-?(?!\d)/, quantity: 'HCO3' },
      { pattern: /c?na[*t]/, quantity: 'Na' },
      { pattern: /c?k[*t]|ck(?=['"]? \d[.,]\d{1,2} m(?:mo|eq))/, quantity: 'K' },
      { pattern: /cc(?:li|[if])-?|cc1(?:-|(?!\d\d?(?!\d)))/, quantity: 'Cl' },
      // "CI" is also a cardiac index and a confidence interval, so it needs a charge or a unit.
      { pattern: /c[i1](?:-|(?= \d{2,3} m(?:mo|eq)))/, quantity: 'Cl' },
      { pattern: /c?g[1i]u/, quantity: 'glucose' },
      { pattern: /c[il1]lac|c[i1]ac/, quantity: 'lactate' },
      { pattern: /f[il1][o0]2/, quantity: 'fio2' },
    ],
    unitHints: {
      'mmo1/L': 'mmol/L',
      'mmoI/L': 'mmol/L',
      'mmo/L': 'mmol/L',
      'mm0l/L': 'mmol/L',
      'mmol/1': 'mmol/L',
      'mmol/I': 'mmol/L',
      'mmo1/1': 'mmol/L',
      mmolL: 'mmol/L',
      mmolIL: 'mmol/L',
      'mg/d1': 'mg/dL',
      'mg/dI': 'mg/dL',
      mmHq: 'mmHg',
      mmH9: 'mmHg',
    },
  },
];
