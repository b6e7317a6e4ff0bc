export default {
  title: 'Report format',
  introduction: {
    send: 'Help Trinn learn this format. Only the labels and units below are sent: no values, other text or image.',
    copy: 'This build has no address to send reports to. You can copy the labels and units below and pass them on yourself.',
  },
  tokens: 'Labels and units',
  removeHint: 'Tap one to remove it.',
  noTokens: 'There are no labels or units to report.',
  remove: 'Remove {{token}}',
  send: 'Send report',
  sending: 'Sending…',
  copy: 'Copy',
  outcome: {
    sent: 'The report was sent. Thank you.',
    kept: 'The report could not be sent. It is kept, and the case list will offer it again.',
    copied: 'Copied to the clipboard.',
    notCopied: 'The clipboard could not be used.',
  },
  unsent: {
    text: 'A format report has not been sent.',
    open: 'Review and send',
    discard: 'Discard',
  },
};
