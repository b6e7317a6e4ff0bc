export default {
  title: 'Examples',
  introduction: 'Made-up gases to practise on. Open one and choose “Try it first”.',
  label: 'Example {{number}}',
};
