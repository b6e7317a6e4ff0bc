export default {
  title: 'Lysbilder',
  openingTitle: 'Hvordan tolker du denne blodgassen?',
  sources: 'Kilder: {{sources}}',
  nothingMissing: 'Alle trinnene hadde verdiene de trenger.',
  progress: 'Lager lysbilde {{number}} av {{total}} …',
  ready: '{{total}} lysbilder er klare. De har ingen merkelapp eller tid.',
  shareImages: 'Del bilder (zip)',
  sharePdf: 'Del PDF',
  shareFailed: 'Lysbildene kunne ikke deles. De ligger fortsatt her, så du kan prøve igjen.',
  captureFailed: 'Et lysbilde kunne ikke lages.',
};
