import type {Vocabulary} from '../vocabulary';

export const PAYMENTS: Vocabulary = {
  generic: `
    bill class lesson membership pass seats shop shopping store subscription
    ticket tickets tix`,
  currency: {
    USD: `buck bucks dollar dollars us_dollars`,
    GBP: `pound pounds pounds_sterling quid sterling`,
    CHF: `franc francs swiss_francs`,
    INR: `rs rs_. rupee rupees`,
    CAD: `canadian_dollars`,
    AUD: `aussie_dollars australian_dollars`,
    NZD: `new_zealand_dollars`,
    SEK: `kronor swedish_(kronor|crowns) swedish_krona`,
    NOK: `norwegian_krone norwegian_kroner`,
    DKK: `danish_krone danish_kroner`,
    HUF: `forint forints`,
    CZK: `czech_crowns koruna`,
    TRY: `lira turkish_lira`,
    NGN: `naira`,
    ILS: `shekels`,
    KRW: `korean_won`,
    SGD: `singapore_dollars`,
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
    KES: `kenyan_shillings ksh`,
    'KES TZS UGX': `shilling(|s)`,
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
    my_part my_share one_way round_trip total totalling`,
  asideNext: `
    balance budget discount down_from full_price inc incl including instead_of
    leaving listed_for marked marked_down_from normally originally rather_than
    reduced_from rrp saved saving ticket_price usually with_a`,
  asidePrevious: `change cheaper discount left off remaining saved`,
  shared: `between_us split splitting went_halves`,
  spend: {
    paid: `
      autopay been_paid billed_me blew came_out came_to cashapped charged
      chipped_in contributed cost costed coughed_up debit_order debit_went_off
      debited deducted donated e_transferred
      ended_up_(paying|spending|costing) etransferred fined forked_out
      forked_over get_paid gone_on gone_out got_charged got_paid gpayed
      had_to_(pay|spend|fork_out|shell_out) has_gone i_pay i_spend invested
      laid_out lent loaned made_a_payment made_the_payment paid paid_back
      paid_off parted_with payed payment_made ran_(me|us) recharged
      relieved_me_of renewed repaid set_(me|us)_back settled settled_up
      shelled_out shouted spent splashed_out splurged sprung_for stumped_up
      stung_me taken_out_for tipped treated upi_d venmo_d venmoed was_charged
      was_on_me wasted we_pay went_off went_out went_through went_thru zelled`,
    bought: `
      bought buyed filled_up grabbed had_to_buy had_to_get had_to_replace
      hired i_buy ordered picked_up preordered purchased rented snagged
      subscribed`,
    handed: `
      booked chucked dropped filled gave handed left lost popped pulled put
      sended sent slipped stuck threw took top_up topped_up topup transferred
      tucked wired`,
  },
  give: `
    bunged cashapped chipped_in contributed e_transferred etransferred gave
    gifted given handed left lent loaned paid payed payment paypalled repaid
    sended sent settled slipped tipped transferred venmo_d venmoed wired
    zelled`,
  toMe: {
    after: `me us`,
  },
  receive: {
    surely: `
      been_paid borrowed brought_in cashed credited earned fetched flogged
      gave_me_back gave_us_back get_paid give_me_back got_paid i_was_paid
      inherited loan_(dropped|landed|came_in|came_through) maintenance_loan
      money_in netted paid_(me|us)_back paid_in paid_into paid_out paid_up
      payday pocketed pulled_in raked_in received refunded reimbursed resold
      sold student_loan_(dropped|landed|came_in|came_through|is_in) took_in`,
    perhaps: `
      arrived back came came_in came_through cleared collected come_in
      come_through deposited found gone_in got hit landed made went_in won`,
  },
  transfer: {
    move: `
      cashed_out converted exchanged move moved put_aside put_away set_aside
      shifted stashed swept switched transfer transferred xfer`,
    withdraw: `
      cash_machine cash_out cash_point cashpoint drew_out got_out
      hole_in_the_wall took_out withdraw withdrawal withdrawn withdrew`,
    deposit: `
      banked cash_in deposited loaded lodged ricarica top_up topped_up topup`,
  },
  wallet: {
    account: `
      acc account acct bank bank_account brokerage business_acc
      business_account cash_app cashapp chase checking chequing current
      current_account current_acct everyday_account gcash joint_account
      joint_acct m_pesa main_account main_acct mpesa paytm personal_acc
      personal_account salary_account wells_fargo`,
    savings: `
      401_k cpf credit_union emergency_fund epf fixed_deposit high_yield
      holiday_fund hysa investment_account ira isa money_market pension_pot
      piggy_bank pillar pillar_3_a pot ppf rainy_day_fund roth rrsp
      saving_account savings savings_acct savings_pot sipp t_f_s_a tax_pot
      tax_savings tax_savings_account tfsa tsp vault`,
    card: `card cc credit_card debit debit_card`,
    cash: `petty_cash purse wallet`,
  },
  owed: {
    out: `
      have_to_pay i_owed must_pay need_paying needs_paying owe owing pay
      pay_back payable paying repay to_pay wants_paying we_owed`,
    in: `
      am_owed is_owed_to_me m_owed owe_(me|us) owed_(me|us) owes owes_(me|us)
      re_owed repay_me still_owed still_owes to_be_refunded
      yet_to_(repay|pay_me|refund)`,
    either: `
      awaiting due expecting iou not_yet outstanding overdue pending renews
      unpaid waiting_for waiting_on will_renew yet_to`,
  },
  unspent: {
    surely: `
      almost_bought almost_got almost_paid almost_spent apparently are_asking
      asked asking balance_is cant_afford cheaper_at cheapest costs could_get
      could_have didnt_buy didnt_get didnt_order eyeing eyeing_up go_for
      go_on_sale goes_for goes_on_sale going_for gone_up i_want_is if_i
      in_the_window is_now jackpot just_looking just_to_note left_in
      left_it_there listed_at looking_for_(about|around) lusting maybe_later
      might_(buy|get) nearly_bought nearly_spent net_worth not_buying
      not_pulling_the_trigger only_looked price_of priced priced_at prices
      quoted_me raise re_looking_for reached remaining retails sell_for
      selling_for sells_for shop_window so_i_remember tempted they_want
      thinking_(about|of) thinking_it_over to_buy too_expensive too_much
      too_pricey valued waiting_for_(a|the)_sale want_for wanted_for
      was_about_to was_going_to_buy went_up will_cost window_shopping
      wish_list wishlist worth would_be would_cost would_have
      would_set_(me|us)_back`,
    perhaps: `
      are balance budget buy charge charges is limit maybe noticed offer
      offered on_offer on_sale one_day price saw says seen someday spotted
      wants`,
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
  payer: `
    agency boss buyer client clients company contractor customer customers
    employer guest guests insurer lodger mart passenger publisher pupil
    student tenant`,
  take: `drew got grabbed pulled took`,
};
