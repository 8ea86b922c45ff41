import type {Vocabulary} from '../vocabulary';

export const SPENDING_TRANSPORT: Vocabulary = {
  expense: {
    fuel: `
      charging diesel ev_charge ev_charging fill_up fuel full_tank gas
      gasoline petrol tank unleaded cng fuel_top_up gas_fill lpg
      premium_unleaded supercharging`,
    transit: `
      auto_fare autorickshaw bike_share boda bus bus_card bus_fare bus_pass
      bus_ticket cable_car clipper coach coach_ticket commute commuter_rail
      danfo day_pass deutschlandticket e_scooter ez_link ezlink fare ferry
      ferry_ticket go_card hop_card jeepney keke light_rail lrt matatu metro
      metro_card metro_fare metro_rail metro_ticket minibus month_ticket
      monthly_pass monthly_ticket mrt myki_card navigo night_bus off_peak
      okada orca rail rail_pass rail_ticket railcard railway return_ticket
      rickshaw scooter season_ticket shuttle sleeper_bus streetcar subway_fare
      subway_ticket suica train train_fare train_ticket tram tram_ticket
      transit transit_pass travel_card travel_pass travelcard tricycle_fare
      tube tuk_tuk water_taxi weekly_ticket airport_bus airport_train
      campus_bus ferry_fare metro_pass park_and_ride rail_fare train_pass
      tram_fare tube_fare`,
    taxi: `cab minicab rideshare taxi`,
    parking: `
      car_park parking parking_meter parking_permit valet airport_parking
      parking_garage parking_pass`,
    tolls: `congestion congestion_charge toll tolls ulez`,
    vehicle: `
      adblue air_filter alignment alloy alternator antifreeze axle
      battery_replacement bike_chain bike_lights bike_lock bike_pump
      bike_repair bike_service bike_tune_up brake_fluid brake_pads brakes
      breakdown_cover bumper cambelt car_battery car_detailing car_inspection
      car_insurance car_lease car_loan car_mats car_note car_parts car_payment
      car_registration car_rego car_repair car_service car_tax car_valet
      car_wash cassette catalytic_converter chain chain_lube clutch coolant
      def_fluid dent derailleur detailing discs drivers_license
      driving_licence emissions emissions_test engine_oil exhaust fan_belt
      fuel_filter gearbox handlebar_tape headlight helmet hubcap inner_tube
      inspection_sticker jumper_cables licence_disc mechanic mot motor_tax
      mudguards nct number_plate oil_change oil_filter panniers pedals
      puncture recovery_truck rego road_tax roadside_assistance roof_rack
      saddle scooter_service screenwash servicing shock_absorbers smog_check
      snow_chains spare_wheel spark_plugs spokes starter_motor suspension
      tag_renewal timing_belt tire tow transmission truck_payment truck_wash
      tune_up tyre tyre_change tyre_repair tyre_rotation van_insurance
      vehicle_inspection vulcanizing warrant_of_fitness wheel wheel_alignment
      wheel_balancing windscreen windscreen_repair windshield wing_mirror
      winter_tires winter_tyres wiper wiper_blades wipers`,
    flights: `airfare baggage flight flights plane_ticket`,
    lodging: `
      accommodation b_&_b bnb cabin campground campsite caravan chalet cottage
      gite guesthouse homestay hostel hotel inn lodge motel motel_6 resort
      super_8 villa`,
    travel: `
      adapter_plug airport_transfer baggage_fee boat_ticket boat_trip
      border_fee car_hire car_rental checked_bag city_pass city_tax cruise
      day_tour duty_free e_visa entry_visa esta evisa excursion ferry_crossing
      guidebook guided_tour hand_luggage left_luggage lounge_pass luggage
      luggage_storage national_park overnight_train package_holiday park_pass
      passport rental_car road_trip safari seat_selection sightseeing
      sleeper_train souvenir suitcase tour tourist_tax travel_adapter
      travel_agent travel_insurance travel_pillow trek_permit visa_fee
      walking_tour`,
  },
  shop: {
    fuel: `gas_station petrol_station`,
    vehicle: `
      bicycle bike car dealership garage motorbike motorcycle truck ute van`,
    travel: `airport holiday trip vacation`,
    lodging: `nights`,
  },
  destined: {
    vehicle: `
      audi bakkie bmw car civic corolla ford honda hyundai jeep kia mazda
      motorbike motorcycle nissan prius subaru tesla toyota ute van volvo vw`,
  },
};
