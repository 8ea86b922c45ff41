// A month as someone might keep it, sent through the chat: [day of January 2027, English, Italian].
const SENTENCES = [
  [-60, 'salary 2150', 'stipendio 2150'],
  [-58, 'rent 780 and groceries 610', 'affitto 780 e spesa 610'],
  [-30, 'salary 2150', 'stipendio 2150'],
  [-29, 'paid the rent 780', 'pagato affitto 780'],
  [-16, 'Christmas presents 340', 'regali di Natale 340'],
  [-5, 'supermarket 415', 'supermercato 415'],
  [2, 'Salary came in, 2150 euros', 'Arrivato lo stipendio, 2150 euro'],
  [2, 'paid the rent 780', 'pagato affitto 780'],
  [
    3,
    'A long walk by the lake with Mum, so happy',
    'Lunga passeggiata al lago con la mamma, felicissima',
  ],
  [
    3,
    'want to save 5000 euros by June',
    'voglio risparmiare 5000 euro entro giugno',
  ],
  [4, 'weighed 72.8 kg', 'peso 72,8 kg'],
  [
    4,
    'bench press 3x8 60kg, squat 3x5 80kg',
    'panca piana 3x8 60kg, squat 3x5 80kg',
  ],
  [5, 'groceries 86.40', 'spesa 86,40'],
  [
    6,
    'idea: a herb box for the kitchen window',
    'idea: una cassetta di aromatiche per la cucina',
  ],
  [7, 'pizza 12 and beer 4.50', 'pizza 12 e birra 4,50'],
  [8, 'worked 3 hours on the website', 'lavorato 3 ore al sito'],
  [9, 'ran 5k in 27:42', 'corsi 5 km in 27:42'],
  [
    10,
    'Cinema with friends, we laughed all the way home',
    'Cinema con gli amici, abbiamo riso fino a casa',
  ],
  [11, 'weighed 72.1 kg', 'peso 72,1 kg'],
  [12, 'pharmacy 14.90', 'farmacia 14,90'],
  [
    13,
    'goal: run 100 km by the end of March',
    'obiettivo: correre 100 km entro fine marzo',
  ],
  [14, 'new shoes 79', 'scarpe nuove 79'],
  [
    15,
    'remember to renew the passport by 30/01',
    'ricordati di rinnovare il passaporto entro il 30/01',
  ],
  [
    16,
    'dentist appointment on 26 January',
    'appuntamento dal dentista il 26 gennaio',
  ],
  [17, 'electricity bill 84 due 29/01', 'bolletta luce 84 scade il 29/01'],
  [17, 'weighed 71.6 kg', 'peso 71,6 kg'],
  [
    17,
    'Baked bread with the kids, a lovely afternoon',
    'Fatto il pane con i bambini, un bel pomeriggio',
  ],
  [18, '40-minute run in the park', 'Corsa di 40 minuti al parco'],
  [
    18,
    'send the quote to the client by Friday',
    'mandare il preventivo al cliente entro venerdì',
  ],
  [18, 'Spent 23 euros on fuel', 'Spesi 23 euro di benzina'],
];

/** Ends on the morning of Monday 18 January. */
exports.liveMonth = async (app, language) => {
  await app.start('2026-11-01T09:00:00+01:00');
  for (const [index, [day, en, it]] of SENTENCES.entries()) {
    await app.page.clock.setSystemTime(Date.UTC(2027, 0, day, 7, 7 * index));
    await app.say({en, it}[language]);
  }
  await app.restart();
};
