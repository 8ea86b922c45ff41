import type {Vocabulary} from '../vocabulary';

export const HEALTH: Vocabulary = {
  healthKind: {
    visit: `
      doctor doctors doc dr gp physician dentist dental hygienist orthodontist
      optician optometrist ophthalmologist audiologist cardiologist
      dermatologist derm neurologist oncologist urologist gynaecologist
      gynecologist gynae gyno obgyn ob midwife paediatrician pediatrician
      psychiatrist psychologist therapist counsellor counselor therapy
      counselling physio physiotherapy physiotherapist physical_therapy chiro
      chiropractor osteopath podiatrist chiropodist dietitian dietician
      nutritionist endocrinologist rheumatologist allergist surgeon surgery
      clinic hospital a_&_e urgent_care emergency_room blood_test bloods
      bloodwork blood_work lab_results x_ray xray ultrasound scan ct_scan
      biopsy mammogram smear smear_test pap_smear colonoscopy endoscopy
      screening eye_test eye_exam hearing_test root_canal vaccine vaccination
      vaccinated jab booster flu_shot annual_physical chemo chemotherapy
      dialysis acupuncture gave_blood donated_blood stitches skin_check
      mole_check mole_removal health_check health_visitor well_woman
      well_child wellness_visit physical_exam annual_checkup
      medical_appointment outpatient_appointment follow_up_appointment pre_op
      post_op operation anaesthetic anesthesia transfusion infusion iv_drip
      dexa bone_density echocardiogram stress_test spirometry urine_test
      urine_sample stool_sample swab pcr lateral_flow covid_test
      pregnancy_test glucose_test allergy_test doula lactation ivf
      fertility_clinic radiotherapy radiation rehab occupational_therapy
      speech_therapy cbt emdr psych shrink optometry periodontist endodontist
      extraction wisdom_tooth wisdom_teeth filling fillings dentures
      scale_and_polish teeth_cleaning dental_cleaning mouthguard pharmacist
      practice_nurse district_nurse walk_in_centre ambulance paramedics
      admitted discharged icu er_visit cast plaster_cast splint sling
      knee_replacement hip_replacement immunisation immunization tetanus mmr
      hpv ent gastro ortho neuro consultant diagnosis diagnosed referral
      dot_physical my_physical a_physical medical_exam sleep_study drug_test
      rabies jabs braces aligners invisalign a_and_e`,
    medicine: `
      medicine medication meds pill pills tablets capsule antibiotic
      antihistamine painkiller inhaler prescription prescribed dose dosage
      statin steroid antidepressant vitamin supplement magnesium probiotic
      iron_tablets folic_acid eye_drops nasal_spray cough_syrup ointment
      injection laxative antacid beta_blocker birth_control multivitamin zinc
      fish_oil lozenges pain_relief pain_meds antibiotics antihistamines
      decongestant cough_medicine cough_drops throat_spray ear_drops
      steroid_cream hydrocortisone antifungal antiviral blood_thinner
      blood_thinners diuretic water_tablet sleeping_pill sleeping_tablet
      contraceptive the_pill iud nicotine_patch nicotine_gum puffer nebuliser
      nebulizer preventer refill repeat_prescription side_effects side_effect
      electrolytes turmeric collagen glucosamine calcium ashwagandha cbd tums
      rennie pepto senna fibre_supplement deep_heat ice_pack heat_pack
      heating_pad bolus basal units_of_insulin methotrexate humira lithium
      lamotrigine bupropion wellbutrin venlafaxine mirtazapine amitriptyline
      quetiapine propranolol spironolactone accutane tretinoin estrogen
      oestrogen progesterone testosterone morphine oxycodone diclofenac
      allopurinol montelukast fexofenadine dolo crocin insulin_pen
      prenatal_vitamins prenatals nicorette kadha disprin panado gripe_water
      infacol bonjela sudocrem teething_gel`,
    symptom: `
      headache migraine fever feverish cough coughing sore_throat runny_nose
      blocked_nose stuffy congested congestion sneezing flu a_cold head_cold
      chills nauseous nauseated vomiting vomited threw_up throwing_up
      diarrhoea diarrhea constipated constipation bloated bloating cramp
      cramps heartburn indigestion stomach_ache stomachache tummy_ache
      stomach_bug upset_stomach food_poisoning dizzy dizziness lightheaded
      faint fainted pain painful ache aches aching achy sore hurts hurting
      backache toothache earache rash itchy itching hives swollen swelling
      bruise bruised sprain sprained strained twisted_my pulled_a_muscle
      injury injured fracture fractured blister bleeding nosebleed infection
      inflamed inflammation allergy allergies allergic hayfever hay_fever
      asthma wheezing wheezy breathless short_of_breath palpitations
      panic_attack anxiety_attack arthritis sciatica gout shingles tendonitis
      tendinitis shin_splints plantar_fasciitis sinus sinusitis tonsillitis
      bronchitis pneumonia flare flare_up flaring numb numbness tingling
      stiff_neck back_s_gone bad_back period_started my_period period_pain
      spotting hot_flush hot_flash hot_flushes hot_flashes fatigue brain_fog
      symptom unwell poorly ill under_the_weather sunburn cold_sore ulcer
      concussion tweaky twinge spasm seizure diabetes hypo hungover psoriasis
      conjunctivitis chickenpox crook queasy sickness morning_sickness
      motion_sickness off_colour run_down shivery shivering sweats
      night_sweats clammy woozy light_headed vertigo_spell blackout fainting
      tremor shaky twitch twitching pins_and_needles throbbing stinging
      burning_eyes eyes_are_burning dry_eyes eye_strain blurry blurred_vision
      floaters pink_eye ringing_in blocked_ear ear_infection earwax hoarse
      lost_my_voice phlegm mucus sniffles snotty sniffly strep man_flu
      norovirus gastroenteritis the_runs wind_pain gassy acid_reflux piles
      haemorrhoids hemorrhoids cystitis thrush kidney_stone gallstones hernia
      slipped_disc trapped_nerve pinched_nerve frozen_shoulder tennis_elbow
      carpal_tunnel rsi bunion verruca wart ingrown ingrowing athlete_s_foot
      lump cyst abscess scab graze grazed gash cut_my burnt_my burned_my
      smashed_my banged_my hurt_my broke_my rolled_my tweaked tore_my
      dislocated whiplash limping limp niggle niggling tightness tight_chest
      chest_pain chest_infection heart_racing arrhythmia afib anaemic anemic
      dehydrated dehydration heatstroke sunstroke stung bee_sting wasp_sting
      insect_bite tick_bite bitten breakout pimples dandruff hair_loss
      mouth_ulcer bleeding_gums chipped_tooth jaw_pain cramping pmt menopause
      perimenopause contractions relapse aura low_blood_sugar crohn crohns
      colitis coeliac celiac lupus fibromyalgia fibro osteoporosis copd
      epilepsy parkinson cancer tumour tumor gluten_reaction reaction_to
      intolerance no_appetite lost_my_appetite lethargic drowsy groggy
      restless_legs snoring nits head_lice croup colic teething measles mumps
      playing_up acting_up killing_me seized_up malaria typhoid dengue cholera
      tuberculosis hepatitis meningitis lyme mono glandular_fever rsv
      whooping_cough scabies ringworm impetigo catarrh body_pain body_aches
      my_back_s back_is_(gone|killing|sore|out|bad) back_went pulled_my
      threw_my_back frostbite hypertension high_blood_pressure heart_attack
      loose_motions giddiness giddy acidity gastric burning_sensation weakness
      stiffness soreness tiredness breathlessness puffy swollen_ankles
      heartbeat braxton_hicks nauseas retching dry_heaving hot_and_cold achey
      splitting_head banging_head pounding_head
      head_is_(pounding|splitting|killing|banging) voice_is_gone tummy_bug
      dodgy_(stomach|tummy|knee|back)
      bad_(knee|hip|stomach|chest|cough|cold|head) came_down_with
      coming_down_with caught_a_cold off_sick called_in_sick been_sick
      was_sick feel_sick feeling_sick felt_sick seasick carsick jet_lag jetlag
      altitude_sickness sunburnt sunburned chafing calluses splinter sprains
      pulled_(hamstring|calf|groin) abdominal_pain abrasion ached acid_stomach
      agony allergic_reaction amnesia anaphylaxis aneurysm angina arthritic
      back_spasm bedridden belching bellyache black_eye bleed bled
      blocked_sinuses blood_clot bloodshot bowel_trouble brain_zaps bronchial
      bruising burping cellulitis chapped charley_horse chesty choking
      cluster_headache cold_sweat coughed coughing_fit cracked_rib cradle_cap
      crick dead_leg delirious dermatitis disoriented double_vision dry_cough
      dry_mouth dry_skin dyspepsia earaches edema oedema exhaustion
      eye_infection faintness fatigued feeling_rough fevers flatulence
      flu_like frozen_toes fungal gagging gastritis gingivitis glaucoma
      gum_disease hacking_cough hangnail headachy hearing_loss heart_murmur
      heat_rash hiccups high_temperature hoarseness hypothermia incontinence
      infected insect_bites irregular_heartbeat irritable_bowel itch itchiness
      jaundice jitters jittery joint_pain kidney_infection laryngitis
      leg_cramps lightheadedness lockjaw loss_of_(smell|taste|appetite)
      low_iron lumbago malaise migraines mosquito_bites muscle_ache nasal_drip
      neuralgia neuropathy night_terrors nose_bleed numbed out_of_breath
      overheated palsy phlegmy plantar pleurisy poison_ivy poison_oak
      postnasal psoriatic puking puked pus raw_throat red_eye rheumatism
      rosacea scald scalded scratchy_throat seizures shortness_of_breath
      shooting_pain sickly sinus_headache skin_tag sleep_paralysis sneezed
      sneezy sore_back spasms sprained_ankle stiff_back stomach_cramps stubbed
      stuffed_up stye sun_stroke swollen_glands tendinopathy throbs
      thumping_head tickly_cough tired_all_the_time tmj tremors tummy_trouble
      ulcers upset_tummy varicose vomit watery_eyes welts wheezed wobbly_legs
      yeast_infection chest_tight chest_is_tight concussed redness paining
      cracked_(rib|tooth|heel) back_is_sore dodgy_hip`,
    sleep: `
      slept sleep insomnia nap napped sleepless apnea apnoea kip hours_sleep
      bad_night broken_night awake_since couldnt_sleep cant_sleep lay_awake
      overslept dozed rem deep_sleep`,
    measurement: `
      blood_pressure bp heart_rate resting_hr resting_heart_rate rhr pulse
      cholesterol glucose blood_sugar weighed weigh_in weighed_in ferritin
      haemoglobin hemoglobin triglycerides oxygen sats waist peak_flow inr
      creatinine egfr platelets blood_count vitamin_d_level ketones spo
      body_temperature systolic diastolic fasting_sugar sugar_was sugar_is
      sugar_level sugar_reading fasting_glucose ldl hdl a_1_c hba_1_c tsh psa`,
  },
  measure: {
    weight: `
      weight weigh weighed weighs weighing weigh_in weighed_in scale scales bw
      body_weight stone st`,
    pressure: `blood_pressure bp pressure`,
    temperature: `temperature temp fever feverish`,
    glucose: `
      glucose blood_sugar sugars bg bgl fasting_sugar sugar_was sugar_is
      sugar_level sugar_reading fasting_glucose`,
  },
  health: {
    2: `
      sick nurse consultant specialist operation diagnosed diagnosis ankle
      wrist elbow hip shoulder neck spine throat stomach tummy tooth teeth
      gums toenail thumb sinuses lungs liver kidney thyroid bowel bladder
      hamstring achilles joints mole wound stiff anxiety depression period
      ovulation pregnant pregnancy weight scales temperature calories
      hydration health mental_health recovery healing iced meditated
      meditation blood medical cataract hearing_aid immune virus sober
      wisdom_tooth pharmacy pharmacist referral guts gut belly abdomen
      chest_feels ribs pelvis thigh shin heel toe toes finger fingers knuckle
      jaw scalp eyelid eyesight vision hearing tonsils glands lymph prostate
      ovary ovaries uterus cervix breast colon pancreas gallbladder appendix
      veins nerve nerves muscle muscles tendon ligament cartilage meniscus acl
      rotator_cuff disc vertebra bone bones my_back lower_back upper_back
      sugar_levels carbs appetite breathing breath wheeze scar bandage
      dressing crutches wheelchair walking_stick injection_site all_clear
      benign chronic acute condition treatment medically hormones cycle_day
      trimester weeks_pregnant breastfeeding fertility sobriety cravings
      withdrawal_symptoms mindfulness breathwork panic depressive manic ocd
      ptsd glasses_of_water litres_of_water water_intake stool bowel_movement
      pee urine tender sleep slept nap napped kip dozed overslept tablet
      empty_stomach bump baby_kicks gestational blood_group allergy_season
      pollen weightloss waistline nutrition macros kcal intermittent_fasting
      alcohol_free smoke_free days_sober ow ouch fasting cm_tall height
      adrenal airway antibodies armpit artery backside blisters blood_cells
      blood_type bowels brain_scan breathing_exercises bunions carb_counting
      cervical cheekbone circulation clot collarbone cornea dose_increase
      eardrum enzyme eyeball femur fingernail forearm forehead gland groin
      hairline heart_beat heartbeat hormone immune_system incision intestine
      iron_levels jawline kneecap lesion ligaments lower_leg lung lymph_node
      mammary menstrual metabolism molar nasal nostril nutrient ovarian
      oxygen_levels palate pelvic pelvic_floor pores posture rectum remission
      retina rib rotator sciatic shoulder_blade sinus_pressure skull smoker
      spinal spleen sternum stitches_out swallowing thumbs tibia toenails
      tonsil torso trachea urinary uterine vaginal vein vertebrae viral
      vocal_cords wellbeing windpipe womb collapsed flushed discharge deaf
      agony exhaustion postnatal antenatal prenatal lie_down my_knee knee_is
      left_knee right_knee knee in_(my|me)_eye drugs fitfully pranayama oura
      whoop`,
    1: `
      appointment appt tired exhausted energy eye eyes ear ears foot feet leg
      arm head skin nose heart diet test results woke bed rest hurt mg protein
      caffeine alcohol smoking cold burning hand hands nail lip mouth tongue
      face body sugar salt dairy gluten better worse gained`,
    3: `
      cpap tested_positive tested_negative positive_for negative_for
      gained_weight lost_weight put_on_weight`,
    2.5: `knees hips ankles wrists elbows shins`,
  },
  life: {
    3: `
      doctor_who doctor_zhivago doctor_strange dr_who sick_of pain_in_the
      sleepover slept_in`,
    2: `sleep_in slept_on fell_asleep`,
  },
};
