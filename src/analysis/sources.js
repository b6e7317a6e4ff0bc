/**
 * The cited works. What each supports is in the `sources.supports` translations.
 * `isSecondHand` marks a work whose claim or bibliographic details were seen only in another work's citation.
 */
export const SOURCES = {
  acutecaretesting2013: {
    shortName: 'Acute Care Testing 2013',
    reference:
      'Why measure blood gases? A three-part introduction for the novice. Part 3. acutecaretesting.org, 2013.',
    address:
      'https://acutecaretesting.org/en/articles/why-measure-blood-gases-a-threepart-introduction-for-the-novice-part-3',
  },
  adrogue2010: {
    shortName: 'Adrogué & Madias 2010',
    reference:
      'Adrogué HJ, Madias NE. Secondary responses to altered acid-base status: the rules of engagement. J Am Soc Nephrol 2010;21(6):920–923.',
    address: 'doi:10.1681/ASN.2009121211',
  },
  albert1967: {
    shortName: 'Albert, Dell & Winters 1967',
    reference:
      'Albert MS, Dell RB, Winters RW. Quantitative displacement of acid-base equilibrium in metabolic acidosis. Ann Intern Med 1967;66(2):312–322.',
    address: 'doi:10.7326/0003-4819-66-2-312',
    isSecondHand: true,
  },
  berend2014: {
    shortName: 'Berend 2014',
    reference:
      'Berend K, de Vries APJ, Gans ROB. Physiological approach to assessment of acid-base disturbances. N Engl J Med 2014;371(15):1434–1445.',
    address: 'doi:10.1056/NEJMra1003327',
    isSecondHand: true,
  },
  berlin2012: {
    shortName: 'Ranieri 2012',
    reference:
      'Ranieri VM, Rubenfeld GD, et al. Acute respiratory distress syndrome: the Berlin Definition. JAMA 2012;307:2526–2533.',
    address: 'doi:10.1001/jama.2012.5669',
    isSecondHand: true,
  },
  byrne2014: {
    shortName: 'Byrne 2014',
    reference:
      'Byrne A, Bennett M, Chatterji R, et al. Peripheral venous and arterial blood gas analysis in adults: are they comparable? A systematic review and meta-analysis. Respirology 2014;19:168–175.',
    isSecondHand: true,
  },
  'cicm-ranges': {
    shortName: 'CICM 2019',
    reference: 'CICM fellowship exam 2019 paper 2, question 19.1. Deranged Physiology, 2019.',
    address:
      'https://derangedphysiology.com/main/cicm-fellowship-exam/past-papers/2019-paper-2-saqs/question-191',
  },
  'cmdt-alkalosis': {
    shortName: 'CMDT',
    reference: 'Metabolic Alkalosis (quick reference to CMDT part 21-19). AccessMedicine, McGraw Hill.',
    address:
      'https://accessmedicine.mhmedical.com/content.aspx?bookid=3241&sectionid=271740857&TopLevelContentDisplayName=Quick%20Reference',
  },
  'emmett-lactate': {
    shortName: 'Emmett & Szerlip 2017',
    reference: 'Emmett M, Szerlip H. Causes of lactic acidosis. UpToDate, 2017.',
    address: 'https://www.uptodate.com/contents/causes-of-lactic-acidosis',
  },
  ficm2023: {
    shortName: 'FICM 2023',
    reference:
      'Case of the Month #44: High Anion Gap Metabolic Acidosis. Faculty of Intensive Care Medicine, 2023.',
    address: 'https://ficm.ac.uk/documents/what-is-the-albumin-correction-for-the-anion-gap',
  },
  figge1998: {
    shortName: 'Figge 1998',
    reference:
      'Figge J, Jabor A, Kazda A, Fencl V. Anion gap and hypoalbuminemia. Crit Care Med 1998;26(11):1807–1810.',
    address: 'doi:10.1097/00003246-199811000-00019',
  },
  'fpnotebook-urine-cl': {
    shortName: 'FP Notebook',
    reference: 'Urine Chloride. Family Practice Notebook.',
    address: 'https://www.fpnotebook.com/Renal/Lab/UrnChlrd.htm',
  },
  'harrison-resp-alkalosis': {
    shortName: 'Harrison’s Manual',
    reference: "Respiratory Alkalosis. Harrison's Manual of Medicine.",
    address:
      'https://harrisons.unboundmedicine.com/harrisons/view/Harrisons-Manual-of-Medicine/623473/all/RESPIRATORY_ALKALOSIS',
  },
  'hkcfp-table': {
    shortName: 'HK Practitioner',
    reference: 'Table 3: Compensation formulas for simple acid-base disorders. HK Practitioner.',
    address: 'https://hkcfp.org.hk/Upload/HK_Practitioner/2005/hkp2005vol27aug/images/p295t03.html',
  },
  iberti1990: {
    shortName: 'Iberti 1990',
    reference:
      'Iberti TJ, Leibowitz AB, Papadakos PJ, Fischer EP. Low sensitivity of the anion gap as a screen to detect hyperlactatemia in critically ill patients. Crit Care Med 1990;18(3):275–277.',
    address: 'doi:10.1097/00003246-199003000-00005',
  },
  kellum2000: {
    shortName: 'Kellum 2000',
    reference: 'Kellum JA. Determinants of blood pH in health and disease. Crit Care 2000;4(1):6–14.',
    address: 'doi:10.1186/cc644',
  },
  kraut2007: {
    shortName: 'Kraut & Madias 2007',
    reference:
      'Kraut JA, Madias NE. Serum anion gap: its uses and limitations in clinical medicine. Clin J Am Soc Nephrol 2007;2(1):162–174.',
    address: 'doi:10.2215/CJN.03020906',
  },
  kraut2012: {
    shortName: 'Kraut & Madias 2012',
    reference:
      'Kraut JA, Madias NE. Differential diagnosis of nongap metabolic acidosis: value of a systematic approach. Clin J Am Soc Nephrol 2012;7(4):671–679.',
    address: 'doi:10.2215/CJN.09450911',
  },
  'labce-ranges': {
    shortName: 'LabCE',
    reference: 'Acidosis/Alkalosis Examples (Introduction to Blood Gases). LabCE.',
    address: 'https://labce.com/spg9895921_acidosisalkalosis_examples.aspx',
  },
  'litfl-resp-acidosis': {
    shortName: 'LITFL',
    reference: 'Respiratory Acidosis DDx. Life in the Fast Lane.',
    address: 'https://litfl.com/respiratory-acidosis-basics/',
  },
  martinu2003: {
    shortName: 'Martinu 2003',
    reference:
      'Martinu T, Menzies D, Dial S. Re-evaluation of acid-base prediction rules in patients with chronic respiratory acidosis. Can Respir J 2003;10(6):311–315.',
    address: 'doi:10.1155/2003/818404',
    isSecondHand: true,
  },
  medicalexamprep: {
    shortName: 'Medical Exam Prep',
    reference: 'An overdose with an unknown substance. Medical Exam Prep.',
    address: 'https://www.medicalexamprep.co.uk/an-overdose-with-an-unknown-substance/',
  },
  mehta2008: {
    shortName: 'Mehta 2008',
    reference:
      'Mehta AN, Emmett JB, Emmett M. GOLD MARK: an anion gap mnemonic for the 21st century. Lancet 2008;372(9642):892.',
    address: 'doi:10.1016/S0140-6736(08)61398-7',
    isSecondHand: true,
  },
  narins1980: {
    shortName: 'Narins & Emmett 1980',
    reference:
      'Narins RG, Emmett M. Simple and mixed acid-base disorders: a practical approach. Medicine (Baltimore) 1980;59(3):161–187.',
    address: 'doi:10.1097/00005792-198005000-00001',
    isSecondHand: true,
  },
  'no-aniongap': {
    shortName: 'Metodebok 2022',
    reference: 'Aniongap, P (version 2.5). metodebok.no, 2022.',
    address: 'https://metodebok.no/index.php?action=topic&item=7170f7f29dc24eb10d19',
  },
  'no-hmr-molde': {
    shortName: 'Helse Møre og Romsdal',
    reference: 'Syre-basestatus. Helse Møre og Romsdal.',
    address:
      'https://helse-mr.no/fag-og-forsking/tenester/medisinsk-biokjemi/analyser-og-undersokelser-molde-og-kristiansund/syre-basestatus',
  },
  'no-hnt-aniongap': {
    shortName: 'Helse Nord-Trøndelag',
    reference: 'Anion gap, K+ (blod), v. 1.5. Helse Nord-Trøndelag laboratory handbook.',
    address: 'https://data.hnt.no/eqspublic/labhandbok/docs/doc_19278/index.html',
  },
  'no-legemiddelhandbok': {
    shortName: 'Legemiddelhåndboka 2025',
    reference:
      'Gundem TM, Sporsem HM. T23.5 Metabolske syre-base-forstyrrelser. Norsk legemiddelhåndbok, 2025.',
    address: 'https://legemiddelhandboka.no/legacy/chapter/T23.5',
  },
  'no-metodebok-acidose': {
    shortName: 'Hovda & Jacobsen 2024',
    reference: 'Hovda KE, Jacobsen D. Metabolsk acidose. metodebok.no, 2024.',
    address: 'https://metodebok.no/index.php?action=topic&item=CJttViEr',
  },
  'no-metodebok-alkalose': {
    shortName: 'Hovda & Jacobsen 2021',
    reference: 'Hovda KE, Jacobsen D. Metabolsk alkalose. metodebok.no, 2021.',
    address: 'https://metodebok.no/index.php?action=topic&item=PX4KXH62',
  },
  'no-metodebok-resp-alkalose': {
    shortName: 'Nakstad & Opdahl 2021',
    reference: 'Nakstad, Opdahl. Respiratorisk alkalose. metodebok.no, 2021.',
    address: 'https://metodebok.no/index.php?action=topic&item=iB26Kbu2',
  },
  rastegar2007: {
    shortName: 'Rastegar 2007',
    reference:
      'Rastegar A. Use of the ΔAG/ΔHCO3- ratio in the diagnosis of mixed acid-base disorders. J Am Soc Nephrol 2007;18(9):2429–2431.',
    address: 'doi:10.1681/ASN.2006121408',
    isSecondHand: true,
  },
  'rcem-mixed': {
    shortName: 'RCEMLearning',
    reference: 'Arterial Blood Gas Analysis: Mixed Acid-base Picture. RCEMLearning.',
    address:
      'https://www.rcemlearning.co.uk/modules/arterial-blood-gas-analysis/lessons/mixed-acidbase-picture/topic/mixed-acid-base-picture/',
  },
  siggaard1988: {
    shortName: 'Siggaard-Andersen 1988',
    reference:
      'Siggaard-Andersen O, Wimberley PD, Fogh-Andersen N, Gøthgen IH. Measured and derived quantities with modern pH and blood gas equipment: calculation algorithms with 54 equations. Scand J Clin Lab Invest 1988;48 Suppl 189:7–15.',
    isSecondHand: true,
  },
  vanderbilt: {
    shortName: 'Vanderbilt',
    reference: 'Hardison N, Richardson T. Acid-Base. Vanderbilt internal medicine handbook site.',
    address:
      'github.com/vanderbilt-internal-medicine/vanderbilt-internal-medicine.github.io (docs/nephrology/nephrology-acid-base.md)',
  },
  wrenn1990: {
    shortName: 'Wrenn 1990',
    reference:
      'Wrenn K. The delta (Δ) gap: an approach to mixed acid-base disorders. Ann Emerg Med 1990;19(11):1310–1313.',
    address: 'doi:10.1016/s0196-0644(05)82292-9',
    isSecondHand: true,
  },
  yee2022: {
    shortName: 'Yee 2022',
    reference:
      'Yee J, Frinak S, Mohiuddin N, Uduman J. Fundamentals of arterial blood gas interpretation. Kidney360 2022;3(8):1458–1466.',
    address: 'doi:10.34067/KID.0008102021',
  },
};
