/** Clinical, teaching and everyday English, without inflections or words that have a clinical affix. */
export const ENGLISH_WORDS = `
abdominal abnormal about above abscess abuse accident acid acquire acute add adjust admission admit adrenal
adult advanced after afternoon again age ago air airflow airway alcohol alert all alpha also altitude
alveolar always ambulance an analyser and anesthesia aneurysm annual answer anterior anxiety any apnea
apnoea approach apr are area arm arrest arrival arterial artery ask assess associate asthma at atrial attack
attempt aug autumn awake baby back bad bag balance base baseline basic bay because bed bedside beer before
begin beginner below benign beta better between bias big bilateral bile biliary binge birth bite bladder
bleed bloat block blood blue board body bone bonus book border born both bottle bowel box boy brain break
breakfast breath breathe brief broken bubble buffer bundle burn but by bypass call camp can cancel cannot
cannula capillary car card cardiac care carer case cause cell central centre challenge change chapter chart
check chest child children choice choke choose christmas chronic class classic clear climb clinic clinical
clot club clue cold collapse coma combine come common compare comparison complex conduit confuse consult
continue contraction control cool copy cord coronary correct cough course cramp crash crew crisis critical
croup crush cure curve cycle daily data day dead deadly death dec december decline deep deficit dehydrate
delay delivery demo depress device diarrhea diarrhoea diet difficult dilemma discharge discuss disease
disorder distal distress dive dizzy do doctor donor dose double draft drain drill drink drip drive drop
drown drowsy drug drunk dry due during early easter easy eat effect effusion eight elderly electrolyte
elevate embolus emergency empty end episode error evening event exam example excess exercise exhaust expect
expert explain exposure extend extra extreme face fail failure faint fake fall false family fast fatal
fatigue favorite favourite feb febrile february feed female femoral fetal fever few field fifth final find
finish fire first fistula fit five flail flare flash flow flu fluid follow food foot for formula four fourth
fracture frail free fresh friday from full fully fume funny gain game gap gas gastric gastro general get
girl give gland glue go going gone good got grade gradient graft grand group guess guide gut hand handbook
handout handover happy hard has have head health healthy heart heat heavy help hidden high higher hint hip
history hold home homemade homework hospital hot hour how hunger hurt idea ileal ill improve in inborn
increase index induce infant infarct infect initial injury inlet instead intake intensive interest intern
interpret into intro iron is issue item january jaundice journal jul july jun junior just keep ketotic key
kid kidney know lab label labour lactic lady large last late later lateral lavage laxative leak learn
lecture left leg less lesson lethal lethargy level licorice life light limb limit line liquorice list liter
litre liver load lobar lobe local long look loop loose loss lost loud low lower lumen lunch lung macro main
maintain major make male malignant man manage many mar marathon march mask massive match maternal maximal
maybe meal media medical medicine meet mega message method micro mid mild milk mimic minimal minor minute
miss mix mock mode model moderate module monday monitor month more morning mother motor mountain much mucus
multi muscle mushroom must my mystery nadir name nasal nausea near neb nebuliser neck need negative neonate
never new next night nine no non none noon normal not note nov november now null number nurse obese obesity
obs obtund oct october of off ok old on once one ongoing online only onset open or oral organ other our out
outlet output over overdose oxide pain palsy panic paper part partial pass patient pattern peak pelvis
perforate peri person phase pick picture piece pill pink pitfall plan plug plus point poison poor positive
possible post practice pre pregnancy pregnant prep present pressure preterm previous primary print prior
prison probable problem profound progress prone proof protocol proximal puff pulse pump puncture pure purge
puzzle pyloric question quick quiet quiz radial raise random range rapid rare rate ratio re read real reason
rebound recheck recover recovery rectal red reduce reference refractory registrar relate remember remote
renal repeat reply report rescue resident resolve response rest result resus retain return reverse review
revise rhythm rib right rise risk road room round routine rule run runner rupture safe salt same sample sat
sats saturday save scan scenario school score screen season second secondary sedate seen seizure self
semester seminar senior sep sept september septic series session set seven severe shallow shift shiver shock
short should show shunt sick side sign silent sim similar simple since single six skill skin sleep slide
slow small smoke snake sniff so solve some somnolent space spell spinal spring sputum stable stage standard
start starve state station stay steady step stiff still sting stomach stool stop storm story strange stress
stridor stroke strong student study stupor suction sudden sugar summary summit sunday support surgery
surgical suspect sweat swell symptom syndrome syringe system table take talk target task teach team tell ten
term test text than that the theatre then theory there they think third this three throat thursday tidal
tight time tip tired to today toddler top topic total toxic train trainee transfer transplant trap trauma
travel treat trend triage trial tricky trigger triple true try tube tubular tuesday tumor tumour tutor
tutorial twice twin two type typical ulcer under unit unknown until unusual unwell up update upper urgent
urinary urine use usual value variant various vein venous vent version versus very via victim viral visit
vital viva volume vomit wait wake walk ward warm warning was waste water we weak wean wednesday week weight
weird well wet what wheeze when which who why wide wine winter with withdrawal without woman work workshop
worse worsen worst wound wrong year yesterday yo you young your zero
`;
