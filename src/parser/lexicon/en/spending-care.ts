import type {Vocabulary} from '../vocabulary';

export const SPENDING_CARE: Vocabulary = {
  expense: {
    pharmacy: `
      band_aids bandages bandaid chemist cod_liver_oil cough_mixture
      dispensing drugstore medical_store pharmacy plasters prescription
      rehydration sun_cream throat_sweets`,
    doctor: `
      co_pay consultation copay gap_fee gp homeopath naturopath pathology
      telehealth`,
    dentist: `
      braces crown dental dentist denture filling hygienist night_guard
      orthodontist reline root_canal teeth_whitening veneers`,
    optician: `
      bifocals contact_lenses contact_solution contacts eye_exam eye_test
      eyeglasses glasses lasik lens_solution lenses optician optometrist specs
      spectacle spectacles varifocals`,
    therapy: `
      acupuncture chiro chiropractor counseling counselling cupping
      dry_needling osteo osteopath physio physiotherapy psychologist
      reflexology reiki therapist therapy`,
    hair: `
      balayage barber barbers beard_trim blow_dry blowdry box_dye braids
      buzz_cut buzzcut colorist colourist cornrows cut_and_colour dreadlocks
      extensions fringe_trim hair hair_clippers hair_colour hair_cut hair_dye
      haircut hairdo hairdresser hairdressers hairstylist highlights locs
      lowlights perm relaxer retwist root_touch_up roots_done salon
      shampoo_and_set shave silk_press skin_fade stylist wash_and_set`,
    beauty: `
      acrylic_nails acrylics aesthetician aftershave aftersun anti_aging
      bath_bomb bath_salts bb_cream beard_oil beautician biab bikini_wax
      blow_out blowout blush body_butter body_lotion body_spray botox braiding
      brazilian bronzer brow_lamination brow_tint brows cleanser cologne
      concealer contour cosmetics curler curling_iron cuticle_oil day_cream
      deep_tissue dermaplaning epilator essential_oils esthetician exfoliator
      eye_cream eye_liner eyebrow_threading eyebrows eyelashes eyeliner
      eyeshadow face_cream face_mask face_oil face_scrub facial fake_tan
      false_lashes foundation fragrance full_set gel_nails gel_polish gel_set
      hair_braiding hair_mask hair_oil hair_straighteners hairbrush hairdryer
      hammam henna highlighter hot_towel_shave hydrafacial infills kajal
      keratin laser_hair_removal lash lash_extensions lash_lift lash_serum
      lashes lip_balm lip_filler lip_gloss lip_liner lipgloss lipliner
      lipstick make_up makeup makeup_remover mani manicure manipedi mascara
      massage mehndi micellar_water microblading microneedling moisturiser
      moisturizer nail_appointment nail_bar nail_file nail_polish nail_salon
      nail_tech nail_varnish nails_(did|done) nails_done night_cream parlor
      parlour pedi pedi_mani pedicure perfume piercing press_ons rebond
      retinol sauna self_tan serum setting_spray sheet_mask shellac shoeshine
      skincare spa spa_treatment spf spray_tan straighteners sunbed sunblock
      suncream tanning tattoo threading tweezers waxing weave wig_install`,
    toiletries: `
      antiperspirant beard_trimmer body_wash bubble_bath bug_spray chapstick
      comb conditioner condoms cotton_buds cotton_pads cotton_wool deodorant
      dry_shampoo face_wash floss hair_gel hair_wax hairspray hand_cream
      hand_wash handwash insect_repellent loofah lotion menstrual_cup
      mouthwash nail_clippers pads panty_liners period_pants pomade q_tips
      razor razor_blades razors sanitary_towels sanitiser shampoo shaver
      shaving_cream shaving_foam shaving_gel shower_gel soap sunscreen talc
      tampons toiletries toothbrush toothpaste vaseline`,
    health: `
      acupuncturist allergy_meds ambulance_bill ankle_brace antiseptic
      arch_supports back_brace bandage blister_plasters blood_pressure_monitor
      blood_tests catheters clinic_fee cold_medicine cold_pack commode
      compression_socks creatine crutches deductible dental_floss
      dental_insurance dental_plan denture_glue doctor_s_fee ear_plugs
      earplugs eye_mask eye_patch first_aid_kit gauze glucometer
      glucose_strips hand_sanitizer health_cover health_insurance hearing_aid
      hearing_aid_batteries hearing_aids hearing_test heat_patches
      hospital_bill hospital_fee hot_pack incontinence_pads inhaler_spacer
      insoles kinesio_tape knee_brace knee_sleeves lab_fees lab_test lancets
      masks medicaid medical_aid medical_bill medical_insurance
      medical_supplies medicare mediclaim mobility_scooter mouth_guard
      myprotein nasal_strips neck_pillow orthotic orthotics ostomy_supplies
      oximeter pill_box pill_organiser pregnancy_tests private_health
      prosthetic protein_powder reading_glasses rollator saline sling splint
      sports_massage support_bandage tens_machine test_strips thermometer
      vision_plan walker walking_frame walking_stick ward_fee wheelchair whey
      whey_protein wrist_brace x_rays zimmer`,
  },
  shop: {
    pharmacy: `at_boots from_boots in_boots`,
    beauty: `wax`,
    hair: `fade trim`,
    toiletries: `shower`,
  },
};
