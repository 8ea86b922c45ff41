import type {Vocabulary} from '../vocabulary';

export const MEDICINES: Vocabulary = {
  healthKind: {
    medicine: `
      paracetamol paracetamolo ibuprofen ibuprofene aspirin aspirina
      cardioaspirina nurofen tachipirina brufen oki okitask moment_act aulin
      voltaren advil tylenol aleve motrin calpol panadol lemsip naproxen
      codeine tramadol cocodamol co_codamol amoxicillin amoxicillina augmentin
      zitromax azithromycin penicillin doxycycline prednisone prednisolone
      bentelan deltacortene cortisone metformin metformina insulin insulina
      ozempic wegovy mounjaro ramipril lisinopril amlodipine amlodipina
      bisoprolol bisoprololo losartan atorvastatin atorvastatina simvastatin
      rosuvastatin warfarin coumadin eliquis levothyroxine eutirox thyroxine
      omeprazole omeprazolo pantoprazolo lansoprazole gaviscon maalox buscopan
      imodium enterogermina sertraline sertralina citalopram escitalopram
      fluoxetine prozac zoloft lexapro xanax valium lexotan tavor diazepam
      adderall ritalin vyvanse gabapentin sumatriptan triptan ventolin
      salbutamol cetirizine zyrtec zirtec claritin loratadine piriton benadryl
      aerius melatonin melatonina creatine creatina omega_3 vit vit_(c|d|b)
      b_12 d_3 dibase toradol fluimucil nyquil dayquil mucinex sudafed epipen
      hrt ssri aerosol lasix muscoril efferalgan zerinol`,
    symptom: `
      covid covid_19 reflux herpes acne eczema vertigo ibs pms uti adhd
      hangover doms burnout tinnitus nausea`,
    visit: `mri ecg ekg eeg check_up checkup pap_test holter`,
  },
  health: {
    2: `bmi body_fat bf hrv spo_2 hba_1_c a_1_c ldl hdl tsh psa cpap vo_2_max`,
  },
};
