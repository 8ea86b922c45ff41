import type {Vocabulary} from '../vocabulary';

export const TIME: Vocabulary = {
  day: {
    '-2': `day_before_yesterday night_before_last`,
    '-1': `last_evening last_night last_nite yday yest yesterday ytd`,
    0: `
      2_day close_of_business cob end_of_day end_of_play eod tdy
      this_afternoon this_am this_arvo this_evening this_lunchtime
      this_morning today tonight tonite`,
    1: `2_moro tmr tmrw tmw tommorow tomo tomorow tomorrow tomoz`,
    2: `day_after_tomorrow`,
  },
  weekday: {
    1: `mon monday`,
    2: `tue tues tuesday`,
    3: `wed wednesday weds`,
    4: `thu thur thurs thursday`,
    5: `fri friday`,
    6: `sat saturday`,
    7: `sun sunday`,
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
  endOf: `end the_end`,
  deadline: {
    by: `before by no_later_than within`,
    due: `closes deadline due due_date expire expires expiring expiry runs_out`,
    until: `til till until`,
  },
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
    am: `am in_the_morning`,
    pm: `at_night in_the_afternoon in_the_evening`,
    either: `ish o_clock oclock`,
  },
  hour: {
    12: `midday noon`,
    24: `midnight`,
  },
};
