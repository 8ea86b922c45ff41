import type {Vocabulary} from '../vocabulary';

export const INCOME: Vocabulary = {
  income: {
    salary: `
      back_pay holiday_pay month_pay my_pay net_pay overtime_paid overtime_pay
      pay_check pay_received paycheck paycheque payday payroll payslip salary
      stipend take_home wage wages advance_on_pay basic_pay direct_deposit
      gross_pay monthly_pay pay_packet pay_slip payrun per_diem severance
      shift_allowance take_home_pay weekly_pay wage_packet`,
    bonus: `bonus commission`,
    tips: `tips`,
    pension: `
      allowance_payment annuity benefit benefits carer_s_allowance centrelink
      child_benefit children_s_allowance childrens_allowance disability dole
      dwp ei_payment family_allowance government_payout govt_payout jobseekers
      mat_pay maternity_allowance maternity_pay paternity_pay pension pip
      sick_pay social_security ssdi ssi stimulus tax_credit(|s) unemployment
      universal_credit winter_fuel attendance_allowance bereavement_payment
      carers_allowance child_tax_credit disability_check ebt food_stamps
      fuel_allowance housing_benefit income_support jobseeker jsa
      medicare_rebate old_age_pension parental_leave_pay state_pension
      superannuation va_check va_disability welfare workers_comp
      youth_allowance austudy`,
    refund: `
      back_from cash_back cashback compensation deposit_back gave_me_back
      gave_us_back give_me_back got_back money_back paid_(me|us)_back rebate
      refund refunded reimbursed reimbursement returned tax_return chargeback
      deposit_returned expenses_back insurance_claim insurance_payout
      overpayment price_adjustment store_credit warranty_claim`,
    sales: `
      car_boot fetched flogged garage_sale payout resold scrap sold yard_sale
      consignment_payout depop_sale ebay_sale etsy_sale trade_in vinted_sale`,
    interest: `interest`,
    dividends: `distribution dividend dividends`,
    investments: `
      airbnb_payout capital_gains coupon gilts lodger premium_bonds
      rent_received rental_income savings_bond staking t_bill tenant treasury
      treasury_bond airbnb_income bond_matured capital_gain lodger_s_rent
      rental_payment savings_interest`,
    work: `
      ad_revenue adsense behind_the_chair busking day_s_takings earned
      earnings freelance gig_fee gig_money retainer_paid royalties royalty
      side_gig side_hustle sponsors sponsorship_money takings took_in
      tutoring_money appearance_fee booking_fee commission_paid consulting_fee
      day_s_pay fares_today freelance_pay honorarium lesson_money
      patreon_payout session_fee speaking_fee stream_donations twitch_payout
      upwork fiverr`,
    gifts: `birthday_money christmas_money inheritance inherited`,
    other: `
      bursary grant income loan_(dropped|landed|came_in|came_through)
      lottery_win maintenance_loan prize prize_money scholarship
      scratchcard_win student_loan_(dropped|landed|came_in|came_through|is_in)
      winnings loan_payout lotto_win raffle_prize`,
  },
};
