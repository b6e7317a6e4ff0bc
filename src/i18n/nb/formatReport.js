export default {
  title: 'Meld inn format',
  introduction: {
    send: 'Hjelp Trinn å lære dette formatet. Bare analysenavnene og enhetene nedenfor sendes: ingen verdier, annen tekst eller bilder.',
    copy: 'Denne utgaven har ingen adresse å sende til. Du kan kopiere analysenavnene og enhetene nedenfor og sende dem videre selv.',
  },
  tokens: 'Analysenavn og enheter',
  removeHint: 'Trykk på et element for å fjerne det.',
  noTokens: 'Det er ingen analysenavn eller enheter å melde inn.',
  remove: 'Fjern {{token}}',
  send: 'Send',
  sending: 'Sender …',
  copy: 'Kopier',
  outcome: {
    sent: 'Meldingen er sendt. Takk.',
    kept: 'Meldingen kunne ikke sendes. Den er tatt vare på, og du finner den igjen i kasuslisten.',
    copied: 'Kopiert til utklippstavlen.',
    notCopied: 'Utklippstavlen kunne ikke brukes.',
  },
  unsent: {
    text: 'En formatmelding er ikke sendt.',
    open: 'Se over og send',
    discard: 'Forkast',
  },
};
