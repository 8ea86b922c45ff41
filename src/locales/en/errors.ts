export default {
  required: 'Fill this in.',
  tooLong: 'Too long: the limit is {{most}} characters.',
  sentenceTooLong:
    'A sentence can have up to {{most}} characters. Shorten it, or save it as a Note from Categories.',
  notAnAmount: 'Type an amount, such as 12.50.',
  amountNotPositive: 'The amount must be more than zero.',
  amountTooLarge: 'The largest amount is 999,999,999.99.',
  tooManyDecimals: 'Too many decimals: the limit is {{most}}.',
  notANumber: 'Type a number.',
  notWhole: 'Type a whole number.',
  outOfRange: 'Type a number from {{min}} to {{max}}.',
  notADay: 'There is no such date. Type it as day/month/year.',
  notADuration: 'Type a duration, such as 40 min or 1h20.',
  notARate: 'Type a rate above 0 and up to 100,000, with at most ten decimals.',
  nameTaken: 'This name is already in use.',
  sameWallet: 'Choose two different wallets.',
  receivedRequired: 'The currencies differ: type the amount received.',
  notASum: 'Type amounts joined by +, − or ×, such as 12.50 + 3.',
  walletInUse:
    'A wallet with transactions or subscriptions keeps its currency, and can be archived but not deleted.',
  walletArchived:
    'This wallet is archived. Choose another, or pause the subscription.',
  lastWallet: 'One wallet must stay in use. Add another first.',
  ratesOutOfRange:
    'In that currency a rate would be zero or above 100,000, so nothing was changed.',
  gone: 'This has been deleted.',
  newerDatabase:
    'It was saved by a newer version of the app. Update the app to open it; nothing has been changed.',
  openElsewhere: 'It is open in another tab. Close that tab and try again.',
  cannotOpen:
    'The database could not be read, and has been left as it was. ({{detail}})',
  diskFull:
    'The phone’s storage is full, so nothing was changed. Free some space and try again.',
  readFailed: 'Your journal could not be read. ({{detail}})',
  writeFailed:
    'That could not be saved, and nothing was changed. Try again. ({{detail}})',
};
