/** Clinical and teaching abbreviations and units. Those without a vowel need no entry. */
export const ABBREVIATIONS = `
aaa abcde abg ace acs aecopd af afli ag agma aids aka aki akutt alat als am ami amk anca apache aprv ards
art asa asat atls atn av be bipap bmi bp bt bun ca cabg cap ccu co cohb copd covid cpap cva dic dka ecg ecmo
ed eeg eg egfr ekg em ent epap er esrd esrf etco etoh eu fio frca fy gi hagma hba hco hdu hellp hfno hiv
honk ibd ich icu ie ii iii ild im io ipap ipf itu iu iv ix kad kols kpa lis mala map mcq mdma meq mi micu
mmol mods mri mrsa na nacl nagma nahco news nicu niv nsaid nstemi od ohca ohs op osa osce ous paco pao pci
pco pe pea peep picu po prn rf rosc rr rsi rta sah sao sars sbar sbe siadh sid sig simv sirs sle sob sofa
spo stemi svo tbi tca tia trali unn uti uvi vap vi vii viii who xi xii
`;

/** Organisms, drugs, chemistry and Latin terms, shared by both languages. */
export const CLINICAL_TERMS = `
abdomen acetaminophen acetat acetate acetazolamide adrenalin aeruginosa albicans albumin aldosteron alkali
amiloride amiodarone ammonia amphotericin angina anion anorexia antifreeze aorta ascites aspergillus aspirin
aureus barbiturate benzo bicarb bicarbonate bikarbonat bolus botulism bulimi bulimia bumetanide burinex
calcium campylobacter cancer candida cannabis caput carbon cereus chloride cholera citrate cocaine codeine
colchicine coli colon cor corona cyanid cyanide dapsone delirium delta dengue dextrose diabetes dialysate
diamox diff difficile digitalis digoxin dioxide ebola eclampsia ecstasy edema eklampsi emfysem emphysema
empyema entresto etanol ethanol ethylene etylen everest faecalis falciparum femoris fentanyl flutter forxiga
fosfat furosemid furosemide gabapentin glucose glukose glycol glykol gravidarum gravis heparin hernia heroin
herpes ibuprofen ileus influensa influenza insipidus insulin ion isoniazid jardiance jirovecii kalium
kalsium karbon ketamin ketamine keto keton ketone klebsiella klor klorid kokain kolera lactate laktat lasix
legionella linezolid listeria lithium litium lupus magnesium malaria mannitol melena mellitus metadon
metanol metformin methadone methanol metolazone monoksid monoxide morbus morfin morphine nalokson naloxone
natrium nervosa nitrogen noradrenalin oedema oksygen opiat opiate opioid optiflow os oxycodone oxygen
ozempic paracet paracetamol partum phosphate plasma plasmalyte pneumoniae polio potassium potomania
pregabalin propofol propylene pseudomonas pulmonale pylori pylorus pyogenes radialis rhabdo salbutamol
salicylat salicylate saline salisylat salmonella sepsis serum sinus sodium spironolactone staph status
steroid stoma strep tetanus tetany thiamine thiazide thorax tiazid toluene topiramate torsades tramadol
tribonat urea valproat valproate vena ventolin virus viscus vitamin volvulus warfarin
`;
