import type {Vocabulary} from '../vocabulary';

export const TIME: Vocabulary = {
  day: {
    '-2': `altro_ieri altroieri avantieri ieri_l_altro`,
    '-1': `ieri iersera la_notte_scorsa la_scorsa_notte`,
    0: `
      ogg oggi oggi_pomeriggio oggii questa_mattina questa_notte questa_sera
      questo_pomeriggio sta_(mattina|sera|notte) stamane stamani stamatina
      stamatt stamattina stamattino stanotte staser stasera`,
    1: `dmn doman domani domatina domattina domni`,
    2: `dopo_domani dopodomani`,
  },
  weekday: {
    1: `lun lunedi`,
    2: `mar martedi`,
    3: `mer merc mercoledi`,
    4: `gio giov giovedi`,
    5: `ven venerdi`,
    6: `sab sabato`,
    7: `dom domenica`,
  },
  month: {
    1: `gen gennaio`,
    2: `feb febbraio`,
    3: `mar marzo`,
    4: `apr aprile`,
    5: `mag maggio`,
    6: `giu giugno`,
    7: `lug luglio`,
    8: `ago agosto`,
    9: `sett settembre`,
    10: `ott ottobre`,
    11: `nov novembre`,
    12: `dic dicembre`,
  },
  period: {
    days: `gg giorni giorno`,
    weeks: `settimana settimane weekend`,
    months: `mese mesi`,
    years: `anni anno`,
  },
  feast: {
    '12-25': `natale`,
    '08-15': `ferragosto`,
  },
  which: {
    last: `passata passato scorsa scorso`,
    this: `quest questa questo`,
    next: `prossima prossimo venturo`,
  },
  endOf: `fine`,
  deadline: {
    by: `by entro non_oltre prima_(di|del|della|dell)`,
    due: `
      al_piu_tardi consegna da_consegnare deadline due_entro in_scadenza scad
      scade scadenza scadono scadra termine_ultimo`,
    until: `fino_(a|al|all|alle|alla)`,
  },
  fixture: `campionato gara granfondo partita raduno regata ritrovo torneo`,
  ago: `fa`,
  hence: `entro fra tra`,
  every: `ogni tutte_le tutti_i`,
  offset: `di_anticipo di_ritardo in_ritardo`,
  rescheduled: `
    anticipata anticipato posticipata posticipato rimandata rimandato rinviata
    rinviato slitta slittata spostata spostato`,
  clock: `
    alle dalle delle entro_le fino_alle h le_ore ore per_le prenotazione_per
    ritrovo tavolo_per verso_le`,
  meridiem: {
    am: `del_mattino di_mattina`,
    pm: `del_pomeriggio di_sera`,
  },
  short: `meno`,
  hour: {
    1: `una`,
    12: `mezzogiorno`,
    24: `mezzanotte`,
  },
};
