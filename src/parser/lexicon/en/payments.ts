import type {Vocabulary} from '../vocabulary';

export const PAYMENTS: Vocabulary = {
  generic: `
    bill class lesson membership pass seats shop shopping store subscription
    ticket tickets tix`,
  currency: {
    USD: `
      american_dollars buck bucks dolars dollar dollars dollers us_dollars`,
    GBP: `british_pounds pound pounds pounds_sterling quid sterling`,
    CHF: `franc francs stutz swiss_franc swiss_francs`,
    INR: `rs rs_. rupee rupees`,
    CAD: `canadian_dollars`,
    AUD: `aussie_dollars australian_dollars`,
    NZD: `kiwi_dollars new_zealand_dollars`,
    SEK: `kronor swedish_(kronor|crowns) swedish_krona`,
    NOK: `norwegian_krone norwegian_kroner`,
    DKK: `danish_krone danish_kroner`,
    HUF: `forint forints`,
    CZK: `czech_crowns koruna`,
    TRY: `lira turkish_lira`,
    NGN: `naira`,
    ILS: `shekels`,
    KRW: `korean_won`,
    SGD: `sing_dollars singapore_dollars`,
    MYR: `ringgit`,
    IDR: `rupiah`,
    VND: `dong`,
    ISK: `icelandic_kron(a|ur) kronur`,
    RUB: `rouble(|s) ruble(|s)`,
    UAH: `hryvnia(|s)`,
    PEN: `peruvian_soles`,
    PHP: `philippine_pesos`,
    ARS: `argentin(e|ian)_pesos`,
    CLP: `chilean_pesos`,
    COP: `colombian_pesos`,
    MXN: `mexican_pesos`,
    MAD: `moroccan_dirham(|s)`,
    EGP: `egyptian_pounds`,
    HKD: `hong_kong_dollars`,
    JPY: `japanese_yen`,
    THB: `thai_baht`,
    PLN: `polish_zloty zlotys`,
    RSD: `serbian_dinars`,
    KES: `kenyan_shillings ksh kshs`,
    'KES TZS UGX': `shilling(|s)`,
  },
  currencyLetter: {
    ZAR: `r`,
    NGN: `n`,
    PHP: `p`,
  },
  cent: {
    GBP: `p pence`,
    any: `pennies penny`,
  },
  banknote: {
    5: `fiver`,
    10: `tenner`,
  },
  each: `a_head a_piece a_pop apiece ea each each_way per_head per_person pp`,
  per: `
    a_(litre|liter|gallon|kilo|night|bottle|pint|ticket)
    per_(litre|liter|gallon|kilo|kg|pound|lb|hour|night|day|metre|meter|mile|km|unit|ticket|session|lesson)`,
  total: `
    all_in all_together altogether came_to comes_to in_all in_total my_half
    my_part my_share one_way round_trip that_makes total totalling which_makes`,
  asideNext: `
    balance before_discount before_tax budget discount down_from excluding
    full_price inc incl includes including instead_of leaving listed_at
    listed_for marked marked_down_from normally of_which originally priced_at
    rather_than reduced_from rrp saved saving tagged ticket_price usually
    with_a`,
  asidePrevious: `
    change cheaper coupon discount gross left off remaining saved voucher`,
  shared: `between_us split splitting went_halves`,
  spend: {
    paid: `
      auto_renewed autopay been_paid billed_me blew burned_through
      burnt_through came_out came_to cashapped charged chipped_in
      cleaned_(me|us)_out contributed cost costed coughed_up debit_order
      debit_went_off debited deducted dinged dished_out docked doled_out
      donated e_transferred ended_up_(paying|spending|costing) etransferred
      expended fined footed forked_out forked_over frittered get_paid gone_on
      gone_out got_charged got_paid got_ripped_off got_slugged got_stung
      gpayed had_to_(pay|spend|fork_out|shell_out) had_to_give has_gone
      hit_(me|us)_with i_pay i_spend invested knocked_(me|us)_back laid_out
      left_my_account lent loaned made_(me|us)_pay made_a_payment
      made_the_payment paid paid_back paid_in_(full|cash|advance) paid_off
      paid_through_the_nose parted_with payed payment_made piad pitched_in
      plunked_down ran_(me|us) recharged relieved_me_of renewed repaid
      revoluted robbed_me_of set_(me|us)_back settled settled_up shelled_out
      shouted slugged spent splashed_out splurged sprung_for squandered
      stumped_up stung_me swiped taken_out_for there_goes tipped tithed
      treated upi_d venmo_d venmoed was_charged was_on_me wasted we_pay
      went_off went_out went_through went_thru worked_out_(at|to) zelled`,
    bought: `
      bought buyed copped filled_up grabbed had_to_buy had_to_get
      had_to_replace hired i_buy nabbed ordered picked_up preordered purchased
      rented restocked snagged stocked_up subscribed thrifted`,
    returned: `gave_back`,
    handed: `
      booked chucked dropped filled gave handed left lost paynow popped pulled
      put remitted sended sent slipped stuck threw took top_up topped_up topup
      transferred tucked wired`,
  },
  give: `
    bunged cashapped chipped_in contributed coughed_up e_transfer
    e_transferred etransfer etransferred forked_over gave gave_back gifted
    given handed interac left lent loaned paid paid_back payed payment paynow
    paypalled pitched_in remitted repaid revoluted sended sent settled
    settled_up shelled_out slipped stumped_up tipped transferred venmo_d
    venmoed wired zelle zelled`,
  repay: `gave_back paid_back repaid settled_up`,
  arrival: `received`,
  toMe: {
    after: `me us`,
  },
  receive: {
    surely: `
      (i|we)_(was|were)_(given|gifted|awarded|sent|refunded|reimbursed)
      been_(given|awarded) been_paid borrowed brought_home brought_in
      came_(my|our)_way came_to_(me|us) cashed cashed_in clawed_back credited
      earned fetched flogged gave_me_back gave_us_back get_paid give_me_back
      got_given got_paid got_sent got_wired i_was_paid inherited
      loan_(dropped|landed|came_in|came_through) maintenance_loan money_in
      netted offloaded paid_(me|us)_back paid_in paid_into paid_out paid_up
      pawned payday pocketed pulled_in raked_in received recouped refunded
      reimbursed resold richer sold
      student_loan_(dropped|landed|came_in|came_through|is_in) took_home
      took_in was_given was_handed were_given`,
    perhaps: `
      arrived back came came_in came_through cleared collected come_in
      come_through deposited found gone_in got hit landed made went_in won`,
  },
  transfer: {
    move: `
      cashed_out converted exchanged move moved put_away shifted stashed swept
      switched transfer transferred xfer`,
    internal: `
      between_(my|our)_accounts between_accounts internal_transfer put_aside
      set_aside`,
    withdraw: `
      (from|out_of)_the_(machine|wall) bank_machine cash_machine cash_out
      cash_point cash_withdrawal cashpoint drew_out got_out hole_in_the_wall
      took_out withdraw withdrawal withdrawn withdrew`,
    deposit: `
      banked cash_in deposited funded loaded lodged ricarica top_up topped_up
      topup`,
  },
  outward: `out`,
  wallet: {
    account: `
      acc account acct bank bank_account biz_(account|acct) brokerage
      business_acc business_account cash_app cashapp chase checking chequing
      current current_account current_acct eftpos_(account|acct)
      everyday_account gcash joint_account joint_acct m_pesa main_account
      main_acct mpesa paytm personal_acc personal_account salary_account
      spending_account wells_fargo`,
    savings: `
      401_k cpf credit_union emergency_fund epf fixed_deposit help_to_save
      high_yield holiday_fund hysa investment_account ira isa kiwisaver
      lifetime_isa money_market pension_pot piggy_bank pillar pillar_3_a pot
      ppf premium_bonds rainy_day_fund roth rrsp saver saving_account savings
      savings_acct savings_pot sinking_fund sipp t_f_s_a tax_pot tax_savings
      tax_savings_account tfsa tsp vault`,
    card: `card cc credit_card debit debit_card travel_card`,
    cash: `petty_cash purse wallet`,
  },
  owed: {
    out: `
      behind_on_(the|my) behind_with_(the|my) have_to_pay i_owed in_arrears
      must_pay need_paying needs_paying owe owing pay pay_back payable paying
      repay sent_(a|the|their|its)_bill to_pay wants_paying we_owed`,
    in: `
      (has|have|needs)_to_(give|pay|return|refund)_(me|us) am_owed
      is_owed_to_me m_owed owe_(me|us) owed_(me|us) owes owes_(me|us) re_owed
      repay_me still_owed still_owes to_be_refunded
      yet_to_(repay|pay_me|refund)`,
    either: `
      awaiting due expecting iou last_date not_yet outstanding overdue pending
      renews unpaid waiting_for waiting_on will_renew yet_to`,
  },
  unspent: {
    surely: `
      (goes|going|is_going|go)_up_to (has|have)_gone_up_to almost_bought
      almost_got almost_paid almost_spent apparently approved_for are_asking
      asked asking back_in_the_day balance_is can_not_afford cant_afford
      cant_justify cheaper_at cheapest costs could_get could_have
      daylight_robbery declined didnt_buy didnt_get didnt_order eyeing
      eyeing_up free_(delivery|shipping)_over go_for go_on_sale goes_for
      goes_on_sale going_for gone_up i_need_(about|around|another) i_want_is
      if_i in_my_(basket|cart) in_the_window is_it_worth is_now
      is_supposed_to_be jackpot just_looking just_to_note left_in
      left_it_(on|in|at)_the left_it_there left_them_(on|in|at)_the listed_at
      looking_for_(about|around) lusting maybe_later might_(buy|get)
      nearly_bought nearly_spent net_worth no_chance no_thanks
      not_(getting|paying_that) not_buying not_pulling_the_trigger on_my_list
      only_looked out_of_(budget|my_budget) price_of price_rise priced
      priced_at prices quoted_me raise re_looking_for refused_to_pay remaining
      retails rumoured saving_up sell_for selling_for sells_for shop_window
      should_i sleep_on_it so_i_remember spending_(cap|limit) start_from
      starting_from starts_from tagged_at tempted they_want
      thinking_(about|of) thinking_it_over ticketed_at to_buy too_dear
      too_expensive too_much too_pricey too_steep turned_down
      used_to_(cost|be) valued wait_for_(a|the)_sale wait_for_black_friday
      wait_for_sale waiting_for_(a|the)_sale waiting_for_sale
      want_(it|them|one) want_for wanted_for was_about_to was_going_to_buy
      went_up when_i_was_(young|a_kid|a_girl|a_boy|little) will_cost
      will_think window_shopping wish_list wishlist word_is worth would_be
      would_cost would_have would_set_(me|us)_back`,
    perhaps: `
      are balance budget buy charge charges hmm hmmm is limit listed maybe
      noticed offer offered on_offer on_sale one_day price reached reckon
      reckons saw says seen someday spotted thinking wants`,
  },
  money: {
    2: `
      budget debt deposit expense expenses fee fees finances fund funds loan
      money payment price profit put_away revenue save saved saving spending
      tip turnover`,
  },
  bill: `
    bill bills car_note contribution council_tax direct_debit dues installment
    instalment insurance licence license mortgage premium rates rent repayment
    statement subscription tax taxes tuition_fees`,
  loan: `borrow borrowed lend lent loan loaned`,
  own: `business joint main personal`,
  offer: `est listed offer offered offering offers`,
  payer: `
    agency boss buyer client clients company contractor customer customers
    employer guest guests insurer lodger mart passenger publisher pupil
    student tenant`,
  take: `drew got grabbed pulled took`,
  secondHand: `
    auction buyer carousell collector craigslist dealer depop ebay got_rid_of
    gumtree kijiji marketplace old olx outgrown poshmark unwanted vinted
    wallapop`,
  outcome: {
    worse: `out_of_pocket poorer worse_off`,
    better: `ahead back up`,
  },
  stranger: `bloke chap guy lady man somebody someone stranger woman`,
  gaining: {
    made: `made`,
    won: `won`,
  },
};
