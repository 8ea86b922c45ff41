export default {
  done: 'Done',
  tick: 'Done: {{text}}',
  due: {
    past: 'Deadline: {{day}}',
    late_one: '{{count}} day overdue',
    late_other: '{{count}} days overdue',
    today: 'Due today',
    tomorrow: 'Due tomorrow',
    ahead: '{{count}} days left · {{day}}',
  },
};
