export default {
  title: 'Slides',
  openingTitle: 'How would you read this gas?',
  sources: 'Sources: {{sources}}',
  nothingMissing: 'Every step had the values it needs.',
  progress: 'Making slide {{number}} of {{total}}…',
  ready: '{{total}} slides are ready. They carry no label or time.',
  shareImages: 'Share images (zip)',
  sharePdf: 'Share PDF',
  shareFailed: 'The slides could not be shared. They are still here, so you can try again.',
  captureFailed: 'A slide could not be made.',
};
