import type {PillLook} from '../../components/pill';
import {exerciseName} from '../../domain/catalogue';
import type {Draft} from '../../domain/draft';
import {formatReading} from '../../domain/health';
import {formatSets, runsOf} from '../../domain/measures';
import {groupName, subcategoryName} from '../../domain/money-groups';
import {type Purse, walletById, walletsInUse} from '../../domain/wallet-choice';
import type {Format} from '../../locales/format';
import type {Described} from '../../store/chat';

type Maybe = PillLook | false | null | '';

const moneyPills = (
  draft: Draft,
  {t, language, money}: Format,
  purse: Purse,
): Maybe[] => {
  if (draft.unpaid) {
    return [
      draft.amountCents !== null && {
        label: t(draft.type === 'income' ? 'chat.awaited' : 'chat.unpaid'),
        icon: 'clock-outline',
      },
    ];
  }
  if (draft.walletId === null) {
    return [];
  }
  const {type, subcategory, categoryName, toAmountCents} = draft;
  const target = walletById(purse, draft.toWalletId);
  const wallets = [draft.walletId, draft.toWalletId].flatMap(
    id => walletById(purse, id)?.name ?? [],
  );
  const purpose = subcategory
    ? subcategoryName(subcategory, language)
    : categoryName !== 'other' && groupName(categoryName, language);
  return [
    {label: t(`common.types.${type}`)},
    target &&
      toAmountCents !== null && {
        label: `→ ${money(toAmountCents, target.currency)}`,
      },
    type !== 'transfer' && purpose && {label: purpose},
    wallets.length > 0 &&
      walletsInUse(purse).length > 1 && {
        label: wallets.join(' → '),
        icon: 'credit-card-outline',
      },
  ];
};

const setPills = (
  {draft, exercises}: Described,
  {language}: Format,
): PillLook[] =>
  runsOf(draft.sets, (a, b) => a.exerciseId === b.exerciseId).map(sets => {
    const exercise = exercises.find(({id}) => id === sets[0].exerciseId);
    const name = exercise ? `${exerciseName(exercise, language)} ` : '';
    return {label: name + formatSets(sets, language), icon: 'weight-lifter'};
  });

/** The chips of a bubble, and of the composer's preview. */
export const detailPills = (
  described: Described,
  format: Format,
  purse: Purse,
): PillLook[] => {
  const {draft, dated} = described;
  const {
    category,
    amountCents,
    durationSec,
    distanceM,
    deadline,
    measureValue,
  } = draft;
  const wallet =
    category === 'money' ? walletById(purse, draft.walletId) : null;
  const currency = wallet?.currency ?? draft.currency ?? purse.baseCurrency;
  const pills: Maybe[] = [
    amountCents !== null && {label: format.money(amountCents, currency)},
    ...(category === 'money' ? moneyPills(draft, format, purse) : []),
    distanceM !== null && {
      label: format.distance(distanceM),
      icon: 'map-marker-distance',
    },
    durationSec !== null && {
      label: format.duration(durationSec),
      icon: 'timer-outline',
    },
    ...(category === 'training' ? setPills(described, format) : []),
    category === 'health' &&
      measureValue !== null && {
        label: formatReading({...draft, measureValue}, format.language),
        icon: 'gauge',
      },
    category === 'work' &&
      draft.client && {label: draft.client, icon: 'account-outline'},
    dated && {label: format.day(draft.date), icon: 'calendar-blank-outline'},
    deadline && {
      label: format.t('chat.due', {day: format.dayInSentence(deadline)}),
      icon: 'calendar-clock-outline',
    },
    draft.doneOn && {label: format.t('chat.done'), icon: 'check'},
  ];
  return pills.flatMap(pill => pill || []);
};
