import {FILING_CONFIDENCE} from '../../src/domain/categories';
import {read} from './read';

test.each([
  ['affitto 1.240,50 €', 124050, 'EUR'],
  ["laptop 1'180.40 euros", 118040, 'EUR'],
  ['coffee 4,35', 435, null],
  ['caffè 4.35', 435, null],
  ['ramen 950 yen', 95000, 'JPY'],
  ['lunch $20', 2000, 'USD'],
  ['taxi 30 SEK', 3000, 'SEK'],
  ['shower gel 3.50', 350, null],
  ['mille e duecento euro di affitto', 120000, 'EUR'],
  ['spent 20 on petrol and 15 on lunch', 3500, null],
  ['40 litres of diesel at 1.859 a litre, 74.36 total', 7436, null],
  ['spent twelve euros, no sorry, fourteen', 1400, 'EUR'],
  ['spent 999,999,999.99 euros', 99_999_999_999, 'EUR'],
])('%s', (text, amountCents, currency) => {
  expect(read(text)).toMatchObject({
    category: 'money',
    type: 'expense',
    amountCents,
    currency,
  });
});

test.each([
  'spent 0 euros on lunch',
  'spent 1,000,000,000 euros on lunch',
  'paid the rent',
])('%s has no amount, so the app asks for one', text => {
  expect(read(text)).toMatchObject({
    category: 'money',
    amountCents: null,
    type: null,
    unpaid: false,
  });
});

test.each([
  ['coffee 2 euros', 'food', 'coffee'],
  ['benzina 40', 'transport', 'fuel'],
  ['coffee table 120', 'home', 'furniture'],
  ['netflix 12.99', 'leisure', 'streaming'],
  ['tesco 43.17', 'food', 'groceries'],
  ['crocchette per il gatto 12 euro', 'pets', 'petfood'],
  ['pizza 8 and a taxi 22', 'transport', 'taxi'],
  ['spent 4 euros on zorblax', 'other', null],
  ['spent 20 euros', 'other', null],
  ['salary 2500', 'salary', null],
  ['dividend came in 31.77', 'investments', 'dividends'],
  ['electricity bill 60 due Friday', 'bills', 'electricity'],
])('%s is for %s, %s', (text, group, subcategory) => {
  expect(read(text)).toMatchObject({group, subcategory});
});

test.each([
  ['I owe Mark 20', 'expense'],
  ['Luca mi deve 20 euro', 'income'],
  ["haven't paid the rent yet, 900", 'expense'],
  ['I received a bill for £120 from the dentist', 'expense'],
  ['Ho ricevuto una bolletta di 120 euro', 'expense'],
  ['refund of 36 still not here', 'income'],
])('%s has not moved', (text, direction) => {
  expect(read(text)).toMatchObject({
    category: 'money',
    unpaid: true,
    type: null,
    direction,
  });
});

test.each([
  'dinner 60 euros, split with Anna',
  'lunch 12 euros and a taxi 20 dollars',
  'my wife paid 40 euros for dinner',
  'Dad paid 30 for the taxi',
  'Anna paid 25 for lunch',
  'Luca ha pagato 30 euro la cena',
  'paghetta 25',
  'sold the bike for 100 and bought a helmet for 40',
])('%s is not booked without a question', text => {
  expect(read(text).confidence).toBeLessThan(FILING_CONFIDENCE);
});

describe('wallets', () => {
  const wallets = [
    {id: 'a', name: 'N26', currency: 'EUR'},
    {id: 'b', name: 'Fondo Università', currency: 'EUR'},
    {id: 'c', name: 'Zorb', currency: 'EUR'},
  ];

  test.each([
    ['lunch 12 cash', 'expense', {kind: 'cash'}, null],
    ['spesa 40 con la carta', 'expense', {kind: 'card'}, null],
    ['lunch 12 with N26', 'expense', {id: 'a'}, null],
    ['salary 2000 into zorb', 'income', {id: 'c'}, null],
    ['withdrew 200', 'transfer', null, {kind: 'cash'}],
    ['prelevati 50 da N26', 'transfer', {id: 'a'}, {kind: 'cash'}],
    [
      'moved €200 from bank to cash',
      'transfer',
      {kind: 'account'},
      {kind: 'cash'},
    ],
    ['put 300 into my savings account', 'transfer', null, {kind: 'savings'}],
    [
      'spostati 100 da zorb al fondo universita',
      'transfer',
      {id: 'c'},
      {id: 'b'},
    ],
    ['deposited 200 cash', 'transfer', {kind: 'cash'}, null],
    ['transferred 200 euros', 'transfer', null, null],
    ['ho trasferito 200 euro', 'transfer', null, null],
    ['transferred 50 to my sister', 'expense', null, null],
  ])('%s', (text, type, wallet, toWallet) => {
    expect(read(text, {wallets})).toMatchObject({
      category: 'money',
      type,
      wallet,
      toWallet,
    });
  });
});

