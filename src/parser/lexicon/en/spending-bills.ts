import type {Vocabulary} from '../vocabulary';

export const SPENDING_BILLS: Vocabulary = {
  expense: {
    electricity: `
      electric electric_bill electric_key electric_meter electricity
      electricity_bill energy energy_bill hydro iberdrola leccy lecky
      meter_top_up nepa power_bill power_top_up`,
    heating: `
      anthracite briquettes butane coal cylinder firewood gas_and_electric
      gas_and_electricity gas_and_leccy gas_bill gas_bottle gas_cylinder
      gas_meter gas_top_up heating heating_oil kerosene logs lpg_cylinder
      natural_gas oil_delivery oil_top_up paraffin peat propane turf
      wood_pellets`,
    water: `
      sewer sewerage wastewater water_bill water_charges water_company
      water_rates water_tanker`,
    phone: `
      airtime cell_bill cell_phone_bill cell_plan data_bundle data_pack
      data_plan data_top_up esim landline mobile_bill mobile_data mobile_plan
      phone_bill phone_contract phone_credit phone_load phone_plan
      phone_top_up postpaid prepaid_plan recharge roaming sim telephone`,
    internet: `broadband fibre internet wi_fi wifi`,
    insurance: `
      car_cover car_ins contents_cover contents_insurance funeral_cover
      funeral_policy gap_cover home_insurance income_protection insurance
      liability lic life_assurance life_cover life_insurance phone_insurance
      renters_ins renters_insurance term_plan`,
    fees: `
      (card|loan|overdraft)_interest account_fee annual_fee atm_fee
      bank_charge bank_fee bank_fees card_fee card_interest convenience_fee
      credit_card_interest foreign_transaction_fee fx_fee interest_charge
      late_fee loan_interest maintenance_fee monthly_fee mortgage_interest nsf
      overdraft overdraft_interest processing_fee service_fee surcharge
      transfer_fee wire_fee`,
    bills: `
      alarm_monitoring bin_charges bin_collection bins broadband_bill
      broadcasting_fee cable_bill cable_tv catalogue_payment cloud_storage
      council_rates credit_card_bill credit_card_fee credit_card_minimum
      credit_card_payment debt_payment debt_repayment direct_debit dth emi
      garbage garden_waste green_bin home_phone line_rental loan loan_payment
      loan_repayment minimum_payment payday_loan payment_plan po_box
      refuse_collection satellite_tv serafe sewage standing_charge
      standing_order student_debt television_licence trash_pickup
      trash_service tv_licence tv_license tv_package utilities utility
      utility_bill visa_bill waste_collection`,
    taxes: `
      aadhaar apostille ato autonomo bas biometrics birth_certificate
      building_permit capital_gains_tax car_registration_tax citizenship
      council_tax county_treasurer court_fee cra customs customs_duty dbs_check
      death_certificate dog_licence estimated_tax estimated_taxes excise
      green_card_fee gst gst_payment house_tax hst id_card immigration_fee
      import_duty income_tax inheritance_tax inland_revenue land_tax levy lpt
      marriage_licence marriage_license national_insurance naturalisation
      naturalization notarised notary pan_card passport_photos
      passport_renewal paye payroll_tax permit_fee planning_permission
      police_check probate property_tax prsi quarterly_tax residence_permit
      revenue_commissioners road_fund sales_tax sars self_assessment
      social_security_contribution stamp_duty tax tax_bill taxes taxman tds
      tv_tax usc vat visa_extension work_permit`,
    fines: `
      a_fine bus_lane challan citation clamping demerit fined impound
      infringement late_return parking_fine parking_ticket pcn penalty
      penalty_fare red_light_camera speed_camera speeding speeding_fine
      speeding_ticket the_fine traffic_ticket`,
    other: `
      attorney bail barrister conveyancing cremation funeral gravestone
      headstone lawyer legal_advice legal_fees mediator pension_contribution
      solicitor undertaker`,
  },
  shop: {
    bills: `subscription water`,
    other: `tip`,
    phone: `data mobile`,
  },
  generic: `tip`,
};
