export default {
  title: 'Grenser og kilder',
  introduction:
    'Alle grenser og formler som Trinn bruker. Trykk på en kilde for å se hva den støtter. Innholdet er ikke gjennomgått av klinikere, og laboratoriet ditt kan ha andre referanseområder.',
  dialogTitle: 'Kilder',
  supportsHeading: 'Hva den støtter',
  secondHand: 'Delvis sett gjennom andre verk som siterer den; ennå ikke fullt kontrollert mot originalen.',
  convention: 'undervisningskonvensjon',
  conventionCitation: 'Undervisningskonvensjon. Nærmeste publiserte: {{nearestRule}} ({{sources}})',
  conventionExplanation:
    'Dette er en undervisningskonvensjon: vi har ikke sett akkurat denne regelen i noe tidsskrift eller noen lærebok, og noen av disse grensene er Trinns egne. Verkene nedenfor har den nærmeste publiserte.',
  nearestRule: {
    largerShift: 'pCO₂ og HCO₃⁻ som går hver sin vei, taler for blandet forstyrrelse',
    metabolicAlkalosis: '0,7 × HCO₃⁻ + 20 ± 5',
    respiratoryTolerance: 'stigningstallene, oppgitt uten ±',
    secondProcessMargin: 'områder på ± 2,2 mmHg ved acidose og ± 5 mmHg ved alkalose',
    longStandingRetention: '5,1 per 10 mmHg',
    mixedLead: 'normal pH på 7,40 ± 0,02',
    mixedBorderline: 'normal pH med avvikende pCO₂ eller HCO₃⁻ taler for blandet forstyrrelse',
    compensationBounds: 'en nedre grense på omtrent 12 mmol/L',
    anionGap: '8–16 på et nettsted for eksamenslesing og 3–11 i en norsk laboratorieveileder',
    gapMargin: 'normalt gap avhenger av metoden og personen',
    gapWithPotassium: '6–17 eller 10–16 med kalium',
    deltaBaselines: 'utgangsverdier på 15 og 25',
    deltaBands: 'et delta-gap utenfor ± 6 taler for en metabolsk tilleggsforstyrrelse',
    deltaGap: 'et delta-gap over 6, regnet fra utgangsverdiene 15 og 25',
    lacticAcidosis: 'laktacidose er laktat over 4 mmol/L',
    consistency: 'apparatene beregner HCO₃⁻ fra pH og pCO₂',
  },
  supports: {
    acutecaretesting2013: 'Arteriell pO₂ 80–100 mmHg, der oppgitt som 10,6–13,3 kPa.',
    adrogue2010:
      'Kompensasjon som mangler eller har feil størrelse, betyr en tilleggsforstyrrelse. Fraråder begrepene delvis og full kompensasjon.',
    albert1967: 'Winters’ formel: ved metabolsk acidose er forventet pCO₂ 1,5 × HCO₃⁻ + 8 ± 2 mmHg.',
    berend2014:
      'Den trinnvise metoden, normal pH på 7,40 ± 0,02, at pH kan være normal ved kronisk respiratorisk acidose, og at kompensasjonen ved metabolsk alkalose er vanskelig å forutsi.',
    berlin2012:
      'Grenser for P/F-ratio ved 300, 200 og 100 mmHg. Syndromet som defineres, krever flere kriterier som en blodgass ikke viser.',
    byrne2014:
      'Venøs pH er omtrent 0,03 lavere enn arteriell, forskjellen i pCO₂ varierer mye, og pO₂ samsvarer dårlig.',
    'cicm-ranges':
      'pH 7,35–7,45; pCO₂ 35–45 mmHg (der oppgitt som 4,6–6,0 kPa); HCO₃⁻ 22–26, K⁺ 3,5–5,0, Cl⁻ 95–105 og glukose 3,5–6,0 mmol/L.',
    'cmdt-alkalosis':
      'Metabolsk alkalose deles etter u-klorid ved 20 mmol/L. Nylig bruk av diuretika gjør verdien upålitelig.',
    'emmett-lactate':
      'Laktat over 2 mmol/L er forhøyet, og laktacidose defineres vanligvis som over 4 mmol/L.',
    ficm2023: 'Justeringen slik den brukes her: AG + 0,25 × (40 − albumin i g/L).',
    figge1998: 'Legg 0,25 til gapet for hver g/L albumin ligger under det normale.',
    'fpnotebook-urine-cl': 'Årsakene til metabolsk alkalose med lav og med høy u-klorid.',
    'harrison-resp-alkalosis': 'Årsakene til respiratorisk alkalose.',
    'hkcfp-table': 'pCO₂ 40 mmHg og HCO₃⁻ 24 mmol/L som normalverdier, og de fire respiratoriske reglene.',
    iberti1990: 'Halvparten av pasientene med laktat på 5,0–9,9 mmol/L hadde et gap under 16.',
    kellum2000:
      'Acidose med normalt gap ved tubulær acidose type 1, 2 og 4, diaré, tap fra tynntarm eller pankreas, og natriumklorid.',
    kraut2007:
      'Formelen for gapet, at normalverdien varierer, årsakene til lavt gap og til økt gap uten acidose, og at delta-ratio varierer for mye til å brukes alene.',
    kraut2012:
      'Acidose med normalt gap utredes med sykehistorie og s-kalium, deretter ammonium og pH i urin.',
    'labce-ranges': 'pH 7,35–7,45, pCO₂ 35–45 mmHg og HCO₃⁻ 22–26 mmol/L.',
    'litfl-resp-acidosis': 'Årsakene til respiratorisk acidose.',
    medicalexamprep:
      'Et gap på 8–16 mmol/L uten kalium. Dette er et nettsted for eksamenslesing, og området er et tradisjonelt undervisningsområde.',
    mehta2008:
      'Årsakene til acidose med økt gap (GOLD MARK): glykoler, oksoprolin, L-laktat, D-laktat, metanol, acetylsalisylsyre, nyresvikt og ketoacidose.',
    martinu2003: 'Ved stabil, kronisk CO₂-retensjon steg HCO₃⁻ med 5,1 mmol/L per 10 mmHg.',
    narins1980: 'De fire respiratoriske reglene: HCO₃⁻ endres med +1, +3,5, −2 og −5 mmol/L per 10 mmHg.',
    'no-aniongap':
      'Et veiledende område på 3–11 mmol/L uten kalium og 6–17 med, avhengig av instrumentet. Det er lavere enn området som brukes her.',
    'no-hmr-molde': 'pH 7,35–7,45 og aktuell HCO₃⁻ 22–26 mmol/L.',
    'no-hnt-aniongap': 'Gapet oppgis med kalium, med arterielt referanseområde 10–16 mmol/L.',
    'no-legemiddelhandbok': 'Baseoverskudd fra −3 til +3 mmol/L.',
    'no-metodebok-acidose':
      'Metanol og etylenglykol som årsaker til uforklart acidose, og falskt høy laktat ved etylenglykolforgiftning.',
    'no-metodebok-alkalose': 'Årsakene til metabolsk alkalose.',
    'no-metodebok-resp-alkalose':
      'Lungeemboli som årsak til respiratorisk alkalose, de to forstyrrelsene ved salisylatforgiftning, og omtrent 12 mmol/L som laveste HCO₃⁻ ved kompensasjon.',
    rastegar2007: 'Bruken av delta-ratio og hvor mye den varierer. Den er ikke kilden til grensene.',
    'rcem-mixed':
      'Når man bør mistenke en blandet forstyrrelse, og typiske årsaker til fem par av prosesser.',
    siggaard1988:
      'Apparatene beregner aktuell bikarbonat fra pH og pCO₂, med CO₂-løselighet 0,230 mmol/L per kPa (0,0307 per mmHg) og pK på omtrent 6,10.',
    vanderbilt:
      'Acidose med normalt gap ved acetazolamid, topiramat, binyrebarksvikt og ureterosigmoidostomi.',
    wrenn1990:
      'Økning i gapet minus fall i HCO₃⁻ over +6 taler for metabolsk alkalose i tillegg, og under −6 for acidose med normalt gap i tillegg. Utgangsverdiene der er oppgitt som 15 og 25.',
    yee2022:
      'Metabolsk alkalose: 0,7 × HCO₃⁻ + 20 ± 5. Metabolsk acidose: 1,54 × HCO₃⁻ + 8,36 ± 2,2. Respiratoriske stigningstall på 0,1, 0,35, 0,2 og 0,41 per mmHg, uten ±.',
  },
};
