export default {
  field: 'Label',
  hint: 'No names, dates of birth or id numbers.',
  useSuggested: 'Use “{{label}}”',
  suggested: {
    case: 'Case {{number}}',
    series: 'Series {{number}}',
  },
  problem: {
    tooLong: 'A label can have at most {{maxLength}} characters.',
    name: 'This looks like a name. A label must not identify a patient.',
    date: 'This looks like a date of birth. A label must not identify a patient.',
    idNumber: 'This looks like an id number. A label must not identify a patient.',
  },
};
