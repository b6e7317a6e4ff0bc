export default {
  write: {
    title: 'Your last change is not saved',
    text: 'It is kept while the app is open. Free some space if the device is full, then try again.',
  },
  read: {
    title: 'Saved data could not be read',
    text: 'Nothing has been overwritten.',
  },
  corrupt: {
    title: 'Some saved data could not be read',
    text: 'The original has been set aside on this device, and everything readable is shown.',
  },
};
