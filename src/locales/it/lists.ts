import type english from '../en/lists';

export default {
  done: 'Fatto',
  tick: 'Fatto: {{text}}',
  due: {
    past: 'Scadenza: {{day}}',
    late_one: 'In ritardo di {{count}} giorno',
    late_other: 'In ritardo di {{count}} giorni',
    today: 'Scade oggi',
    tomorrow: 'Scade domani',
    ahead: 'Tra {{count}} giorni · {{day}}',
  },
} satisfies typeof english;
