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
      dialysis acupuncture gave_blood donated_blood stitches`,
    medicine: `
      medicine medication meds pill pills tablets capsule antibiotic
      antihistamine painkiller inhaler prescription prescribed dose dosage
      statin steroid antidepressant vitamin supplement magnesium probiotic
      iron_tablets folic_acid eye_drops nasal_spray cough_syrup ointment
      injection laxative antacid beta_blocker birth_control multivitamin zinc
      fish_oil lozenges`,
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
      conjunctivitis chickenpox`,
    sleep: `slept sleep insomnia nap napped sleepless apnea apnoea kip`,
    measurement: `
      blood_pressure bp heart_rate resting_hr resting_heart_rate rhr pulse
      cholesterol glucose blood_sugar weighed weigh_in weighed_in ferritin
      haemoglobin hemoglobin triglycerides oxygen sats`,
  },
  measure: {
    weight: `
      weight weigh weighed weighs weighing weigh_in weighed_in scale scales bw
      body_weight stone st`,
    pressure: `blood_pressure bp pressure`,
    temperature: `temperature temp fever feverish`,
    glucose: `glucose blood_sugar sugars bg bgl`,
  },
  health: {
    2: `
      sick nurse consultant specialist operation diagnosed diagnosis knee
      ankle wrist elbow hip shoulder neck spine lower_back throat stomach
      tummy tooth teeth gums toenail thumb sinuses lungs liver kidney thyroid
      bowel bladder hamstring achilles joints mole wound stiff anxiety
      depression period ovulation pregnant pregnancy weight scales temperature
      calories fasting hydration health mental_health recovery healing iced
      meditated meditation blood medical cataract hearing_aid immune virus
      sober wisdom_tooth pharmacy pharmacist referral`,
    1: `
      appointment appt tired exhausted energy eye eyes ear ears foot feet leg
      arm head skin nose heart diet test results woke bed rest hurt mg protein
      caffeine alcohol smoking cold`,
  },
  life: {
    3: `
      doctor_who doctor_zhivago doctor_strange dr_who sick_of pain_in_the
      sleepover slept_in`,
  },
};
