import type {Vocabulary} from '../vocabulary';

export const SPENDING_FAMILY: Vocabulary = {
  expense: {
    courses: `
      art_lessons babbel certification conference_ticket course dance_lessons
      driving_lesson driving_test drum_lessons evening_class exam_fee
      exam_registration grinds guitar_lessons ielts irish_dancing italki
      language_class language_course lessons masterclass music_lessons
      online_course piano_lessons preply riding_lessons seminar
      singing_lessons study_materials summer_school swim_lessons
      swimming_lessons tennis_lessons test_fee theory_test toefl tuition tutor
      tutor_fee tutoring violin_lessons webinar_fee workshop`,
    school: `
      binding book_fair campus_card college_fees course_books
      dissertation_printing enrollment enrolment exam_fees field_trip
      graduation_fee graduation_gown highlighters lab_coat lab_fee lunch_money
      maths_tutor pencil_case photocopies photocopying printing_credit
      protractor pta revision_guide school_bag school_books school_bus
      school_dinners school_fee school_fees school_lunch school_photos
      school_supplies school_trip school_uniform semester
      semester_contribution semester_fee student_loan student_union textbook
      textbooks thesis uni_fees uniform workbook yearbook`,
    childcare: `
      after_school_club au_pair babysitter babysitting breakfast_club
      childcare childminder creche day_care daycare holiday_club kindergarten
      nanny nursery playgroup preschool sitter summer_camp`,
    toys: `
      action_figure baby_toys balloons barbie_doll bath_toys building_blocks
      colouring_book colouring_books craft_kit crayons doll dolls_house
      dress_up duplo hot_wheels lego nerf party_bags party_supplies play_doh
      playmobil plushie puppets rattle remote_control_car slime soft_toy
      stuffed_animal teddy teddy_bear toy toys trampoline tricycle`,
    family: `
      alimony allowance baby_clothes baby_food baby_monitor baby_wipes babygro
      bibs breast_pump buggy car_seat care_home carer child_maintenance
      child_support christening_gown cot diapers dummy elder_care elderly_care
      formula high_chair home_help kids_clothes kids_club kids_party
      little_league maternity_clothes muslins nappies nappy nursing_home
      onesie pacifier parents_allowance party_entertainer pocket_money pram
      pushchair remittance school_shoes scouts sent_home sippy_cup soccer_fees
      stroller swaddle teether tooth_fairy white_noise_machine wipes`,
    vet: `flea_treatment vet vets wormer`,
    petfood: `(dog|cat)_treats (dog|cat|pet|fish|bird)_food kibble`,
    pets: `
      aquarium_filter bird_cage boarding cat_flap cat_litter cat_toy cat_tree
      cattery chew_toy collar dog_bed dog_coat dog_grooming dog_lead
      dog_sitter dog_toy dog_training dog_walker farrier fish_tank flea
      flea_collar flea_drops groomer grooming hamster_cage harness hay_bale
      hoof hutch kennels leash litter livery microchip muzzle neutering
      pet_carrier pet_insurance pet_shop pet_sitter poo_bags poop_bags
      puppy_class puppy_pads scratching_post spay tick_treatment vet_bill
      worming`,
  },
  shop: {
    school: `class college lesson school uni university`,
    family: `baby children kids`,
    pets: `cat dog hamster kitten pet puppy rabbit`,
  },
  destined: {
    pets: `
      budgie cat collie dog doggo ferret goldfish guinea_pig hamster horse
      kitten kitty labrador parrot pet pony pup puppy rabbit retriever spaniel
      terrier tortoise`,
    courses: `course`,
  },
};
