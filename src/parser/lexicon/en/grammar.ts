import type {Vocabulary} from '../vocabulary';

export const GRAMMAR: Vocabulary = {
  stop: `
    the a an and or but so if then than that this these those there here of to
    in on at by for with from into onto off out up down over under about
    around after before since until till til while when where which who whom
    whose what why how as because bc cos cause though although i me my mine we
    us our ours you your he him his she her hers it its they them their myself
    ourselves himself herself themselves itself am is are was were be been
    being do does did done have has had having will would shall should can
    could may might must s ll ve re d m im ive youre theyre weve thats theres
    whats hes shes not no yes very too also just only even still yet again all
    any some each every both few more most much many other another such own
    same via per w n plus through thru during without within between against
    along across behind near past towards toward upon inside outside now ever
    never always often sometimes once twice back away else like get getting go
    going goes let lets lot lots bit quite rather really pretty something
    anything nothing everything someone anyone everyone somebody everybody
    nobody gonna`,
  filler: `
    um umm er erm uhm yeah yep yup nope nah right well so anyway basically
    actually honestly tbh idk dunno whatever maybe perhaps stuff thing things
    thingy thingie thingamajig whatsit usual hang_on hold_on wait never_mind
    nevermind nvm misc miscellaneous hello hi hey testing you_know i_mean
    kind_of sort_of as_before same_again as_above ditto please fine sure
    alright whatnot later we_ll_see let_me_think where_was_i not_sure tbd tbc
    one_sec forget_it scratch_that ah_sure grand_so go_on yous oops huh whoa
    is_this_thing_(on|working) is_it_(on|working|recording) can_you_hear_me
    is_this_(on|working|recording)`,
  self: `i me my mine we us our im ive myself ourselves weve`,
  possessive: `my our his her their own`,
  article: {
    definite: `the that`,
    indefinite: `a an`,
  },
  copula: `is are s was were`,
  auxiliary: `have has had ve be been`,
  negation: `
    not no never didnt dont doesnt havent hasnt hadnt wasnt werent isnt arent
    wont wouldnt cant cannot couldnt shouldnt without nor aint nothing not_yet`,
  and: `and n plus`,
  of: `of worth_of`,
  from: `from out_of`,
  to: `to into`,
  in: `in`,
  for: `for`,
  with: `with w w_/ using holding`,
  at: `at`,
  on: `on`,
  place: `
    in on under behind inside beside next_to at above below underneath with
    kept`,
  about: `
    about around roughly approx approximately nearly almost only just barely
    over more_than another more extra exactly like finally already still also
    least maybe full whole solid good ~`,
  tense: {
    past: `
      was were did had been went came got gave took made saw met ate drank ran
      swam rode drove flew slept woke felt found lost won bought sold paid
      spent sent left kept told said thought brought caught taught built broke
      wrote sang sat stood fell forgot heard held knew began became chose drew
      grew hung lent threw wore understood done gone seen taken given eaten
      written ridden swum spoke didnt wasnt werent hadnt couldnt ve ive weve
      hid dug fed led lit shot stuck blew bit froze sended buyed goed costed`,
    future: `
      will ll gonna going_to shall wont must should need_to needs_to have_to
      has_to got_to gotta to_be must_be will_be should_be booked booking
      scheduled planned arranged fixed_for rescheduled postponed moved_to
      upcoming cant_wait looking_forward coming going starts heading leaving
      flying having signed_up remind can getting due_for is_on are_on`,
    none: `
      tired bored excited red bed need speed feed seed indeed hundred shed
      sacred naked wicked iced married stressed worried scared interested
      overwhelmed blessed exhausted mixed used_to unlimited called_the based`,
  },
  modal: `
    will ll must should would might may gonna going_to need_to needs_to
    have_to has_to got_to gotta to_be be must_be will_be should_be yet_to
    about_to supposed_to`,
  between: `between`,
  correction: {
    surely: `
      no_sorry sorry no_wait i_mean make_that or_rather scratch_that
      correction no_actually i_meant no_it_was`,
    perhaps: `no actually wait`,
  },
  plain: `fix`,
  contrast: `but however though although whereas`,
};
