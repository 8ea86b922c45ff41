import type {Vocabulary} from '../vocabulary';

export const INCOME: Vocabulary = {
  income: {
    salary: `
      back_pay holiday_pay month_pay my_pay net_pay overtime_paid overtime_pay
      pay_check pay_received paycheck paycheque payday payroll payslip salary
      stipend take_home wage wages`,
    bonus: `bonus commission`,
    tips: `tips`,
    pension: `
      allowance_payment annuity benefit benefits carer_s_allowance centrelink
      child_benefit children_s_allowance childrens_allowance disability dole
      dwp ei_payment family_allowance government_payout govt_payout jobseekers
      mat_pay maternity_allowance maternity_pay paternity_pay pension pip
      sick_pay social_security ssdi ssi stimulus tax_credit(|s) unemployment
      universal_credit winter_fuel`,
    refund: `
      back_from cash_back cashback compensation deposit_back gave_me_back
      gave_us_back give_me_back got_back money_back paid_(me|us)_back rebate
      refund refunded reimbursed reimbursement returned tax_return`,
    sales: `
      car_boot fetched flogged garage_sale payout resold scrap sold yard_sale`,
    interest: `interest`,
    dividends: `distribution dividend dividends`,
    investments: `
      airbnb_payout capital_gains coupon gilts lodger premium_bonds
      rent_received rental_income savings_bond staking t_bill tenant treasury
      treasury_bond`,
    work: `
      ad_revenue adsense behind_the_chair busking day_s_takings earned
      earnings freelance gig_fee gig_money retainer_paid royalties royalty
      side_gig side_hustle sponsors sponsorship_money takings took_in
      tutoring_money`,
    gifts: `birthday_money christmas_money inheritance inherited`,
    other: `
      bursary grant income loan_(dropped|landed|came_in|came_through)
      lottery_win maintenance_loan prize prize_money scholarship
      scratchcard_win student_loan_(dropped|landed|came_in|came_through|is_in)
      winnings`,
  },
};