describe('foreign money', () => {
  const holding = (...currencies: string[]) => ({
    wallets: currencies.map(currency => ({id: currency, name: 'Z', currency})),
  });

  test.each([
    ['hotel 900 kr', ['EUR']],
    ['hotel 900 kr', ['SEK', 'NOK']],
    ['pranzo 300 corone', ['EUR']],
    ['dinner 30 dinars', ['EUR']],
    ['taxi 40 lei', ['EUR']],
    ['spent 10 KWD', ['EUR']],
  ])('%s with wallets in %j has no amount, so the app asks', (text, held) => {
    expect(read(text, holding(...held))).toMatchObject({
      category: 'money',
      amountCents: null,
      currency: null,
      type: null,
    });
  });

  test.each([
    ['souvenir 15 leva', ['EUR'], 1500, 'BGN'],
    ['hotel 900 kr', ['EUR', 'NOK'], 90000, 'NOK'],
    ['pranzo 300 corone', ['EUR', 'CZK'], 30000, 'CZK'],
  ])('%s with wallets in %j', (text, held, amountCents, currency) => {
    expect(read(text, holding(...held))).toMatchObject({
      type: 'expense',
      amountCents,
      currency,
    });
  });
});

test('a bill named by what it is for is unpaid until its day', () => {
  expect(read('water bill due Friday')).toMatchObject({
    category: 'money',
    unpaid: true,
    deadline: '2027-03-12',
  });
});

test.each(['borrowed 100 from Dad', 'lent my brother 50'])(
  '%s is no gift',
  text => {
    expect(read(text).group).toBe('other');
  },
);

test.each([
  ['petrol R900', 'expense', 90000, 'ZAR'],
  ['toast S$3.60', 'expense', 360, 'SGD'],
  ["groceries at Joe's $86.12", 'expense', 8612, 'USD'],
  ['paid ₹3,00,000 for the car', 'expense', 30_000_000, 'INR'],
  ['biglietti 4 x 1,80', 'expense', 720, null],
  ['mille e due di affitto', 'expense', 120000, null],
  ['paid 50 deposit, 200 still to pay', 'expense', 5000, null],
  ['paid 30 of the 100 I owe Tom', 'expense', 3000, null],
  ['the gym took 35 from my account', 'expense', 3500, null],
  ['the bank took 5 from my account', 'expense', 500, null],
  ['venmo from jess 14 for pizza', 'income', 1400, null],
  ['sono stato pagato 300 euro', 'income', 30000, 'EUR'],
  ['the insurer paid back 38 euros', 'income', 3800, 'EUR'],
  ['took 300 out', 'transfer', 30000, null],
  ['put 75 into our holiday savings', 'transfer', 7500, null],
])('%s makes the transaction: %s', (text, type, amountCents, currency) => {
  expect(read(text)).toMatchObject({type, amountCents, currency});
});

test.each([
  ['il corriere ha incassato da me 33 euro', 'expense', 3300],
  ['ho rimborsato a Chiara 21 euro', 'expense', 2100],
  ['that puncture left me 22 euros poorer', 'expense', 2200],
  ['sono stati prelevati 44 euro dal conto per la fibra', 'expense', 4400],
  ['the client coughed up 400 euros', 'income', 40000],
  ['riavuti 45 euro dal negozio', 'income', 4500],
  ['the repair came to 110 euros, of which 60 was labour', 'expense', 11000],
  ['cena 80 euro compresi 10 di mancia', 'expense', 8000],
  ['burger 12 fries 4 shake 5.50', 'expense', 2150],
])('%s is an %s of %i', (text, type, amountCents) => {
  expect(read(text)).toMatchObject({type, amountCents});
});

test.each([
  ['a man paid 40 for the old bike', 'income'],
  ['il meccanico ha incassato 300 euro', 'expense'],
  ['the council received its 230 for the water', 'expense'],
  ['tredicesima alla colf 400', 'expense'],
  ['oggi con le lezioni ho fatto 60 euro', 'income'],
  ['paid Tom back 50', 'expense'],
  ['visita medica pagata 140', 'expense'],
  ['spent 40, last week it was 30', 'expense'],
  ['la crociera partirebbe da 699 euro', null],
  ["didn't buy the jacket, 120 euros", null],
  ['I got a raise of 2000 dollars', null],
  ['flight 370', null],
])('%s is booked unasked only as %s', (text, right) => {
  const {type, confidence} = read(text);
  expect([null, right]).toContain(confidence < FILING_CONFIDENCE ? null : type);
});

test.each([
  'ho comprato 3 libri',
  'I bought 2 new shirts',
  'bought iphone 15',
  'I ate one in the car',
])('%s states no amount, even under Money', text => {
  expect(read(text, {category: 'money'}).amountCents).toBeNull();
});

test.each([
  ['six lavenders at four pounds fifty each', 2700, 'GBP'],
  ["8 vasetti di marmellata a 4 euro l'uno", 3200, 'EUR'],
  ['spesi quarantun franchi', 4100, 'CHF'],
  ['paid seven and a half thousand euro for the kitchen', 750000, 'EUR'],
  ['car seat two forty nine ninety nine', 24999, null],
  ['olio 5w30 289€', 28900, 'EUR'],
  ['sunscreen 50+ 18', 1800, null],
  ['bought a 1972 guitar for $900', 90000, 'USD'],
  ['ten cents', 10, null],
  ['GBP 3.01', 301, 'GBP'],
])('the amount of %s is %i', (text, amountCents, currency) => {
  expect(read(text)).toMatchObject({amountCents, currency});
});
