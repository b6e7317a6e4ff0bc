export default {
  add: {
    scan: 'Scan',
    paste: 'Paste',
    type: 'Type',
  },
  empty: {
    title: 'No gases yet',
    text: 'Scan a printout, paste the values or type them, and follow the interpretation step by step.',
  },
  delete: {
    button: 'Delete {{label}}',
    title: 'Delete “{{label}}”?',
    case: 'The gas is deleted from this device. This cannot be undone.',
    series: 'Only the series is deleted. Its {{size}} gases are kept as single cases.',
  },
};
