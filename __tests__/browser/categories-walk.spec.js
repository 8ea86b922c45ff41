const {walkCategory} = require('./category-walk');
const {test} = require('./journal');

const ENGLISH = {
  life: {
    sentence: 'Lovely dinner with Anna yesterday, so happy',
    row: ['Sunday 10 January 2027', 'Great'],
    fields: {date: '10/01/2027'},
    edit: {date: '09/01/2027'},
    bubble: 'Sat 9 Jan',
    blank: {text: 'A quiet evening'},
  },
  money: {
    sentence: 'Spent 23 euros on fuel',
    row: ['−€23.00'],
    fields: {amountCents: '23.00'},
    edit: {amountCents: '32'},
    bubble: '€32.00',
    blank: {text: 'Stamps', amountCents: '4.35'},
  },
  note: {
    sentence: 'Remind me to renew the passport by Friday',
    row: ['4 days left'],
    fields: {deadline: '15/01/2027'},
    edit: {deadline: '12/01/2027'},
    bubble: /tomorrow/i,
    blank: {text: 'The spare key is with Luca'},
  },
  training: {
    sentence: '5 km run in 25 minutes',
    row: ['5 km', '25 min'],
    fields: {distanceM: '5', durationSec: '25 min'},
    edit: {distanceM: '6'},
    bubble: '6 km',
    blank: {text: 'Stretching', durationSec: '15'},
  },
  goals: {
    sentence: 'I want to save 2000 euros by June',
    row: ['€0.00 of €2,000.00', '170 days left'],
    fields: {amountCents: '2000.00', deadline: '30/06/2027'},
    edit: {amountCents: '2500'},
    bubble: '€2,500.00',
    blank: {text: 'Learn Spanish', progress: '20'},
  },
  work: {
    sentence: 'Send the quote to the client by Friday',
    row: ['4 days left'],
    fields: {deadline: '15/01/2027'},
    edit: {durationSec: '1h20'},
    bubble: '1 h 20 min',
    blank: {text: 'Tidy the portfolio'},
  },
  health: {
    sentence: 'Blood pressure 120/80',
    row: ['120/80 mmHg'],
    fields: {measureValue: '120', diastolic: '80'},
    edit: {measureValue: '125'},
    bubble: '125/80 mmHg',
    blank: {text: 'Sore knee'},
  },
};

const ITALIAN = {
  life: {
    sentence: 'Ieri cena con Anna, sono felice',
    row: ['Domenica 10 gennaio 2027', 'Buono'],
    fields: {date: '10/01/2027'},
    edit: {date: '09/01/2027'},
    bubble: 'Sab 9 gen',
    blank: {text: 'Una serata tranquilla'},
  },
  money: {
    sentence: 'Speso 23,50 euro di benzina',
    row: ['−23,50 €'],
    fields: {amountCents: '23,50'},
    edit: {amountCents: '32'},
    bubble: '32,00 €',
    blank: {text: 'Francobolli', amountCents: '4,35'},
  },
  note: {
    sentence: 'Ricordami di rinnovare il passaporto entro venerdì',
    row: ['Tra 4 giorni'],
    fields: {deadline: '15/01/2027'},
    edit: {deadline: '12/01/2027'},
    bubble: /domani/i,
    blank: {text: 'La chiave di scorta è da Luca'},
  },
  training: {
    sentence: 'Corsa di 5 km in 25 minuti',
    row: ['5 km', '25 min'],
    fields: {distanceM: '5', durationSec: '25 min'},
    edit: {distanceM: '6,5'},
    bubble: '6,5 km',
    blank: {text: 'Allungamenti', durationSec: '15'},
  },
  goals: {
    sentence: 'Voglio risparmiare 2000 euro entro giugno',
    row: ['0,00 € su 2.000,00 €', 'Tra 170 giorni'],
    fields: {amountCents: '2000,00', deadline: '30/06/2027'},
    edit: {amountCents: '2500'},
    bubble: '2.500,00 €',
    blank: {text: 'Imparare lo spagnolo', progress: '20'},
  },
  work: {
    sentence: 'Inviare il preventivo al cliente entro venerdì',
    row: ['Tra 4 giorni'],
    fields: {deadline: '15/01/2027'},
    edit: {durationSec: '1h20'},
    bubble: '1 h 20 min',
    blank: {text: 'Sistemare il portfolio'},
  },
  health: {
    sentence: 'Pressione 120/80',
    row: ['120/80 mmHg'],
    fields: {measureValue: '120', diastolic: '80'},
    edit: {measureValue: '125'},
    bubble: '125/80 mmHg',
    blank: {text: 'Dolore al ginocchio'},
  },
};

// Italian's words are the longer, so it takes the narrow phone.
for (const [locale, width, table] of [
  ['en-GB', 390, ENGLISH],
  ['it-IT', 320, ITALIAN],
]) {
  test.describe(locale, () => {
    test.use({locale, viewport: {width, height: 844}});
    for (const [category, steps] of Object.entries(table)) {
      test(`${category}: a sentence, an edit, + and delete agree with the tile`, ({
        app,
      }) => walkCategory(app, category, steps));
    }
  });
}
