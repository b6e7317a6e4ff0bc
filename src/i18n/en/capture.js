export default {
  noValues: {
    title: "Couldn't find values",
    scan: 'Lay the printout flat in good light, and let it fill the picture.',
    paste:
      'No blood gas result was recognised in this text. Copy the results with their labels, or edit the text below.',
  },
  camera: {
    preview: 'Camera preview',
    denied: 'No access to the camera',
    failed: 'The camera could not be started',
    openSettings: 'Open Settings',
    browserInstructions:
      'In a browser, allow the camera in the site settings beside the address bar, then open this screen again.',
  },
  scan: {
    title: 'Scan a printout',
    hint: 'Hold the printout flat and fill the picture. The image never leaves this device.',
    cameraReason:
      'Trinn needs the camera to read the printout. The image is read on this device and then deleted. You can still choose a screenshot or type the values.',
    capture: 'Capture',
    chooseScreenshot: 'Choose screenshot',
    reading: 'Reading the image…',
    onDevice: 'The text is read on this device, and the image is not kept.',
    failed: {
      title: 'The image could not be read',
      text: 'Try again or use another image.',
    },
    unavailable: {
      title: 'Scanning is not available here',
      text: 'This version of the app, such as Expo Go, has no text recogniser. Paste or type the values instead.',
    },
  },
  paste: {
    field: 'Result text',
    read: 'Read values',
    empty: 'There was no text to read. Paste the results into the box below.',
    tooLong: 'The text is longer than {{maxLength, number}} characters. Copy just the blood gas.',
    hint: 'A printout, a table from the record or a line from a note. The text is not stored.',
  },
  choice: {
    title: 'Which gas?',
    text: 'The text holds {{gasCount}} gases. Choose the one to review.',
    gas: 'Gas {{number}}',
  },
};
