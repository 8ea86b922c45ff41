import type {Vocabulary} from '../vocabulary';

export const SPENDING_CARE: Vocabulary = {
  expense: {
    pharmacy: `
      band_aids bandages chemist drugstore pharmacy plasters prescription
      sun_cream`,
    doctor: `co_pay consultation copay gp`,
    dentist: `
      braces crown dental dentist filling hygienist orthodontist root_canal`,
    optician: `
      contact_lenses contacts eye_exam eye_test glasses lenses optician
      optometrist spectacles varifocals`,
    therapy: `
      acupuncture chiro chiropractor counseling counselling osteopath physio
      physiotherapy psychologist therapist therapy`,
    hair: `
      balayage barber barbers beard_trim blow_dry braids cut_and_colour
      extensions fade hair hair_colour hair_cut hair_dye haircut hairdo
      hairdresser hairdressers highlights perm root_touch_up salon shave
      skin_fade stylist trim`,
    beauty: `
      acrylics aftershave anti_aging bath_bomb bath_salts bb_cream beautician
      blowout blush body_lotion botox braiding brazilian bronzer
      brow_lamination brow_tint brows cleanser cologne concealer contour
      cosmetics cuticle_oil essential_oils exfoliator eye_cream eyebrows
      eyeliner eyeshadow face_cream face_mask face_scrub facial fake_tan
      false_lashes foundation gel_nails hair_braiding hair_oil
      hair_straighteners hairbrush hairdryer henna highlighter hot_towel_shave
      infills keratin laser_hair_removal lash lash_extensions lash_lift lashes
      lip_balm lip_gloss lipstick make_up makeup mani manicure mascara massage
      mehndi micellar_water moisturiser moisturizer nail_file nail_polish
      nail_salon nail_varnish nails_done pedi pedi_mani pedicure perfume
      piercing rebond retinol sauna self_tan serum setting_spray sheet_mask
      shellac skincare spa spf spray_tan sunbed tattoo threading tweezers wax
      waxing weave wig_install blow_out eyebrow_threading face_oil hair_mask
      lash_serum makeup_remover nail_appointment press_ons`,
    toiletries: `
      body_wash conditioner condoms cotton_buds cotton_pads deodorant
      dry_shampoo face_wash floss hair_gel hairspray hand_cream lotion
      mouthwash pads razor razors sanitary_towels sanitiser shampoo
      shaving_cream shower shower_gel soap sunscreen tampons toiletries
      toothbrush toothpaste`,
    health: `
      acupuncturist ambulance_bill antiseptic arch_supports back_brace bandage
      blood_pressure_monitor blood_tests clinic_fee cold_pack
      compression_socks crutches deductible dental_floss dental_plan
      denture_glue doctor_s_fee earplugs eye_patch first_aid_kit gauze
      glucose_strips hand_sanitizer health_cover health_insurance hearing_aid
      hearing_aid_batteries hearing_aids hospital_bill hot_pack inhaler_spacer
      insoles kinesio_tape knee_brace lab_fees lab_test masks medicaid
      medical_aid medical_bill medicare mouth_guard nasal_strips neck_pillow
      orthotics pill_box pregnancy_tests private_health reading_glasses saline
      sports_massage support_bandage test_strips thermometer vision_plan
      walking_frame wrist_brace x_rays allergy_meds ankle_brace
      blister_plasters catheters cold_medicine ear_plugs eye_mask heat_patches
      hearing_test knee_sleeves medical_supplies mobility_scooter
      ostomy_supplies pill_organiser sling splint walker wheelchair`,
  },
};
