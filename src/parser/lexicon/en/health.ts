import type {Vocabulary} from '../vocabulary';

export const HEALTH: Vocabulary = {
  healthKind: {
    visit: `
      a_&_e a_and_e a_physical acupuncture admitted aligners allergist
      allergy_test ambulance anaesthetic anesthesia annual_checkup
      annual_physical audiologist biopsy blood_test blood_work bloods
      bloodwork bone_density booster braces cardiologist cast cbt chemo
      chemotherapy chiro chiropodist chiropractor clinic colonoscopy
      consultant counselling counsellor counselor covid_test ct_scan dental
      dental_cleaning dentist dentures derm dermatologist dexa diagnosed
      diagnosis dialysis dietician dietitian discharged district_nurse doc
      doctor doctors donated_blood dot_physical doula dr drug_test
      echocardiogram emdr emergency_room endocrinologist endodontist endoscopy
      ent er_visit extraction eye_exam eye_test fertility_clinic filling
      fillings flu_shot follow_up_appointment gastro gave_blood glucose_test
      gp gynae gynaecologist gynecologist gyno health_check health_visitor
      hearing_test hip_replacement hospital hpv hygienist icu immunisation
      immunization infusion invisalign iv_drip ivf jab jabs knee_replacement
      lab_results lactation lateral_flow mammogram medical_appointment
      medical_exam midwife mmr mole_check mole_removal mouthguard my_physical
      neuro neurologist nutritionist ob obgyn occupational_therapy oncologist
      operation ophthalmologist optician optometrist optometry ortho
      orthodontist osteopath outpatient_appointment paediatrician pap_smear
      paramedics pcr pediatrician periodontist pharmacist physical_exam
      physical_therapy physician physio physiotherapist physiotherapy
      plaster_cast podiatrist polyclinic post_op practice_nurse pre_op
      pregnancy_test psych psychiatrist psychologist rabies radiation
      radiotherapy referral rehab rheumatologist root_canal scale_and_polish
      scan screening shrink skin_check sleep_study sling smear smear_test
      speech_therapy spirometry splint stitches stool_sample stress_test
      surgeon surgery swab teeth_cleaning tetanus therapist therapy
      transfusion ultrasound urgent_care urine_sample urine_test urologist
      vaccinated vaccination vaccine walk_in_centre well_child well_woman
      wellness_visit wisdom_teeth wisdom_tooth x_ray xray`,
    medicine: `
      accutane allopurinol amitriptyline antacid antibiotic antibiotics
      antidepressant antifungal antihistamine antihistamines antiviral
      ashwagandha basal beta_blocker birth_control blood_thinner
      blood_thinners bolus bonjela bupropion calcium capsule cbd collagen
      contraceptive cough_drops cough_medicine cough_syrup crocin dafalgan
      decongestant deep_heat diclofenac disprin diuretic doliprane dolo dosage
      dose ear_drops electrolytes estrogen eye_drops fexofenadine
      fibre_supplement fish_oil folic_acid glucosamine gripe_water heat_pack
      heating_pad humira hydrocortisone ice_pack infacol inhaler injection
      insulin_pen iron_tablets iud kadha lamotrigine laxative lithium lozenges
      magnesium medication medicine meds methotrexate mirtazapine montelukast
      morphine multivitamin nasal_spray nebuliser nebulizer nicorette
      nicotine_gum nicotine_patch oestrogen ointment oxycodone pain_meds
      pain_relief painkiller panado pepto pill pills prenatal_vitamins
      prenatals prescribed prescription preventer probiotic progesterone
      propranolol puffer quetiapine refill rennie repeat_prescription senna
      side_effect side_effects sleeping_pill sleeping_tablet spironolactone
      statin steroid steroid_cream sudocrem supplement tablets teething_gel
      testosterone the_pill throat_spray tretinoin tums turmeric
      units_of_insulin venlafaxine vitamin water_tablet wellbutrin zinc`,
    symptom: `
      a_cold abdominal_pain abrasion abscess ache ached aches achey aching
      achy acid_reflux acid_stomach acidity acting_up afib agony allergic
      allergic_reaction allergies allergy altitude_sickness amnesia anaemic
      anaphylaxis anemic aneurysm angina anxiety_attack arrhythmia arthritic
      arthritis asthma athlete_s_foot aura back_is_(gone|killing|sore|out|bad)
      back_s_gone back_spasm back_went backache
      bad_(knee|hip|stomach|chest|cough|cold|head) bad_back banged_my
      banging_head bedridden bee_sting been_sick belching bellyache bitten
      black_eye blackout bled bleed bleeding bleeding_gums blister bloated
      bloating blocked_ear blocked_nose blocked_sinuses blood_clot bloodshot
      blurred_vision blurry body_aches body_pain bowel_trouble brain_fog
      brain_zaps braxton_hicks breakout breathless breathlessness broke_my
      bronchial bronchitis bruise bruised bruising bunion burned_my
      burning_eyes burning_sensation burnt_my burping called_in_sick calluses
      came_down_with cancer carpal_tunnel carsick catarrh caught_a_cold celiac
      cellulitis chafing chapped charley_horse chest_infection chest_is_tight
      chest_pain chest_tight chesty chickenpox chills chipped_tooth choking
      cholera clammy cluster_headache coeliac cold_sore cold_sweat colic
      colitis coming_down_with concussed concussion congested congestion
      conjunctivitis constipated constipation contractions copd cough coughed
      coughing coughing_fit cracked_(rib|tooth|heel) cradle_cap cramp cramping
      cramps crick crohn crohns crook croup cut_my cyst cystitis dandruff
      dead_leg dehydrated dehydration delirious dengue dermatitis diabetes
      diarrhea diarrhoea dislocated disoriented dizziness dizzy
      dodgy_(stomach|tummy|knee|back) dodgy_hip double_vision drowsy dry_cough
      dry_eyes dry_heaving dry_mouth dry_skin dyspepsia ear_infection earaches
      earwax edema epilepsy exhaustion eye_infection eye_strain
      eyes_are_burning faint fainted fainting faintness fatigue fatigued
      feel_sick feeling_rough feeling_sick felt_sick fever feverish fevers
      fibro fibromyalgia flare flare_up flaring flatulence floaters flu
      flu_like food_poisoning fracture fractured frostbite frozen_shoulder
      frozen_toes fungal gagging gallstones gash gassy gastric gastritis
      gastroenteritis giddiness giddy gingivitis glandular_fever glaucoma
      gluten_reaction gout graze grazed groggy gum_disease hacking_cough
      haemorrhoids hair_loss hangnail hay_fever hayfever head_cold
      head_is_(pounding|splitting|killing|banging) head_lice headache headachy
      hearing_loss heart_attack heart_murmur heart_racing heartbeat heartburn
      heat_rash heatstroke hemorrhoids hepatitis hernia hiccups
      high_blood_pressure high_temperature hives hoarse hoarseness
      hot_and_cold hot_flash hot_flashes hot_flush hot_flushes hungover
      hurt_my hurting hurts hypertension hypo hypothermia ill impetigo
      incontinence indigestion infected infection inflamed inflammation
      ingrowing ingrown injured injury insect_bite insect_bites intolerance
      irregular_heartbeat irritable_bowel itch itchiness itching itchy
      jaundice jaw_pain jet_lag jetlag jitters jittery joint_pain
      kidney_infection kidney_stone killing_me laryngitis leg_cramps lethargic
      light_headed lightheaded lightheadedness limp limping lockjaw
      loose_motions loss_of_(smell|taste|appetite) lost_my_appetite
      lost_my_voice low_blood_sugar low_iron lumbago lump lupus lyme malaise
      malaria man_flu measles meningitis menopause migraine migraines mono
      morning_sickness mosquito_bites motion_sickness mouth_ulcer mucus mumps
      muscle_ache my_back_s my_period nasal_drip nauseas nauseated nauseous
      neuralgia neuropathy niggle niggling night_sweats night_terrors nits
      no_appetite norovirus nose_bleed nosebleed numb numbed numbness oedema
      off_colour off_sick osteoporosis out_of_breath overheated pain painful
      paining palpitations palsy panic_attack parkinson perimenopause
      period_pain period_started phlegm phlegmy piles pimples pinched_nerve
      pink_eye pins_and_needles plantar plantar_fasciitis playing_up pleurisy
      pmt pneumonia poison_ivy poison_oak poorly postnasal pounding_head
      psoriasis psoriatic puffy puked puking pulled_(hamstring|calf|groin)
      pulled_a_muscle pulled_my pus queasy rash raw_throat reaction_to red_eye
      redness relapse restless_legs retching rheumatism ringing_in ringworm
      rolled_my rosacea rsi rsv run_down runny_nose scab scabies scald scalded
      sciatica scratchy_throat seasick seized_up seizure seizures shaky
      shin_splints shingles shivering shivery shooting_pain short_of_breath
      shortness_of_breath sickly sickness sinus sinus_headache sinusitis
      skin_tag sleep_paralysis slipped_disc smashed_my sneezed sneezing sneezy
      sniffles sniffly snoring snotty sore sore_back sore_throat soreness
      spasm spasms splinter splitting_head spotting sprain sprained
      sprained_ankle sprains stiff_back stiff_neck stiffness stinging
      stomach_ache stomach_bug stomach_cramps stomachache strained strep
      stubbed stuffed_up stuffy stung stye sun_stroke sunburn sunburned
      sunburnt sunstroke sweats swelling swollen swollen_ankles swollen_glands
      symptom teething tendinitis tendinopathy tendonitis tennis_elbow
      the_runs threw_my_back threw_up throbbing throbs throwing_up thrush
      thumping_head tick_bite tickly_cough tight_chest tightness tingling
      tired_all_the_time tiredness tmj tonsillitis toothache tore_my
      trapped_nerve tremor tremors tuberculosis tummy_ache tummy_bug
      tummy_trouble tumor tumour tweaked tweaky twinge twisted_my twitch
      twitching typhoid ulcer ulcers under_the_weather unwell upset_stomach
      upset_tummy varicose verruca vertigo_spell voice_is_gone vomit vomited
      vomiting wart was_sick wasp_sting watery_eyes weakness welts wheezed
      wheezing wheezy whiplash whooping_cough wind_pain wobbly_legs woozy
      yeast_infection belly_ache blocked_ears chest_congestion chesty_cough
      dizzy_spell dizzy_spells earache eye_twitch feeling_faint gum_pain
      head_spinning heart_flutter hip_pain itchy_eyes knee_pain leg_pain
      light_period heavy_period lower_back_pain neck_pain nerve_pain
      shoulder_pain sinus_infection skin_rash sore_eyes sore_feet stomach_flu
      stomach_pain tension_headache throat_infection tooth_pain tummy_pain`,
    sleep: `
      apnea apnoea awake_since bad_night broken_night cant_sleep couldnt_sleep
      deep_sleep dozed hours_sleep insomnia kip lay_awake nap napped overslept
      rem sleep sleepless slept`,
    measurement: `
      a_1_c blood_count blood_pressure blood_sugar body_temperature bp
      cholesterol creatinine diastolic egfr fasting_glucose fasting_sugar
      ferritin glucose haemoglobin hba_1_c hdl heart_rate hemoglobin inr
      ketones ldl oxygen peak_flow platelets psa pulse resting_heart_rate
      resting_hr rhr sats spo sugar_is sugar_level sugar_reading sugar_was
      systolic triglycerides tsh vitamin_d_level waist weigh_in weighed
      weighed_in`,
  },
  measure: {
    weight: `
      body_weight bw scale scales st stone weigh weigh_in weighed weighed_in
      weighing weighs weight`,
    pressure: `blood_pressure bp pressure`,
    temperature: `fever feverish temp temperature`,
    glucose: `
      bg bgl blood_sugar fasting_glucose fasting_sugar glucose sugar_is
      sugar_level sugar_reading sugar_was sugars`,
  },
  health: {
    1: `
      alcohol appointment appt arm bed better body burning caffeine cold dairy
      diet ear ears energy exhausted eye eyes face feet foot gained gluten
      hand hands head heart hurt leg lip mg mouth nail nose protein rest
      results salt skin smoking sugar test tired tongue woke worse`,
    2: `
      abdomen achilles acl acute adrenal agony airway alcohol_free all_clear
      allergy_season ankle antenatal antibodies anxiety appendix appetite
      armpit artery baby_kicks backside bandage belly benign bladder blisters
      blood blood_cells blood_group blood_type bone bones bowel bowel_movement
      bowels brain_scan breast breastfeeding breath breathing
      breathing_exercises breathwork bump bunions calories carb_counting carbs
      cartilage cataract cervical cervix cheekbone chest_feels chronic
      circulation clot cm_tall collapsed collarbone colon condition consultant
      cornea cravings crutches cycle_day days_sober deaf depression depressive
      diagnosed diagnosis disc discharge dose_increase dozed dressing drugs
      eardrum elbow empty_stomach enzyme exhaustion eyeball eyelid eyesight
      fasting femur fertility finger fingernail fingers fitfully flushed
      forearm forehead gallbladder gestational gland glands glasses_of_water
      groin gums gut guts hairline hamstring healing health hearing
      hearing_aid heart_beat heartbeat heel height hip hormone hormones
      hydration iced immune immune_system in_(my|me)_eye incision
      injection_site intermittent_fasting intestine iron_levels jaw jawline
      joints kcal kidney kip knee knee_is kneecap knuckle left_knee lesion
      lie_down ligament ligaments litres_of_water liver lower_back lower_leg
      lung lungs lymph lymph_node macros mammary manic medical medically
      meditated meditation meniscus menstrual mental_health metabolism
      mindfulness molar mole muscle muscles my_back my_knee nasal neck nerve
      nerves nostril nurse nutrient nutrition ocd operation ouch oura ovarian
      ovaries ovary overslept ovulation ow oxygen_levels palate pancreas panic
      pee pelvic pelvic_floor pelvis period pharmacist pharmacy pollen pores
      postnatal posture pranayama pregnancy pregnant prenatal prostate ptsd
      recovery rectum referral remission retina rib ribs right_knee rotator
      rotator_cuff scales scalp scar sciatic shin shoulder shoulder_blade sick
      sinus_pressure sinuses skull smoke_free smoker sober sobriety specialist
      spinal spine spleen sternum stiff stitches_out stomach stool
      sugar_levels swallowing tablet teeth temperature tender tendon thigh
      throat thumb thumbs thyroid tibia toe toenail toenails toes tonsil
      tonsils tooth torso trachea treatment trimester tummy upper_back urinary
      urine uterine uterus vaginal vein veins vertebra vertebrae viral virus
      vision vocal_cords waistline walking_stick water_intake weeks_pregnant
      weight weightloss wellbeing wheelchair wheeze whoop windpipe
      wisdom_tooth withdrawal_symptoms womb wound wrist`,
    2.5: `ankles elbows hips knees shins wrists`,
    2.6: `nap napped sleep slept`,
    3: `
      cpap gained_weight lost_weight negative_for positive_for put_on_weight
      tested_negative tested_positive`,
  },
};
