export default {
  displayTitle: 'QR code',
  description: 'QR code with the values of this gas',
  instructions: 'To open this gas, tap the QR icon on Trinn’s case list.',
  valuesOnly: 'The code holds the values only, with their units: no label, time, sample type or FiO₂.',
  notArterial: 'This sample is not arterial, and the code cannot say so. Tell those who scan it.',
  scanHint: 'Point the camera at a QR code from Trinn.',
  cameraReason: 'Trinn needs the camera to read the QR code. No image is kept. You can also type the values.',
  invalid: {
    title: 'Not a valid gas code',
    text: 'Still scanning. Try a code from Trinn.',
  },
};
