import type {Vocabulary} from '../vocabulary';

export const SPENDING_FAMILY: Vocabulary = {
  expense: {
    courses: `
      art_lessons babbel cello_lesson certification coaching_class
      coaching_fees conference_ticket course dance_lessons diploma
      driving_instructor driving_lesson driving_school driving_test
      drum_lesson drum_lessons english_lesson evening_class exam_fee
      exam_registration first_aid_course flute_lesson french_lesson gmat gre
      grinds guitar_lessons harp_lesson ielts irish_dancing italian_lesson
      italki kumon language_class language_course learner_permit lessons
      masterclass mock_test music_lessons music_teacher neet night_class
      night_school online_course piano_lesson piano_lessons piano_teacher
      preply provisional_licence resit riding_lessons seminar singing_lesson
      singing_lessons spanish_lesson study_materials summer_school
      swim_lessons swimming_lessons tennis_lessons test_fee test_series
      theory_test toefl tuition tutor tutor_fee tutorial tutoring upsc
      violin_lesson violin_lessons webinar_fee workshop`,
    school: `
      act_fee admission_fee application_fee assessment_books binding book_fair
      campus_card cap_and_gown class_trip college_fees course_books
      course_fees course_reader coursebook diss dissertation_printing
      enrollment enrolment exam_fees exercise_books field_trip flashcards
      geometry_set graduation_fee graduation_gown graduation_photos hecs
      highlighters lab_coat lab_fee library_fine lunch_money maths_tutor
      past_papers pe_kit pencil_case photocopies photocopy photocopying
      poster_board printing_credit printout prom_ticket protractor pta
      revision_books revision_guide sat_fee scantron sch_fees school_bag
      school_books school_bus school_dinners school_disco school_excursion
      school_fee school_fees school_lunch school_meals school_photos
      school_supplies school_trip school_uniform schoolbag schoolbooks
      schoolfees science_fair semester semester_contribution semester_fee
      student_fees student_loan student_union term_fees textbook textbooks
      thesis tuition_fees u_3_a uni_books uni_fees uniform
      voluntary_contribution workbook worksheets xerox yearbook`,
    childcare: `
      after_school_care after_school_club aftercare afterschool au_pair ayah
      babysitter babysitting breakfast_club childcare childminder childminding
      creche day_camp day_care daycare holiday_club kinder_fees kindergarten
      kindy minder montessori nanny nursery oshc playgroup playschool
      preschool sitter summer_camp vacation_care wraparound_care`,
    toys: `
      action_figure baby_toys balance_bike balloons barbie_doll bath_toys
      beyblade building_blocks colouring_book colouring_books craft_kit
      crayons doll dollhouse dolls_house dress_up duplo fidget hot_wheels lego
      nerf paddling_pool party_bags party_supplies play_doh playdough
      playmobil playset plushie puppets rattle remote_control_car
      rocking_horse sandbox sandpit scalextric slime soft_toy squishmallow
      sticker_book stuffed_animal stuffie swing_set teddy teddy_bear toy
      toy_car toys trampoline tricycle water_pistol`,
    family: `
      aged_care alimony allowance assisted_living baby_bottles baby_carrier
      baby_class baby_clothes baby_food baby_formula baby_gate baby_group
      baby_milk baby_monitor baby_wipes babygro babygrow bassinet bibs
      booster_seat bounce_house bouncy_castle breast_pump buggy car_seat
      care_home caregiver carer changing_mat child_maintenance child_support
      christening_gown cot crib diapers dummy elder_care elderly_care formula
      girl_guides high_chair highchair home_care home_help kids_clothes
      kids_club kids_party little_league maternity_clothes moses_basket
      muslins nappies nappy nappy_cream nursing_home onesie pacifier
      parents_allowance party_entertainer playpen pocket_money potty pram
      pushchair remittance respite_care school_shoes scouts sent_home
      sent_money_home sippy_cup sleepsuit soccer_fees soother stair_gate
      steriliser stroller swaddle teether toddler_group tooth_fairy
      white_noise_machine wipes`,
    vet: `
      desexing dewormer deworming flea_treatment heartworm neutered spayed
      spaying vet veterinarian veterinary vets wormer`,
    petfood: `
      (dog|cat)_treats (dog|cat|pet|fish|bird)_food birdseed catnip
      chicken_feed dog_biscuits dog_chews dry_food haylage horse_feed kibble
      kitten_food layers_pellets mealworms puppy_food rabbit_food rawhide
      wet_food`,
    pets: `
      adoption_fee agistment aquarium_filter bird_cage boarding bridle
      cat_flap cat_litter cat_toy cat_tree cattery chew_toy collar dog_bed
      dog_coat dog_grooming dog_lead dog_sitter dog_toy dog_training
      dog_walker dog_walking doggy_daycare farrier fish_tank flea flea_collar
      flea_drops flea_meds flea_tablets groomer grooming hamster_cage harness
      hay_bale hoof horseshoes hutch kennel kennels leash litter litter_tray
      livery microchip muzzle neutering pet_carrier pet_insurance pet_shop
      pet_sitter poo_bags poop_bags puppy_class puppy_pads scratching_post
      spay stabling terrarium tick_meds tick_treatment vet_bill vivarium
      worming worming_tablets`,
  },
  shop: {
    school: `class college lesson school uni university`,
    family: `baby children kids`,
    pets: `cat dog hamster kitten pet puppy rabbit`,
  },
  destined: {
    pets: `
      beagle budgie bulldog bunny cat chihuahua chooks cockapoo cockatiel
      collie dachshund dog doggo ferret gecko gelding gerbil goldfish
      guinea_pig hamster hens horse husky kitten kitty labradoodle labrador
      lurcher moggy parrot pet pony poodle pug pup puppy rabbit retriever
      spaniel staffy terrier tortoise whippet`,
    courses: `course`,
    vet: `vet vets`,
    family: `for_the_baby`,
  },
};
