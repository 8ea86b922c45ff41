import type {Vocabulary} from '../vocabulary';

export const INCOME: Vocabulary = {
  income: {
    salary: `
      advance_on_pay back_pay back_wages backpay basic_pay biweekly_pay
      direct_dep direct_deposit final_pay fortnightly_pay gross_pay
      holiday_pay leave_loading month_pay monthly_pay my_check my_pay net_pay
      overtime_paid overtime_pay pay_check pay_cheque pay_is_in pay_packet
      pay_received pay_s_in pay_slip pay_stub paycheck paycheque payday
      payroll payrun payslip paystub penalty_rates per_diem redundancy
      redundancy_money redundancy_pay remuneration salary salery severance
      shift_allowance shift_pay stipend take_home take_home_pay vacation_pay
      wage wage_packet wages weekly_pay`,
    bonus: `bonus commission`,
    tips: `gratuities tip_jar tip_out tip_pool tip_share tips tronc`,
    pension: `
      abstudy age_pension allowance_payment annuity attendance_allowance
      austudy baby_bonus benefit benefits bereavement_payment c_p_p
      carbon_rebate carer_payment carer_s_allowance carers_allowance ccb
      centrelink child_benefit child_tax_credit children_s_allowance
      childrens_allowance cold_weather_payment cpf_payout cpp disability
      disability_check dla dole dwp ebt ei_payment esa family_allowance
      family_tax_benefit food_stamps fuel_allowance gis government_payout
      govt_payout gst_credit gst_rebate housing_benefit illness_benefit
      income_support jobseeker jobseekers jsa mat_pay maternity_allowance
      maternity_pay newstart oas odsp old_age_pension old_age_security
      parental_leave_pay parenting_payment paternity_pay pension
      pension_credit pip pm_kisan rent_assistance sick_pay smp snap_benefits
      social_security social_welfare ssdi ssi ssp state_pension stimulus
      student_allowance studylink subsidy super_payment superannuation
      survivor_benefit tanf tax_credit(|s) trillium unemployment
      universal_credit va_check va_disability warm_home_discount welfare wic
      widow_s_pension winter_fuel workers_comp working_family_payment
      youth_allowance`,
    refund: `
      back_(in|into|to)_(my|the)_account back_from back_on_(my|the)_card
      bond_back bottle_deposit bottle_return cash_back cashback chargeback
      claim_payout clawed_back compensation credit_note credited_back
      credited_me_back delay_repay deposit_back deposit_returned expense_claim
      expenses_back expenses_claim expenses_repaid gave_me_back gave_us_back
      give_me_back goodwill_payment got_back insurance_claim insurance_payout
      medicare_rebate mileage_claim money_back overpayment paid_(me|us)_back
      price_adjustment rebate recouped refnd refnded refund refunded reimb
      reimbursed reimbursement returned reversal store_credit tax_back
      tax_return warranty_claim`,
    sales: `
      car_boot consignment_payout depop_sale ebay_sale etsy_sale fetched
      flogged garage_sale honesty_box marketplace_sale offloaded pawn_shop
      pawnbroker pawned poshmark_sale raddiwala resold scrap scrap_yard
      scrapyard sold trade_in vinted_sale went_on_ebay went_on_vinted
      yard_sale`,
    interest: `interest`,
    dividends: `distribution dividend dividends`,
    investments: `
      airbnb_income airbnb_payout bond_matured capital_gain capital_gains
      coupon coupon_payment feed_in_tariff gilts lodger lodger_s_rent matured
      premium_bonds rent_received rental_income rental_payment rental_yield
      rented_out renting_out savings_bond savings_interest solar_export
      solar_feed_in staking staking_rewards t_bill tenant treasury
      treasury_bond unit_trust(|s)`,
    work: `
      ad_revenue adsense appearance_fee behind_the_chair book_advance
      booking_fee busking cash_job commission_paid consulting_fee counter_sale
      counter_sales day_s_pay day_s_takings doordashed doordashing
      driving_(uber|lyft|for_uber) earned earnings fares_today final_draw
      fiverr freelance freelance_pay gig_fee gig_money honorarium invoice_paid
      lesson_money market_takings milk_check milk_cheque odd_jobs
      patreon_payout payout progress_payment residuals retainer_paid royalties
      royalty session_fee side_gig side_hustle speaking_fee sponsors
      sponsorship_money stream_donations takings took_home took_in
      tutoring_money twitch_payout ubering upwork wedding_gig`,
    gifts: `
      bequest birthday_money christmas_money gift_money inheritance inherited
      legacy_of wedding_money`,
    other: `
      alimony bursary child_maintenance child_support class_action grant
      income jury_pay loan_(dropped|landed|came_in|came_through) loan_payout
      lottery_win lotto_win maintenance_loan nsfas prize prize_money
      raffle_prize referral_bonus scholarship scratchcard_win sign_up_bonus
      signup_bonus student_loan_(dropped|landed|came_in|came_through|is_in)
      sweepstake_win switching_bonus windfall winnings`,
  },
};
