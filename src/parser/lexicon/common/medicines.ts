import type {Vocabulary} from '../vocabulary';

export const MEDICINES: Vocabulary = {
  healthKind: {
    medicine: `
      adderall advil aerius aerosol aleve amlodipina amlodipine amoxicillin
      amoxicillina aspirin aspirina atorvastatin atorvastatina augmentin aulin
      azithromycin b_12 benadryl bentelan bisoprolol bisoprololo brufen
      buscopan calpol cardioaspirina cetirizine citalopram claritin co_codamol
      cocodamol codeine cortisone coumadin creatina creatine d_3 dayquil
      deltacortene diazepam dibase doxycycline efferalgan eliquis
      enterogermina epipen escitalopram eutirox fluimucil fluoxetine
      gabapentin gaviscon hrt ibuprofen ibuprofene imodium insulin insulina
      lansoprazole lasix lemsip levothyroxine lexapro lexotan lisinopril
      loratadine losartan maalox melatonin melatonina metformin metformina
      moment_act motrin mounjaro mucinex muscoril naproxen nurofen nyquil oki
      okitask omega_3 omeprazole omeprazolo ozempic panadol pantoprazolo
      paracetamol paracetamolo penicillin piriton prednisolone prednisone
      prozac ramipril ritalin rosuvastatin salbutamol sertralina sertraline
      simvastatin ssri sudafed sumatriptan tachipirina tavor thyroxine toradol
      tramadol triptan tylenol valium ventolin vit vit_(c|d|b) voltaren
      vyvanse warfarin wegovy xanax zerinol zirtec zitromax zoloft zyrtec`,
    symptom: `
      acne adhd burnout covid covid_19 doms eczema hangover herpes ibs nausea
      pms reflux tinnitus uti vertigo`,
    visit: `check_up checkup ecg eeg ekg holter mri pap_test`,
  },
  health: {
    2: `a_1_c bf bmi body_fat cpap hba_1_c hdl hrv ldl psa spo_2 tsh vo_2_max`,
  },
};
