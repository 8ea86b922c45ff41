import type {Vocabulary} from '../vocabulary';

export const GRAMMAR: Vocabulary = {
  stop: `
    a about across after afternoon again against all along also although
    always am an and and_back another any anyone anything are around as at
    away back bc be because been before behind being between bit both but by
    can cause cos could d did do does done down during each else even evening
    evenings ever every everybody everyone everything few for fridays from get
    getting go goes going gonna had has have having he her here hers herself
    hes him himself his how i if im in inside into is it its itself ive just
    lately let lets like ll lot lots m many may me midnight might mine mondays
    more morning mornings most much must my myself n near never night no
    nobody noon not nothing now of off often on once only onto or other our
    ours ourselves out outside over own past per plus pretty quite rather re
    really recently s same saturdays shall she shes should since so some
    somebody someone something sometimes soon still such sundays than that
    thats the their them themselves then there theres these they theyre this
    those though through thru thursdays til till time to too toward towards
    tuesdays twice under until up upon us ve very via w was we wednesdays
    weekends were weve what whats when where which while who whom whose why
    will with within without without_asking would yes yet you your youre`,
  filler: `
    actually ah_sure alright anyway as_above as_before basically
    can_you_hear_me ditto dunno er erm fine forget_it go_on grand_so hang_on
    hello hey hi hold_on honestly huh i_mean idk is_it_(on|working|recording)
    is_this_(on|working|recording) is_this_thing_(on|working) kind_of later
    let_me_think maybe misc miscellaneous nah never_mind nevermind nope
    not_sure nvm one_sec oops perhaps please right same_again scratch_that so
    sort_of stuff sure tbc tbd tbh testing thing thingamajig thingie things
    thingy uhm um umm usual wait we_ll_see well whatever whatnot whatsit
    where_was_i whoa yeah yep you_know yous yup`,
  self: `i im ive me mine my myself our ourselves us we weve`,
  possessive: `her his its my our own their`,
  article: {
    definite: `that the`,
    indefinite: `a an`,
  },
  copula: `are is s was were`,
  auxiliary: `be been had has have ve`,
  negation: `
    aint arent cannot cant couldnt didnt doesnt dont hadnt hasnt havent isnt
    never no nor not not_yet nothing shouldnt wasnt werent without wont
    wouldnt`,
  and: `and n plus`,
  of: `of worth_of`,
  from: `from out_of`,
  to: `into onto to`,
  in: `in`,
  for: `for`,
  with: `holding using w w_/ with`,
  at: `at`,
  on: `on`,
  place: `
    above at behind below beside in inside kept next_to on under underneath
    with`,
  about: `
    about almost already also another approx approximately around barely
    exactly extra finally full good just least like maybe more more_than
    nearly only over roughly solid still whole ~`,
  tense: {
    past: `
      ate became been began bit blew bought broke brought built buyed came
      caught chose costed couldnt did didnt done drank drew drove dug eaten
      everything_worked_out fed fell felt flew forgot found froze gave given
      goed gone got grew had hadnt heard held hid hung it_all_worked_out
      it_worked it_worked_out ive kept knew led left lent lit lost made met
      paid paid_a_visit ran ridden rode said sang sat saw seen sended sent
      shot slept sold spent spent_some_time spent_the spent_time spoke stood
      stuck swam swum taken taught things_worked_out thought threw told took
      understood ve was wasnt went were werent weve woke won wore written
      wrote`,
    future: `
      am_on am_to are_on arranged booked booking can cant_wait comes coming
      due_for first_thing fixed_for flying getting going going_to gonna got_to
      gotta has_to have_to having heading hopefully
      i_(see|start|fly|leave|meet|sign|begin) im_on is_on ive_got lands
      leaving ll looking_forward m_on moved_to must must_be need_to needs_to
      planned postponed re_on remind rescheduled rostered s_got scheduled
      shall should should_be signed_up starts teaching to_be upcoming ve_got
      visits will will_be wont`,
    none: `
      based bed blessed bored called_the excited exhausted fasted feed
      fingers_crossed hundred iced indeed interested married mixed naked need
      overwhelmed red sacred scared seed shed speed stressed tired unlimited
      used_to wicked worried`,
  },
  modal: `
    about_to be going_to gonna got_to gotta has_to have_to ll may might must
    must_be need_to needs_to should should_be supposed_to to_be will will_be
    would yet_to`,
  between: `between`,
  correction: {
    surely: `
      correction i_mean i_meant make_that no_actually no_it_was no_sorry
      no_wait or_rather scratch_that sorry`,
    perhaps: `actually no wait`,
  },
  contrast: `although but however though whereas`,
  supposing: `if suppose supposing`,
  pronoun: {
    person: `he she`,
    thing: `it them`,
  },
};
