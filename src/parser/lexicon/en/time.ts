import type {Vocabulary} from '../vocabulary';

export const TIME: Vocabulary = {
  day: {
    0: `
      today tonight tonite this_morning this_afternoon this_evening this_arvo
      this_am this_lunchtime tdy 2_day eod cob end_of_day end_of_play
      close_of_business`,
    '-1': `yesterday yday yest ytd last_night last_nite last_evening`,
    1: `tomorrow tmrw tmr tmw tomoz tomo 2_moro tommorow tomorow`,
    2: `day_after_tomorrow`,
    '-2': `day_before_yesterday night_before_last`,
  },
  weekday: {
    1: `monday mon`,
    2: `tuesday tue tues`,
    3: `wednesday wed weds`,
    4: `thursday thu thur thurs`,
    5: `friday fri`,
    6: `saturday sat`,
    7: `sunday sun`,
  },
  ambiguous: `sat sun may march mar`,
  month: {
    1: `january jan`,
    2: `february feb`,
    3: `march mar`,
    4: `april apr`,
    5: `may`,
    6: `june jun`,
    7: `july jul`,
    8: `august aug`,
    9: `september sep sept`,
    10: `october oct`,
    11: `november nov`,
    12: `december dec`,
  },
  period: {
    days: `day days`,
    weeks: `week weeks wk wks weekend eow`,
    fortnights: `fortnight`,
    months: `month months mo eom month_end`,
    years: `year years yr yrs eoy year_end`,
  },
  feast: {
    '12-25': `christmas xmas`,
    '12-31': `new_year_s_eve`,
    '10-31': `halloween`,
  },
  which: {
    last: `last past`,
    this: `this coming this_coming`,
    next: `next`,
  },
  endOf: `end the_end`,
  deadline: {
    by: `by before within no_later_than`,
    due: `due deadline due_date expires expire expiry expiring runs_out closes`,
    until: `until till til`,
  },
  ago: `ago`,
  hence: `in within from_now`,
  every: `every each every_other daily weekly monthly`,
  offset: `late early later earlier away past behind ahead from_now`,
  rescheduled: `
    moved rescheduled postponed pushed changed switched brought_forward`,
  clock: `at until till til since half_past quarter_past quarter_to past`,
  meridiem: {
    am: `am in_the_morning`,
    pm: `in_the_evening in_the_afternoon at_night`,
    either: `o_clock oclock ish`,
  },
  stop: `
    morning mornings afternoon evening evenings night noon midnight mondays
    tuesdays wednesdays thursdays fridays saturdays sundays weekends recently
    lately soon time`,
  plain: `
    black_friday cyber_monday sunday_times sunday_roast sunday_league
    sunday_school good_friday saturday_night_live`,
  hour: {
    12: `noon midday`,
    24: `midnight`,
  },
};
