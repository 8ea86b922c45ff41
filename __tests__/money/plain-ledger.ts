/** Money's rules again, on arrays and with none of the app's arithmetic, to check its figures by. */

const ONE = 10n ** 10n;

const rounded = (dividend, divisor) => {
  if (dividend < 0n) {
    return -rounded(-dividend, divisor);
  }
  const up = (2n * dividend + divisor) / (2n * divisor);
  const tie = (2n * dividend) % (2n * divisor) === divisor;
  return tie ? up - (up % 2n) : up;
};

const sum = values => values.reduce((total, value) => total + value, 0n);
const baseOf = ({amountCents, rate}) =>
  rounded(BigInt(amountCents) * rate, ONE);
const monthNumber = day =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
const plain = text => text.toLowerCase().replaceAll('è', 'e');

export const scaledRate = text => BigInt(Math.round(Number(text) * 1e10));

export const partsOf = (rows, key) =>
  [...new Set(rows.map(row => row[key]))]
    .map(name => ({
      name,
      cents: sum(rows.filter(row => row[key] === name).map(baseOf)),
    }))
    .sort(
      (a, b) =>
        Number(b.cents - a.cents) || ((a.name ?? '') < (b.name ?? '') ? -1 : 1),
    );

export const inMonth = (ledger, month, type) =>
  ledger.rows.filter(row => row.date.startsWith(month) && row.type === type);

export const flowIn = (ledger, month) => ({
  income: sum(inMonth(ledger, month, 'income').map(baseOf)),
  expense: sum(inMonth(ledger, month, 'expense').map(baseOf)),
});

export const holdingsOf = ({wallets, rows}) => {
  const balances = wallets.map(({id}) =>
    sum(
      rows.map(row => {
        if (row.walletId === id) {
          return BigInt(
            row.type === 'income' ? row.amountCents : -row.amountCents,
          );
        }
        return row.toWalletId === id
          ? BigInt(row.toAmountCents ?? row.amountCents)
          : 0n;
      }),
    ),
  );
  const worth = sum(balances.map((cents, at) => cents * wallets[at].rate));
  return {balances, netWorth: rounded(worth, ONE)};
};

export const matchesOf = (ledger, word, today) => {
  const of = type =>
    ledger.rows.filter(
      row =>
        row.type === type &&
        plain(`${row.text}\n${row.subcategory ?? ''}`).includes(plain(word)),
    );
  const rows = of('expense').length > 0 ? of('expense') : of('income');
  const total = sum(rows.map(baseOf));
  const first = Math.min(
    ...[...rows.map(row => row.date), today].map(monthNumber),
  );
  const months = BigInt(monthNumber(today) - first + 1);
  return {total, count: rows.length, monthlyAverage: rounded(total, months)};
};

export const changeBase = (ledger, currency) => {
  const by = ledger.wallets.find(it => it.currency === currency).rate;
  for (const wallet of ledger.wallets) {
    const held = ledger.rows.filter(row => row.walletId === wallet.id);
    for (const it of [wallet, ...held]) {
      it.rate = wallet.currency === currency ? ONE : rounded(it.rate * ONE, by);
    }
  }
  ledger.base = currency;
};
