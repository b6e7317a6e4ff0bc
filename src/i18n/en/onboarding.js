export default {
  disclaimerTitle: 'For teaching only',
  disclaimer:
    'Trinn teaches blood gas interpretation to health professionals and students. It is not a medical device: it assesses no patient and makes no clinical decision. No clinician has reviewed its content.',
  accept: 'I understand that Trinn is for teaching only',
};
