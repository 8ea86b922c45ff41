import type {Vocabulary} from '../vocabulary';

export const SPENDING_BILLS: Vocabulary = {
  expense: {
    electricity: `
      electric electric_bill electricity electricity_bill energy energy_bill
      hydro leccy meter_top_up power_bill`,
    heating: `
      briquettes coal cylinder firewood gas_bill gas_cylinder heating
      heating_oil kerosene logs lpg_cylinder peat propane turf`,
    water: `sewer water_bill water_rates`,
    phone: `
      airtime cell_bill data_bundle data_pack data_plan data_top_up esim
      landline mobile mobile_bill mobile_data mobile_plan phone_bill
      phone_contract phone_credit phone_load phone_plan prepaid_plan recharge
      roaming sim`,
    internet: `broadband fibre internet wi_fi wifi`,
    insurance: `
      car_cover contents_cover contents_insurance funeral_cover funeral_policy
      gap_cover home_insurance insurance liability life_insurance
      phone_insurance renters_insurance`,
    fees: `
      account_fee annual_fee atm_fee bank_charge bank_fee bank_fees card_fee
      card_interest credit_card_interest foreign_transaction_fee
      interest_charge late_fee loan_interest monthly_fee mortgage_interest
      overdraft overdraft_interest service_fee transfer_fee wire_fee`,
    bills: `
      alarm_monitoring bin_charges bins broadband_bill broadcasting_fee
      cable_bill cable_tv council_rates credit_card_bill credit_card_fee
      credit_card_payment debt_payment debt_repayment direct_debit emi garbage
      home_phone line_rental loan loan_payment loan_repayment payment_plan
      po_box refuse_collection serafe sewage standing_charge standing_order
      television_licence trash_pickup tv_licence tv_package utilities utility
      utility_bill visa_bill waste_collection`,
    taxes: `
      ato birth_certificate car_registration_tax council_tax court_fee cra
      customs customs_duty dbs dog_licence estimated_tax estimated_taxes
      excise green_card_fee gst gst_payment id_card immigration_fee
      import_duty income_tax land_tax lpt national_insurance notarised notary
      passport_photos passport_renewal paye payroll_tax permit_fee
      police_check property_tax quarterly_tax residence_permit
      revenue_commissioners sales_tax sars self_assessment stamp_duty tax
      tax_bill taxes tv_tax vat visa_extension work_permit`,
    fines: `
      a_fine citation fined late_return library_fine parking_fine
      parking_ticket pcn penalty speeding_fine speeding_ticket the_fine
      traffic_ticket`,
    other: `funeral lawyer legal_fees pension_contribution solicitor`,
  },
  shop: {
    bills: `subscription water`,
    other: `tip`,
  },
};
