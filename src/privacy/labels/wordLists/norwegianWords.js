/** Clinical, teaching and everyday Norwegian, without inflections or words that have a clinical affix. */
export const NORWEGIAN_WORDS = `
abstinens akse alder alkohol alle alt alvorlig ambulanse analyse andre anestesi anfall angst ankomst annen
arbeid arterie arteriell astma av avansert avdeling avvenning avvik bakgrunn balanse bare barn barsel bedre
bedring begynner behandle behandling bein belastning beregning betennelse bevisst bevisstløs bil bilateral
bilde binyre bitt blandet blanding blir blod blå blære blødning boble brann brekning brudd bruk brus bryst
buk både dag dame de deg del delvis demens den des desember det diare diett diskusjon dobbel dren drenasje
drikk drivende drukning drypp dykker dyp dårlig død døgn effekt egen eksamen eksempel ekstra eldre
elektrolytt eller emboli en endelig endring enhet enkel er et ett etter fag faktor fall falsk fare fart fase
faste feber februar fedme feil fem femte ferdig fire fisk fjell fjerde flere flimmer forbedret forelesning
forgiftning forhøyet forklaring forløp formel formiddag forstyrrelse forsøk fortsatt forventet forverring
forvirret foster fot fra fredag frisk frost funksjon funn fødsel født før første galle gammel gang gass gift
gjennom gjentatt god grad gravid grense gruble gruppe gutt går hals halv har hard helg helse hjelp hjem
hjemme hjerne hjerte hode hos hoste hud hun huske hva hvile hvor hvordan hvorfor hånd høst høy høyde høyre
igjen ikke indusert infarkt ingen inn innføring innkomst innlagt innleggelse inntak intensiv intoks januar
jente jern jobb jul juli juni kald kan kanyle kapillær kapittel kar kaste kasuistikk kasus kateter kilde
kirurgi kjent kjølt kjøring klassisk klinikk klinisk klokka klokken kode kollokvie kom koma kombinert kommer
kontakt kontroll korrigert kort krampe kreft krise kritisk kronisk kropp kull kullos kun kunne kurs kurve
kvalme kveld kvelning kvinne lakris lang langvarig lav lege legevakt leie lekkasje lekse leksjon lett
lettere lever likevekt liste lite liten luft lunge lære lørdag løs løsning mage mandag mange mangel mann
maraton markert mars maske massiv mat med medisin melding mellom mer mest metning metode middel midler min
mindre mine minst minutt misbruk mistanke mistenkt modell moderat modul morgen morsom mot mottak mulig munn
muskel mye mål måling måned mønster møte natt navle navn navnløs ned nedsatt nese neste ni nivå noe nok ny
nybegynner nyfødt nyoppdaget nyoppstått nyre nå nær nød nøtt og også okt oktober om område ond onsdag opp
oppfølging oppgave oppkast oppstart oversikt overskudd overvåkning ovf panikk pasient pleie plutselig post
praksis primær propp prøve puls pust på påske rask raskt redning regel regning rekke relatert ren respirator
resultat rett retur riktig rom runde rus rød røyk sak samling samme samt sedasjon seg seks sekundær selv sen
senere seng sent serie siden sikker sist siste sjokk skade skal skann skjema skole skred skrump skår slag
slange slapp slim slutt smerte smitte små snor snø som sommer sonde spedbarn spesial spesiell spise spor
sprit sprukket sprøyte spørsmål stabil stans stasjon steg stein sterk stigende stikk stoff stopp stor studie
stue større støtte sukker sult sur svak svangerskap svar svelg svikt svimmel svær syk sykdom sykehus
sykepleier syndrom syre syv sår søndag søvn tall tap tarm tegn tema temperatur tett ti tidlig tidligere til
tilfelle tilførsel tilstand tiltak time tirsdag tolkning topp torsdag traume tre tredje trening trinn
trippel trykk trøtt tung tur turnus tvil tynn typisk tørr uke ukens ukjent uklar ulykke undervisning ung
urin ut uten utgang utkast utløst utredning utslitt uttalt uvanlig vakt vanlig vann vanske vanskelig varme
ved vei vekst vekt vene venstre venøs verdi verre videre vinter visitt voksen volum vondt vurdering våken
vår væske ånde år årsak åtte ødem øke økende økt øve øvelse øving
`;
