import type {Vocabulary} from '../vocabulary';

export const SPENDING_TRANSPORT: Vocabulary = {
  expense: {
    fuel: `
      charged_the_(ev|car) charging cng diesel ev_charge ev_charging
      fast_charger fill_up fuel fuel_top_up fueled fuelled full_tank gas
      gas_fill gasoline gassed_up jerry_can lpg petrol premium_unleaded
      rapid_charger refuel refueled refuelled supercharger supercharging tank
      topped_off unleaded unleaded_95`,
    transit: `
      (opal|oyster|myki|presto|clipper|leap|metro|octopus|hop)_card
      airport_bus airport_train auto_fare autorickshaw bike_share boda bus
      bus_card bus_fare bus_pass bus_ticket bus_tix busfare busses cable_car
      campus_bus carpool clipper coach_ticket commute commuter_rail danfo
      day_rider dayrider deutschlandticket dlr e_scooter ez_link ezlink fare
      ferry ferry_fare ferry_ticket funicular gautrain go_card gondola_ticket
      hop_card hovercraft jeepney keke last_train light_rail lrt matatu metro
      metro_card metro_fare metro_pass metro_rail metro_ticket minibus
      monorail month_ticket monthly_pass monthly_ticket mrt myki_card navigo
      night_bus off_peak okada orca ov_chipkaart overground park_and_ride rail
      rail_fare rail_pass rail_ticket railcard railpass railway return_ticket
      rickshaw s_bahn scooter season_ticket share_auto shuttle skytrain
      sleeper_bus smartcard smartrider streetcar subway_fare subway_pass
      subway_ticket suica tag_on tatkal train train_fare train_pass
      train_ticket tram tram_fare tram_ticket transit transit_pass travel_card
      travel_pass travelcard tricycle_fare tube tube_fare tuk_tuk u_bahn
      water_taxi weekly_ticket`,
    taxi: `auto_ride cab cabbie minicab rideshare taxi taxi_fare`,
    parking: `
      airport_parking car_park carpark multi_storey parkade parking
      parking_garage parking_meter parking_pass parking_permit pay_and_display
      resident_permit residents_permit valet`,
    tolls: `
      clean_air_zone congestion congestion_charge dart_charge etag peage toll
      tolls tollway turnpike ulez vignette`,
    vehicle: `
      adblue air_filter alignment alloy alternator antifreeze axle ball_joint
      battery_replacement bike_chain bike_emi bike_insurance bike_lights
      bike_lock bike_pump bike_repair bike_service bike_tune_up body_shop
      bodywork brake_blocks brake_cable brake_fluid brake_light brake_pads
      brakes breakdown_cover breakdown_recovery bumper calipers cambelt
      car_battery car_detailing car_inspection car_insurance car_lease
      car_loan car_mats car_note car_parts car_payment car_registration
      car_rego car_repair car_service car_tax car_valet car_wash carburetor
      carburettor carwash cassette catalytic_converter chain chain_lube clutch
      coolant ctp cv_joint def_fluid dent derailleur detailer detailing discs
      dpf drivers_license driving_licence e_bike_battery ebike emissions
      emissions_test engine_oil exhaust fan_belt floor_mats fuel_filter
      fuel_pump gearbox glow_plugs green_slip handlebar_tape head_gasket
      headlamp headlight helmet hubcap immobiliser indicator_bulb inner_tube
      inspection_sticker jump_leads jump_start jumper_cables key_fob
      licence_disc licence_plate license_plate logbook_service m_o_t mechanic
      moped mot motor_insurance motor_oil motor_tax mudguards muffler nct
      number_plate oil_change oil_filter panel_beater panniers pedals
      pink_slip plate_renewal puc puncture recovery_truck regas rego respray
      retread road_tax roadside_assistance roadworthy roof_box roof_rack
      rotors rustproofing saddle scooter_service screenwash seat_covers
      serpentine_belt servicing shock_absorbers smog_check snow_chains
      solenoid spare_wheel spark_plugs spokes sprocket starter_motor struts
      suspension tag_renewal tail_light taillight tailpipe timing_belt tire
      tow towed towing transmission truck_payment truck_wash tubeless tune_up
      tyre tyre_change tyre_repair tyre_rotation undercoating valeting
      van_insurance vehicle_inspection vulcanizing warrant_of_fitness
      washer_fluid water_pump wheel wheel_alignment wheel_balancing
      wheel_clamp windscreen windscreen_repair windscreen_wash windshield
      wing_mirror winter_tires winter_tyres wiper wiper_blades wipers wof`,
    flights: `
      air_fare air_ticket airfare airline bag_fee baggage cabin_bag carry_on
      extra_legroom flight flights floatplane hold_bag plane_ticket
      priority_boarding seaplane`,
    lodging: `
      accommodation aparthotel b_&_b backpackers bed_and_breakfast bnb
      bunkhouse cabin campground campsite caravan chalet cottage dorm_bed gite
      glamping guest_house guesthouse holiday_let holiday_park homestay hostel
      hotel inn late_checkout lodge motel motel_6 resort riad rv_park ryokan
      super_8 timeshare villa`,
    travel: `
      adapter_plug airport_transfer all_inclusive baggage_fee boat_ticket
      boat_trip border_fee campervan car_hire car_rental checked_bag city_pass
      city_tax coach_trip cruise day_tour duty_free e_visa entry_visa esta
      evisa excursion ferry_crossing fridge_magnet guidebook guided_tour
      hand_luggage hire_car left_luggage lounge_pass luggage luggage_storage
      motorhome national_park overnight_train package_holiday packing_cubes
      park_pass passport pilgrimage postcards rental_car road_trip safari
      seat_selection sightseeing sleeper_train souvenir suitcase tour
      tourist_tax tourist_visa travel_adapter travel_agent travel_insurance
      travel_money travel_pillow travel_sim trek_permit umrah visa_application
      visa_fee visa_on_arrival walking_tour`,
  },
  shop: {
    fuel: `gas_station petrol_station`,
    vehicle: `
      bicycle bike car dealership garage minivan motorbike motorcycle
      pickup_truck scooty sedan suv trailer truck ute van`,
    travel: `airport holiday trip vacation`,
    lodging: `nights`,
    transit: `coach concession day_pass`,
  },
  destined: {
    vehicle: `
      activa audi bakkie bmw camry car chevy citroen civic corolla ford hilux
      honda hyundai jeep kia lexus maruti mazda mercedes minivan moped
      motorbike motorcycle nissan peugeot prius renault scooty skoda subaru
      suzuki tesla toyota ute van vauxhall volvo vw yamaha`,
  },
};
