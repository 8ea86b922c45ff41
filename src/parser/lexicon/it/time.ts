import type {Vocabulary} from '../vocabulary';

export const TIME: Vocabulary = {
  day: {
    0: `
      oggi stamattina stamani stamane stasera stanotte questa_mattina
      questa_sera questo_pomeriggio questa_notte oggi_pomeriggio`,
    '-1': `ieri iersera la_notte_scorsa la_scorsa_notte`,
    1: `domani domattina`,
    2: `dopodomani dopo_domani`,
    '-2': `altroieri altro_ieri ieri_l_altro avantieri`,
  },
  weekday: {
    1: `lunedi lun`,
    2: `martedi mar`,
    3: `mercoledi mer merc`,
    4: `giovedi gio giov`,
    5: `venerdi ven`,
    6: `sabato sab`,
    7: `domenica dom`,
  },
  month: {
    1: `gennaio gen`,
    2: `febbraio feb`,
    3: `marzo mar`,
    4: `aprile apr`,
    5: `maggio mag`,
    6: `giugno giu`,
    7: `luglio lug`,
    8: `agosto ago`,
    9: `settembre sett`,
    10: `ottobre ott`,
    11: `novembre nov`,
    12: `dicembre dic`,
  },
  period: {
    days: `giorno giorni gg`,
    weeks: `settimana settimane weekend`,
    months: `mese mesi`,
    years: `anno anni`,
  },
  feast: {
    '12-25': `natale`,
    '08-15': `ferragosto`,
  },
  which: {
    last: `scorso scorsa passato passata`,
    this: `questo questa quest`,
    next: `prossimo prossima venturo`,
  },
  endOf: `fine`,
  deadline: {
    by: `entro prima_(di|del|della|dell) non_oltre by`,
    due: `
      scade scadono scadenza scadra in_scadenza consegna deadline
      da_consegnare termine_ultimo scad due_entro`,
    until: `fino_(a|al|all|alle|alla)`,
  },
  ago: `fa`,
  hence: `tra fra entro`,
  every: `ogni tutti_i tutte_le`,
  offset: `di_ritardo di_anticipo in_ritardo`,
  rescheduled: `
    spostato spostata rimandato rimandata anticipato anticipata posticipato
    posticipata rinviato rinviata slitta slittata`,
  clock: `alle dalle delle ore h verso_le per_le fino_alle entro_le le_ore`,
  meridiem: {
    am: `di_mattina del_mattino`,
    pm: `di_sera del_pomeriggio`,
  },
  stop: `
    mattina mattino pomeriggio sera notte mezzogiorno mezzanotte presto tardi
    adesso volta tempo`,
  hour: {
    12: `mezzogiorno`,
    24: `mezzanotte`,
    1: `una`,
  },
};
