import type {Vocabulary} from '../vocabulary';

export const TIME: Vocabulary = {
  day: {
    '-2': `day_before_yesterday night_before_last`,
    '-1': `
      last_evening last_night last_nite yday yday_night ydy yest yestday
      yesterday yesturday ytd`,
    0: `
      2_day 2_night 2_nite close_of_business cob end_of_day end_of_play eod
      tday tdy this_aft this_afternoon this_am this_arvo this_avo this_eve
      this_evening this_lunchtime this_morn this_morning this_pm toady today
      todya tonght tonight tonite`,
    1: `
      2_moro 2_morrow tmoro tmr tmrrw tmrw tmw tommorow tommorrow tomo tomorow
      tomorrow tomorrw tomoz tomrw`,
    2: `day_after_tomorrow`,
  },
  weekday: {
    1: `mon monday`,
    2: `teusday tue tues tuesday tusday`,
    3: `wed wedensday wednesday wednsday weds wendsday wensday`,
    4: `thrusday thu thur thurday thurs thursay thursday`,
    5: `firday fri friday fridy`,
    6: `
      sat sat_(night|morning|afternoon|evening|arvo|eve|morn) saterday satuday
      saturday`,
    7: `sun sun_(night|morning|afternoon|evening|arvo|eve|morn) sunday`,
  },
  month: {
    1: `jan january`,
    2: `feb february`,
    3: `mar march`,
    4: `apr april`,
    5: `may`,
    6: `jun june`,
    7: `jul july`,
    8: `aug august`,
    9: `sep sept september`,
    10: `oct october`,
    11: `nov november`,
    12: `dec december`,
  },
  period: {
    days: `day days`,
    weeks: `eow week weekend weeks wk wks`,
    fortnights: `fortnight`,
    months: `eom mo month month_end months`,
    years: `eoy year year_end years yr yrs`,
  },
  feast: {
    '12-25': `christmas xmas`,
    '12-31': `new_year_s_eve`,
    '10-31': `halloween`,
  },
  which: {
    last: `last past`,
    this: `coming this this_coming`,
    next: `next`,
  },
  endOfDay: `close_of_business cob end_of_day end_of_play eod`,
  endOf: `end the_end`,
  deadline: {
    by: `before by no_later_than within`,
    due: `
      at_the_latest closes closing_date cut_off cutoff deadline due due_date
      expire expires expiring expiry last_date runs_out`,
    until: `til till until`,
  },
  fixture: `comp competition match race regatta tournament`,
  ago: `ago`,
  hence: `from_now in within`,
  every: `daily each every every_other monthly weekly`,
  offset: `ahead away behind earlier early from_now late later past`,
  rescheduled: `
    brought_forward changed moved postponed pushed rescheduled switched`,
  clock: `
    at departs half_past kicks_off lands past quarter_past quarter_to
    reservation_for since table_booked_for table_for til till until`,
  meridiem: {
    am: `a_m am in_the_morning`,
    pm: `at_night in_the_afternoon in_the_evening`,
    either: `ish o_clock oclock`,
  },
  pastHour: {
    '-15': `quarter_to`,
    15: `quarter_past`,
    30: `half_past`,
  },
  hour: {
    12: `midday noon`,
    24: `midnight`,
  },
};
