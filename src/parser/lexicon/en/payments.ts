import type {Vocabulary} from '../vocabulary';

export const PAYMENTS: Vocabulary = {
  currency: {
    USD: `dollar dollars buck bucks us_dollars`,
    GBP: `pound pounds quid sterling pounds_sterling`,
    CHF: `franc francs swiss_francs`,
    INR: `rupee rupees rs rs_.`,
    CAD: `canadian_dollars`,
    AUD: `australian_dollars aussie_dollars`,
    NZD: `new_zealand_dollars`,
    SEK: `kronor swedish_krona`,
    NOK: `norwegian_kroner`,
    DKK: `danish_kroner`,
    HUF: `forint forints`,
    CZK: `koruna czech_crowns`,
    TRY: `lira turkish_lira`,
    NGN: `naira`,
    ILS: `shekels`,
    KRW: `korean_won`,
    SGD: `singapore_dollars`,
    MYR: `ringgit`,
    IDR: `rupiah`,
    VND: `dong`,
  },
  cent: {
    GBP: `p pence`,
    any: `penny pennies`,
  },
  banknote: {
    5: `fiver`,
    10: `tenner`,
  },
  each: `each ea apiece a_piece a_pop a_head per_head per_person pp each_way`,
  per: `
    per_(litre|liter|gallon|kilo|kg|pound|lb|hour|night|day|metre|meter|mile|km|unit|ticket|session|lesson)
    a_(litre|liter|gallon|kilo|night|bottle|pint|ticket)`,
  total: `
    total in_total altogether all_in all_together in_all came_to comes_to
    totalling my_share my_half my_part one_way round_trip`,
  asideNext: `
    instead_of reduced_from down_from rrp usually normally saved saving
    discount originally marked_down_from rather_than full_price including incl
    inc balance leaving with_a budget marked listed_for ticket_price`,
  asidePrevious: `off discount change left cheaper saved remaining`,
  shared: `split splitting went_halves between_us`,
  spend: {
    paid: `
      paid payed spent cost costed charged billed_me debited set_(me|us)_back
      forked_out shelled_out splashed_out splurged blew coughed_up
      relieved_me_of stung_me came_to came_out went_out gone_out has_gone
      went_thru went_through autopay settled settled_up donated tipped renewed
      repaid paid_off paid_back fined treated lent loaned venmo_d venmoed
      zelled contributed chipped_in invested wasted deducted taken_out_for
      recharged shouted sprung_for stumped_up parted_with ran_(me|us)
      was_charged got_charged gone_on forked_over laid_out cashapped
      e_transferred etransferred upi_d gpayed i_pay we_pay i_spend
      had_to_(pay|spend|fork_out|shell_out) ended_up_(paying|spending|costing)
      was_on_me debit_went_off went_off debit_order`,
    bought: `
      bought purchased ordered picked_up grabbed snagged preordered rented
      hired subscribed filled_up i_buy buyed had_to_buy had_to_get
      had_to_replace`,
    handed: `
      gave sent put dropped chucked tucked handed slipped transferred wired
      took pulled left topped_up top_up booked filled threw stuck popped
      sended lost`,
  },
  give: `
    paid payed gave given sent transferred wired handed slipped tipped lent
    loaned repaid venmo_d venmoed zelled gifted left settled bunged cashapped
    e_transferred etransferred paypalled sended payment`,
  toMe: {
    after: `me us`,
  },
  receive: {
    surely: `
      received earned sold refunded reimbursed credited got_paid get_paid
      been_paid i_was_paid paid_in paid_out paid_into inherited cashed
      pocketed paid_(me|us)_back netted payday flogged paid_up raked_in
      pulled_in brought_in fetched resold
      loan_(dropped|landed|came_in|came_through) maintenance_loan
      student_loan_(dropped|landed|came_in|came_through|is_in) give_me_back
      gave_me_back gave_us_back took_in borrowed`,
    perhaps: `
      got won found made came_in come_in came_through come_through went_in
      gone_in landed arrived hit cleared deposited collected came back`,
  },
  transfer: {
    move: `
      moved move transferred transfer xfer shifted swept switched stashed
      put_away put_aside set_aside exchanged converted`,
    withdraw: `
      withdrew withdrawal withdrawn withdraw cashpoint cash_machine cash_point
      took_out drew_out got_out cash_out hole_in_the_wall`,
    deposit: `
      deposited topped_up top_up topup loaded lodged banked ricarica cash_in`,
  },
  wallet: {
    account: `
      account acct bank current current_account checking chequing bank_account
      joint_account main_account chase wells_fargo brokerage salary_account
      everyday_account business_account personal_account joint_acct main_acct
      current_acct acc business_acc personal_acc gcash mpesa m_pesa paytm
      cash_app cashapp`,
    savings: `
      savings saving_account isa emergency_fund piggy_bank rainy_day_fund
      savings_pot pot vault roth ira hysa credit_union holiday_fund tfsa
      t_f_s_a rrsp 401_k money_market fixed_deposit pillar pillar_3_a
      pension_pot sipp ppf investment_account high_yield savings_acct
      tax_savings tax_savings_account tax_pot`,
    card: `card credit_card debit_card debit cc`,
    cash: `wallet purse petty_cash`,
  },
  owed: {
    out: `
      owe owing pay to_pay needs_paying need_paying payable have_to_pay
      must_pay pay_back paying wants_paying i_owed we_owed repay`,
    in: `
      owes_(me|us) owe_(me|us) still_owes owes to_be_refunded owed_(me|us)
      am_owed m_owed re_owed still_owed is_owed_to_me
      yet_to_(repay|pay_me|refund) repay_me`,
    either: `
      unpaid outstanding overdue due waiting_on waiting_for awaiting pending
      expecting not_yet yet_to iou renews will_renew`,
  },
  unspent: {
    surely: `
      costs priced priced_at would_cost will_cost would_be going_for
      selling_for asking retails worth not_pulling_the_trigger not_buying
      didnt_buy didnt_get too_expensive too_pricey too_much tempted wishlist
      wish_list thinking_(about|of) might_(buy|get) price_of prices apparently
      if_i so_i_remember to_buy valued jackpot waiting_for_(a|the)_sale
      maybe_later cant_afford only_looked just_looking didnt_order
      thinking_it_over left_it_there sells_for sell_for goes_for go_for
      listed_at quoted_me are_asking they_want just_to_note shop_window
      in_the_window would_set_(me|us)_back eyeing eyeing_up lusting
      window_shopping cheaper_at cheapest looking_for_(about|around)
      re_looking_for want_for i_want_is wanted_for raise reached balance_is
      left_in remaining net_worth is_now went_up gone_up asked almost_bought
      nearly_bought nearly_spent almost_spent almost_got almost_paid
      go_on_sale goes_on_sale could_get could_have would_have was_going_to_buy
      was_about_to`,
    perhaps: `
      saw seen spotted noticed charges charge price buy on_sale on_offer
      offered offer wants budget balance limit says is are maybe someday
      one_day`,
  },
  money: {
    2: `
      money payment expense expenses spending price funds fund debt loan
      finances budget turnover revenue profit save saved saving put_away
      deposit fee fees tip`,
  },
  bill: `
    bill bills rent mortgage council_tax insurance tax taxes premium
    instalment installment repayment licence license tuition_fees subscription
    rates contribution statement dues direct_debit`,
  payer: `
    client clients customer customers employer boss company tenant lodger
    pupil student buyer agency contractor publisher insurer guest guests
    passenger mart`,
  client: `client customer`,
  paperwork: {
    quote: `
      quote quoted quotes estimate quotation proposal bid tender day_rate
      retainer priced_up tendered waiting_on_an_answer offer_to sent_offer
      an_offer put_in_an_offer made_an_offer counteroffer counter_offer
      asking_price my_rate fee_proposal proposed costed_at ballpark
      contract_worth deal_worth pitched priced_a priced_the quoting
      told_the_(customer|client)`,
    invoice: `invoice invoiced invoices billed inv`,
  },
  dealing: `
    meeting call demo pitch presentation report contract deck brief draft logo
    website project job proofs mockups send sent deliver delivered`,
  income: {
    salary: `
      salary wages wage paycheck paycheque pay_check payslip payroll payday
      my_pay overtime_pay stipend back_pay holiday_pay month_pay pay_received
      net_pay take_home`,
    bonus: `bonus commission`,
    tips: `tips`,
    pension: `
      pension benefit benefits child_benefit universal_credit social_security
      allowance_payment unemployment dole pip jobseekers tax_credit(|s)
      annuity winter_fuel maternity_pay disability children_s_allowance
      childrens_allowance family_allowance carer_s_allowance centrelink dwp
      ssi ssdi ei_payment mat_pay maternity_allowance paternity_pay sick_pay`,
    refund: `
      refund refunded reimbursed reimbursement rebate cashback cash_back
      money_back returned compensation paid_(me|us)_back tax_return back_from
      deposit_back give_me_back gave_me_back gave_us_back got_back`,
    sales: `
      sold payout garage_sale yard_sale car_boot flogged fetched resold scrap`,
    interest: `interest`,
    dividends: `dividend dividends distribution`,
    investments: `
      premium_bonds rental_income capital_gains tenant lodger coupon staking
      rent_received airbnb_payout treasury t_bill gilts treasury_bond
      savings_bond`,
    work: `
      freelance royalties royalty earned earnings takings side_gig side_hustle
      sponsors sponsorship_money gig_money gig_fee ad_revenue adsense busking
      tutoring_money day_s_takings retainer_paid took_in`,
    gifts: `birthday_money christmas_money inheritance inherited`,
    other: `
      winnings prize prize_money scholarship grant bursary income
      loan_(dropped|landed|came_in|came_through) maintenance_loan lottery_win
      scratchcard_win student_loan_(dropped|landed|came_in|came_through|is_in)`,
  },
  take: `took pulled drew got grabbed`,
  plain: `motel_6 super_8 worth_it worth_every well_worth coupons coupon`,
  person: `mil fil`,
  tense: {
    future: `teaching first_thing`,
  },
};
