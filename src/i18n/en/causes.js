export default {
  lacticAcidosis: {
    name: 'Lactic acidosis',
    mechanism:
      'Lactate is made faster than it is cleared, as in shock, sepsis or seizures, and takes the place of bicarbonate.',
  },
  ketoacidosis: {
    name: 'Ketoacidosis',
    mechanism:
      'Insulin deficiency, alcohol or starvation turns fat into ketoacids; glucose need not be high.',
  },
  kidneyFailure: {
    name: 'Kidney failure',
    mechanism: 'The daily acid load is not excreted, and sulphate, phosphate and organic anions build up.',
  },
  methanol: {
    name: 'Methanol',
    mechanism: 'It is metabolised to formic acid.',
  },
  glycols: {
    name: 'Ethylene glycol and other glycols',
    mechanism: 'They are metabolised to acids; glycolate can read as lactate on a gas analyser.',
  },
  salicylateAcidosis: {
    name: 'Salicylate',
    mechanism: 'It uncouples oxidative metabolism, so lactate and ketoacids build up.',
  },
  oxoproline: {
    name: '5-oxoproline',
    mechanism: 'Long-term paracetamol use depletes glutathione, and pyroglutamic acid builds up.',
  },
  dLactate: {
    name: 'D-lactate',
    mechanism:
      'Gut bacteria make it from carbohydrate in a short bowel; the usual lactate test does not see it.',
  },
  diarrhoea: {
    name: 'Diarrhoea',
    mechanism: 'Bicarbonate is lost in the stool, with potassium, while chloride is retained.',
  },
  saline: {
    name: 'Large volumes of saline',
    mechanism: 'The fluid has more chloride than plasma and no bicarbonate.',
  },
  tubularAcidosis: {
    name: 'Renal tubular acidosis, type 1 or 2',
    mechanism: 'The tubules fail to excrete acid or to reclaim bicarbonate; potassium is usually low.',
  },
  lowAldosterone: {
    name: 'Type 4 tubular acidosis or adrenal insufficiency',
    mechanism: 'With too little aldosterone effect, both acid and potassium are retained.',
  },
  intestinalDrainage: {
    name: 'Small-bowel or pancreatic drainage',
    mechanism: 'The lost fluid is rich in bicarbonate.',
  },
  carbonicAnhydraseInhibitors: {
    name: 'Acetazolamide or topiramate',
    mechanism: 'They inhibit carbonic anhydrase, so bicarbonate is lost in the urine.',
  },
  urinaryDiversion: {
    name: 'Ureterosigmoidostomy',
    mechanism: 'Bowel in contact with urine absorbs chloride and ammonium and secretes bicarbonate.',
  },
  vomiting: {
    name: 'Vomiting or gastric suction',
    mechanism:
      'Hydrochloric acid is lost, and lack of chloride and volume keeps the kidneys from excreting bicarbonate.',
  },
  diuretics: {
    name: 'Loop or thiazide diuretics',
    mechanism:
      'Chloride, volume and acid are lost in the urine; urine chloride is high while the drug acts and low afterwards.',
  },
  afterHypercapnia: {
    name: 'After hypercapnia',
    mechanism: 'The pCO₂ falls quickly, while the bicarbonate that the kidneys retained remains.',
  },
  mineralocorticoidExcess: {
    name: 'Aldosteronism, Cushing’s syndrome or liquorice',
    mechanism: 'Excess mineralocorticoid effect makes the kidneys trade acid and potassium for sodium.',
  },
  alkaliLoad: {
    name: 'Alkali load, as in milk-alkali syndrome',
    mechanism: 'Alkali arrives faster than the kidneys can excrete it.',
  },
  potassiumDepletion: {
    name: 'Potassium depletion',
    mechanism: 'Hydrogen ions move into cells, and the kidneys excrete more acid.',
  },
  saltWastingTubulopathy: {
    name: 'Bartter or Gitelman syndrome',
    mechanism: 'An inherited transport defect acts like a constant diuretic.',
  },
  obstructiveLungDisease: {
    name: 'COPD, severe asthma or pneumonia',
    mechanism: 'Wasted ventilation and the work of breathing exceed what the muscles can sustain.',
  },
  sedatives: {
    name: 'Opioids or sedatives',
    mechanism: 'They depress the brainstem’s drive to breathe.',
  },
  brainLesionHypoventilation: {
    name: 'Brain lesion',
    mechanism: 'Damage to the respiratory centre, or pressure on it, reduces breathing.',
  },
  neuromuscularWeakness: {
    name: 'Neuromuscular weakness',
    mechanism:
      'In Guillain–Barré syndrome, in myasthenia or after muscle relaxants, the muscles cannot move enough air.',
  },
  chestWall: {
    name: 'Chest injury, deformity or pneumothorax',
    mechanism: 'The lungs cannot expand enough with each breath.',
  },
  upperAirway: {
    name: 'Upper airway obstruction',
    mechanism: 'Too little air passes the narrowing.',
  },
  equipmentDeadSpace: {
    name: 'Dead space in breathing equipment',
    mechanism: 'Exhaled CO₂ is breathed in again.',
  },
  lungDisease: {
    name: 'Pneumonia, pulmonary oedema or asthma',
    mechanism: 'Receptors in the diseased lung stimulate breathing.',
  },
  hypoxaemia: {
    name: 'Hypoxaemia',
    mechanism: 'A low pO₂ stimulates the carotid bodies, and CO₂ is breathed off.',
  },
  pulmonaryEmbolism: {
    name: 'Pulmonary embolism',
    mechanism: 'Lung reflexes and hypoxaemia both stimulate breathing.',
  },
  sepsisOrFever: {
    name: 'Sepsis or fever',
    mechanism: 'Inflammatory mediators and heat stimulate the respiratory centre.',
  },
  painOrAnxiety: {
    name: 'Pain or anxiety',
    mechanism: 'Higher brain centres drive breathing beyond what metabolism needs.',
  },
  salicylateAlkalosis: {
    name: 'Salicylate',
    mechanism: 'It stimulates the respiratory centre directly.',
  },
  liverFailureOrPregnancy: {
    name: 'Liver failure or pregnancy',
    mechanism: 'Progesterone, and substances that the liver fails to clear, stimulate breathing.',
  },
  brainLesionHyperventilation: {
    name: 'Brain lesion',
    mechanism: 'Irritation of the respiratory centre, or lost inhibition of it, increases breathing.',
  },
  overVentilation: {
    name: 'Mechanical over-ventilation',
    mechanism: 'The set minute volume removes CO₂ faster than it is made.',
  },
  measurementError: {
    name: 'Measurement error',
    mechanism: 'The gap is a small difference between large numbers, so an error in any of them shows.',
  },
  lowAlbumin: {
    name: 'Low albumin',
    mechanism: 'Albumin is the main unmeasured anion; a corrected gap has already allowed for it.',
  },
  paraprotein: {
    name: 'Paraprotein',
    mechanism: 'IgG carries a positive charge, which is balanced by chloride.',
  },
  lithium: {
    name: 'Lithium',
    mechanism: 'It is a cation that the sum leaves out.',
  },
  halides: {
    name: 'Bromide or iodide',
    mechanism: 'The analyser reads them as chloride.',
  },
  salicylateMixed: {
    name: 'Salicylate poisoning',
    mechanism: 'It stimulates breathing and makes acids build up at the same time.',
  },
  septicShock: {
    name: 'Sepsis with shock',
    mechanism: 'Inflammation drives breathing while lactate builds up.',
  },
  heartAndKidneyFailure: {
    name: 'Heart failure with kidney failure',
    mechanism: 'Congested lungs drive breathing while the kidneys retain acid.',
  },
  respiratoryFailureWithLactate: {
    name: 'Respiratory failure with tissue hypoxia',
    mechanism: 'CO₂ is retained while tissues short of oxygen make lactate.',
  },
  copdWithChlorideLoss: {
    name: 'COPD with diuretics or vomiting',
    mechanism: 'CO₂ is retained while acid and chloride are lost.',
  },
  diureticsWithPneumonia: {
    name: 'Diuretics with pneumonia',
    mechanism: 'The diuretic raises bicarbonate while the lung disease drives breathing.',
  },
  vomitingWithHeartFailure: {
    name: 'Vomiting with heart failure',
    mechanism: 'Gastric acid is lost while congested lungs drive breathing.',
  },
  acidosisWithAlkaliGain: {
    name: 'A high-gap acidosis with vomiting, diuretics or given bicarbonate',
    mechanism: 'One process uses up bicarbonate while the other restores it.',
  },
};
