import type {Vocabulary} from '../vocabulary';

export const HEALTH: Vocabulary = {
  healthKind: {
    visit: `
      ablazione agopuntura allergologo ambulanza ambulatorio amniocentesi
      analisi_del_sangue andrologo anestesia anestesista angiologo
      antinfluenzale antitetanica asl audiometria audiometrico audioprotesista
      bilancio_di_salute biopsia callista campo_visivo cardiologo
      centro_prelievi certificato_medico chemio chiropratico chirurgo clinica
      colonscopia consultorio controllo_(nei|dei_nei) cup curva_glicemica
      day_hospital densitometria dente_del_giudizio dentiera dentista
      dermatologo devitalizzazione diabetologo diagnosi diagnosticato dialisi
      dietista dietologo dimessa dimesso donato_il_sangue dott dottore
      dottoressa eco_addome ecocardiogramma ecodoppler ecografia
      elettrocardiogramma emocromo endocrinologo
      esame_(audiometrico|della_vista|dell_udito|istologico)
      esame_(urine|delle_urine) esami_del_sangue esami_di_controllo esavalente
      estrazione fisiatra fisio fisioterapia fisioterapista flebo
      fondo_oculare gastroenterologo gastroscopia geriatra gesso gine
      ginecologa ginecologo guardia_medica igiene_dentale igienista
      impegnativa impianto_dentale infiltrazione ingessato ionoforesi lastra
      logopedista magnetoterapia mammografia mappatura_(nei|dei_nei)
      massoterapia medicazione medico medico_di_base medico_di_famiglia
      meningococco moc morfologica neurologo nutrizionista oculista oncologo
      operata operato operazione ortodontista ortopanoramica ortopedico
      ospedale osteopata ostetrica otorino otturazione papilloma pediatra
      pneumococco pneumologo podologa podologo policlinico
      prelievo_(del_sangue|di_sangue|sangue) prericovero pronto_soccorso
      protesi prova_da_sforzo psichiatra psicologa psicologo psicoterapeuta
      psicoterapia pulizia_(denti|dei_denti) punti_di_sutura radiografia
      radioterapia referto reumatologo riabilitazione
      richiamo_(contro|del_vaccino|vaccino) ricoverato ricovero risonanza
      rotavirus screening seduta_(di_terapia|dallo_psicologo) senologa
      spirometria tac tampone tbe tecar test_(allergici|di_gravidanza|covid)
      trasfusione trivalente ultrasuoni urinocoltura urologo vaccinazione
      vaccino visita_(medica|di_controllo|specialistica|oculistica) visite`,
    medicine: `
      acido_folico ansiolitico antiacido antibiotico anticoagulante
      anticoncezionale antidepressivo antidolorifico antimicotico
      antinfiammatorio antipertensivo antistaminico antivirale arcoxia arnica
      aspirinetta benagol betabloccante biancospino biochetasi
      borsa_del_ghiaccio buscofen bustina capsula cardicor cardioasa cerotto
      cipralex clenil clexane collirio compressa compresse connettivina
      cortisonico crema_al_cortisone daparox dicloreum diuretico dosaggio dose
      effetti_collaterali en_gocce eparina farmaci farmaco fermenti fiala
      fiale foille froben gastroprotettore gentalyn gocce inalatore iniezione
      integratore lasitone lasonil lassativo lavaggi_nasali lixiana lucen
      magnesio medicina medicinale medicine minias momendol monuril mucolitico
      mylicon nexium norvasc okitask omeopatico pantorc pastiglia pastiglie
      peridon piano_terapeutico pillola plasil pomata potassio prescritto
      probiotici propoli puntura reparil rinazina sali_minerali sciroppo
      sintrom sonnifero spidifen spray_nasale statina stilnox suffumigi
      supposta tachidol tachiflu tantum terapia_antibiotica tintura_madre
      torvast triatec unguento valeriana vicks vitamina xarelto`,
    symptom: `
      abrasione acciacchi acciacco acidita acufene acufeni aerofagia affanno
      affaticamento afona afonia afono afta allergia allergie ammalato anemia
      angina apnea_notturna aritmia arrossamento arrossati arrossato artrite
      artrosi ascessi ascesso asma asmatico astenia attacco_d_ansia
      attacco_di_panico bernoccolo bloccato_con_la_schiena botta_(al|alla|in)
      brividi bronchiolite bronchite bruciano
      bruciato_(la|il)_(mano|dito|braccio) bruciore bruciori brufoli brufolo
      bruxismo calazio calcoli calcolo_renale calcolosi callo
      calo_di_(voce|pressione|zuccheri) capogiri capogiro carie catarro
      cefalea cefalea_a_grappolo celiachia cervicale cervicalgia chiazze ciclo
      cisti cistite claudicante colesterolo_alto colica coliche colite
      collo_(bloccato|rigido) colpo_d_aria colpo_della_strega
      colpo_di_(sole|calore) colpo_di_frusta conati congestione congiuntivite
      contrattura contratture contrazioni contusione convulsioni crampi crampo
      crisi_(d_ansia|di_panico|asmatica|epilettica) crosticine debolezza
      dentizione dermatite desquamazione diabete diarrea disidratato dispnea
      dissenteria distorsione distorsioni diverticoli dolente dolenzia
      dolorante doloranti dolore doloretto dolori dolorino dolorosa doloroso
      duole edema ematoma emicrania emorragia emorroidi epatite epicondilite
      epistassi eritema ernia eruzione escoriazione extrasistole fa_male
      fanno_male fascite fastidi fastidio febbre febbriciattola febbricola
      febbrone ferita ferito fiacca fiato_corto fibrillazione fibromialgia
      fischiano fischio_(all|nell)_orecchio fitta fitte flatulenza formicolio
      foruncolo frattura fratturato fuoco_di_sant_antonio
      gambe_(pesanti|gonfie) gastrite gastroenterite geloni gengivite
      ghiandole_gonfie giramenti giramento glaucoma
      gola_(infiammata|secca|rossa|in_fiamme) gonfia gonfiano gonfiata
      gonfiato gonfie gonfio gonfiore gonfiori gotta graffio herpes_labiale
      inappetenza incontinenza incriccato indigestione indisposta indisposto
      indolenzimento indolenzita indolenzito infettato infezione infiammata
      infiammato infiammazione influenza influenzata influenzato infortunato
      infortunio insolazione intolleranza intontito intorpidito intossicazione
      ipertensione ipoglicemia ipotensione irritazione jet_lag labirintite
      lacrimazione laringite lesione linee_di_febbre lividi livido lombalgia
      lombosciatalgia lussato lussazione mal_d mal_d_(auto|mare|orecchio)
      mal_di mal_di_(testa|schiena|gola|pancia|denti|stomaco) malanno malaria
      malaticcio malato male_(al|alla|ai|alle|all|il|la|le|i) malessere
      malesseri mancamento mastite menisco menopausa mestruazioni meteorismo
      mi_brucia mi_gira_la_testa micosi mononucleosi morbillo morso
      mosche_volanti muco naso_che_cola naso_chiuso nausee nevralgia nodulo
      occhi_(secchi|rossi|gonfi) occhio_nero orecchio_tappato orticaria
      orticarie orzaiolo ossa_rotte osteoporosi otite otiti palpitazioni
      pancia_gonfia perdite pesantezza_di_stomaco pidocchi piedi_gonfi
      pizzicore placche polmonite ponfi preso_(freddo|una_storta)
      pressione_(alta|bassa) prolasso prude pruriti prurito psoriasi pubalgia
      pulsa punto_(una|un)_(vespa|ape|calabrone|insetto) puntura_(di|d) pus
      raffreddata raffreddato raffreddore ragadi raucedine reflusso reumatismi
      ricaduta rigidita rigurgito rinite ritenzione ronzio rossore
      sangue_dal_naso sanguina sanguinamento sbandamenti scarlattina scheggia
      schiena_bloccata sciatalgia sciatalgie sciatica scottato scottatura
      scottature senso_di_nausea sentita_male sentito_male sento_male
      senza_voce sfinimento sfogo singhiozzo sintomi sinusite slogata slogato
      slogatura sonnolenza spalla_bloccata spasmi spossatezza
      stanchezza_cronica starnuti starnutire starnuto stata_male stato_male
      stipsi stiramento stitichezza stitico sto_male
      stomaco_(sottosopra|chiuso) stordita stordito storta_alla strappo
      strappo_muscolare sudorazione sudori svenimento svenuto tachicardia
      tachicardie tagliato_(il|un)_dito taglio_(al|alla|sul) tendinite
      tendiniti testa_(che_scoppia|pesante) tonsillite torcicollo torpore
      tosse tosse_(secca|grassa) tossire trauma tremolio tremore tremori
      tumefatto tumore tunnel_carpale ulcera unghia_incarnita urticaria
      ustionata ustionato ustione vampate varicella varicose verruca vertigine
      vertigini vescica vesciche vista_(annebbiata|offuscata) voce_andata
      vomitare vomitato vomito zecca zoppicare zoppico`,
    sleep: `
      chiuso_occhio dormire dormita dormitina dormito dormo insonnia
      nottataccia notte_in_bianco pennichella pisolino riposino risvegli
      russare sonno`,
    measurement: `
      battiti colesterolo creatinina emoglobina ferritina frequenza_cardiaca
      girovita glicata glicemia globuli inr massa_grassa pesata pesato
      piastrine pressione pulsazioni saturazione saturimetro transaminasi
      trigliceridi ves`,
  },
  measure: {
    weight: `bilancia pesare pesata pesato peso`,
    pressure: `diastolica massima minima pressione sistolica`,
    temperature: `febbre febbricola temperatura`,
    glucose: `glicemia`,
  },
  health: {
    1: `
      appuntamento bocca braccio controllo corpo cuore esami gamba gambe
      glutine lattosio letto lingua mani mano meglio mg naso occhi occhio
      orecchio peggio pelle piede piedi richiamo seduta stanchezza stanco
      testa valori viso zucchero`,
    2: `
      adenoidi ahia alito allattamento alluce analisi anca ansia anticorpi
      aorta appetito arterie articolazioni ascella astinenza avambraccio
      bacino benigno bilancia bronchi calcagno calorie capillari cartilagine
      cataratta caviglia caviglie cervello cicatrice circolazione cistifellea
      clavicola coccige collo colon convalescenza corde_vocali cornea
      coronarie coscia costole cranio cronico cuoio_capelluto cura dente denti
      depressione diaframma diagnosi dieta difese_immunitarie digestione
      digiuno disinfettato dita dito dormire dormito dormo duodeno dx
      emoglobina esito esofago falange farmacia farmacista fasciatura feci
      fegato femore ferita fianchi fianco gengive ghiandole ginocchia
      ginocchio gola gomiti gomito gravidanza guarigione guarito in_malattia
      incinta infermiera inguine intervento intestinale intestino labbro
      laringe legamenti legamento linfonodi lombare malattia mandibola
      mascella meditazione metabolismo migliorata milza molare muscolare
      muscoli muscolo narice nervo nervo_sciatico non_passa nuca omero
      orecchie ormonale ormoni ossa ossigeno osso ovaie ovulazione palato
      palpebra pancia pancione pancreas panico peggiorata peggiorato pelvico
      pennichella perone peso pisolino pollice pollini polmone polmoni
      polpaccio polsi polso postura prostata renale reni respiro retina
      ricetta_medica rotula salute sangue sanitario scalcia scapola schiena
      sciatico seno senza_alcol senza_fumare senza_sigarette
      sistema_immunitario sonno spalla specialista stampelle sterno stomaco sx
      tallone tempie tendine terapia tibia timpano tiroide tonsille torace
      trachea trimestre udito unghia urine utero varici vascolare vena vene
      vertebra vertebre virale virus visita zigomo`,
    3: `
      allattare apnee apnee_notturne apparecchio bicchieri_d_acqua
      caduta_capelli circonferenza circonferenza_addominale in_occhio
      litri_d_acqua minzione negativo_al nell_occhio occhio_(rosso|gonfio)
      percentile perdo_capelli perdo_i_capelli poppata poppate positiva_al
      positivo_al urinare`,
  },
};
