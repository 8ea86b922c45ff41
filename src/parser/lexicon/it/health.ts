import type {Vocabulary} from '../vocabulary';

export const HEALTH: Vocabulary = {
  healthKind: {
    visit: `
      medico dottore dottoressa dott guardia_medica medico_di_base pediatra
      dentista ortodontista igienista oculista otorino cardiologo dermatologo
      neurologo oncologo urologo ginecologo ginecologa ostetrica ortopedico
      psichiatra psicologo psicologa psicoterapeuta psicoterapia fisio
      fisioterapia fisioterapista osteopata podologo nutrizionista dietologo
      dietista endocrinologo reumatologo allergologo gastroenterologo
      diabetologo fisiatra chirurgo logopedista ospedale policlinico
      ambulatorio clinica pronto_soccorso asl cup
      visita_(medica|di_controllo|specialistica|oculistica) analisi_del_sangue
      esami_del_sangue prelievo_(del_sangue|di_sangue|sangue) emocromo
      radiografia lastra ecografia risonanza tac biopsia mammografia
      colonscopia gastroscopia elettrocardiogramma moc referto impegnativa
      vaccino vaccinazione antinfluenzale antitetanica tampone operato operata
      ricovero ricoverato otturazione devitalizzazione
      pulizia_(denti|dei_denti) chemio dialisi infiltrazione agopuntura
      donato_il_sangue igiene_dentale ablazione estrazione impianto_dentale
      dente_del_giudizio dentiera ortopanoramica densitometria ecocardiogramma
      eco_addome ecodoppler morfologica amniocentesi spirometria audiometria
      campo_visivo fondo_oculare mappatura_(nei|dei_nei)
      controllo_(nei|dei_nei) urinocoltura esame_(urine|delle_urine)
      curva_glicemica prova_da_sforzo test_(allergici|di_gravidanza|covid)
      screening day_hospital prericovero anestesia anestesista dimesso dimessa
      riabilitazione tecar ultrasuoni magnetoterapia ionoforesi massoterapia
      chiropratico seduta_(di_terapia|dallo_psicologo) consultorio
      medico_di_famiglia ambulanza gesso ingessato punti_di_sutura medicazione
      flebo trasfusione radioterapia protesi senologa andrologo pneumologo
      geriatra angiologo diagnosi diagnosticato esami_di_controllo
      certificato_medico centro_prelievi callista podologa operazione
      audiometrico esame_(audiometrico|della_vista|dell_udito|istologico)
      visite esavalente trivalente rotavirus meningococco pneumococco
      papilloma tbe richiamo_(contro|del_vaccino|vaccino) bilancio_di_salute`,
    medicine: `
      medicina medicine medicinale farmaco farmaci pastiglia pastiglie pillola
      compressa compresse bustina gocce sciroppo antibiotico antistaminico
      antidolorifico antinfiammatorio cortisonico pomata collirio supposta
      puntura iniezione integratore vitamina magnesio fermenti probiotici
      acido_folico statina gastroprotettore ansiolitico antidepressivo
      sonnifero prescritto dose dosaggio spray_nasale inalatore capsula fiala
      fiale antiacido lassativo anticoagulante diuretico betabloccante
      antipertensivo antimicotico antivirale mucolitico cerotto
      crema_al_cortisone unguento tintura_madre omeopatico valeriana
      biancospino arnica propoli potassio sali_minerali anticoncezionale
      effetti_collaterali piano_terapeutico terapia_antibiotica
      borsa_del_ghiaccio lavaggi_nasali suffumigi clenil rinazina tantum
      froben benagol biochetasi plasil peridon lucen nexium pantorc cardicor
      triatec norvasc torvast lasitone xarelto lixiana sintrom okitask
      spidifen momendol dicloreum arcoxia tachidol en_gocce minias stilnox
      cipralex daparox eparina clexane buscofen monuril mylicon foille
      gentalyn connettivina reparil lasonil tachiflu vicks aspirinetta
      cardioasa`,
    symptom: `
      mal_di mal_d male_(al|alla|ai|alle|all|il|la|le|i) fa_male fanno_male
      emicrania cefalea febbre febbricola tosse raffreddore raffreddato
      influenza brividi vomito vomitato diarrea stitichezza gonfiore gonfio
      gonfiano crampi crampo bruciore acidita reflusso gastrite colite colica
      vertigini capogiro giramenti svenuto dolore dolori dolorante indolenzito
      fitta fitte prurito sfogo orticaria livido distorsione storta_alla
      slogato stiramento strappo contrattura infortunio frattura vescica
      sangue_dal_naso infezione infiammazione infiammato allergia asma affanno
      fiato_corto tachicardia palpitazioni attacco_di_panico attacco_d_ansia
      artrite artrosi sciatica cervicale lombalgia colpo_della_strega
      torcicollo tendinite sinusite otite bronchite polmonite cistite
      congiuntivite tonsillite placche formicolio ciclo mestruazioni vampate
      spossatezza sintomi malessere malato ammalato naso_chiuso catarro
      scottatura ustione ernia acufene diabete varicella carie ascesso afta
      fuoco_di_sant_antonio osteoporosi sciatalgia cervicalgia lombosciatalgia
      mal_di_(testa|schiena|gola|pancia|denti|stomaco) dolorino doloretto
      duole dolente acciacchi acciacco indisposto indisposta influenzato
      influenzata febbrone linee_di_febbre starnuti naso_che_cola raucedine
      senza_voce afono afona nausee conati rigurgito dissenteria stitico
      meteorismo pesantezza_di_stomaco indigestione intossicazione
      intolleranza emorroidi calcoli calcolo_renale diverticoli ulcera
      gonfiato gonfiata gonfia gonfie tumefatto ematoma botta_(al|alla|in)
      tagliato_(il|un)_dito taglio_(al|alla|sul) ferito ferita scottato
      bruciato_(la|il)_(mano|dito|braccio)
      punto_(una|un)_(vespa|ape|calabrone|insetto) puntura_(di|d) zecca morso
      eritema arrossati arrossamento brufoli psoriasi micosi verruca callo
      unghia_incarnita orzaiolo occhi_(secchi|rossi|gonfi)
      vista_(annebbiata|offuscata) ronzio fischio_(all|nell)_orecchio
      orecchio_tappato mi_gira_la_testa giramento sbandamenti mancamento
      svenimento tremore tremori intorpidito bloccato_con_la_schiena
      schiena_bloccata incriccato zoppico zoppicare lussazione menisco
      tunnel_carpale epicondilite fascite pubalgia extrasistole aritmia
      fibrillazione ipertensione ipoglicemia anemia gotta celiachia menopausa
      contrazioni perdite nodulo cisti tumore ricaduta sudori inappetenza
      debolezza fiacca disidratato colpo_di_(sole|calore) insolazione pidocchi
      dentizione morbillo scarlattina bruciano prude pulsa fastidio sto_male
      stato_male stata_male sentito_male sentita_male sento_male mi_brucia
      malaria epatite mononucleosi gastroenterite labirintite voce_andata
      calo_di_(voce|pressione|zuccheri) pressione_(alta|bassa)
      mal_d_(auto|mare|orecchio) jet_lag gambe_(pesanti|gonfie) piedi_gonfi
      ritenzione vesciche geloni ragadi mastite scheggia
      collo_(bloccato|rigido) spalla_bloccata testa_(che_scoppia|pesante)
      stomaco_(sottosopra|chiuso) preso_(freddo|una_storta) malanno malaticcio
      abrasione acufeni aerofagia afonia affaticamento allergie angina
      apnea_notturna arrossato ascessi asmatico astenia bernoccolo
      bronchiolite bruciori brufolo calcolosi calazio capogiri
      cefalea_a_grappolo chiazze claudicante colesterolo_alto coliche
      colpo_d_aria colpo_di_frusta congestione contratture contusione
      convulsioni crisi_(d_ansia|di_panico|asmatica|epilettica) crosticine
      dermatite desquamazione dispnea distorsioni dolenzia doloranti dolorosa
      doloroso edema emorragia epistassi eruzione escoriazione fastidi
      febbriciattola fibromialgia flatulenza foruncolo fratturato gengivite
      ghiandole_gonfie glaucoma gola_(infiammata|secca|rossa|in_fiamme)
      gonfiori graffio herpes_labiale incontinenza indolenzimento indolenzita
      infiammata infettato infortunato intontito ipotensione irritazione
      lacrimazione laringite lesione lividi lussato malesseri muco nevralgia
      occhio_nero orticarie ossa_rotte otiti pancia_gonfia pizzicore ponfi
      prolasso pruriti pus raffreddata reumatismi rigidita rinite rossore
      sanguina sanguinamento sciatalgie scottature senso_di_nausea sfinimento
      singhiozzo slogata slogatura sonnolenza spasmi stanchezza_cronica
      starnutire stipsi stordito stordita strappo_muscolare sudorazione
      tachicardie tendiniti torpore tossire tosse_(secca|grassa) trauma
      tremolio urticaria ustionato varicose vertigine vomitare bruxismo
      mosche_volanti starnuto ustionata fischiano`,
    sleep: `
      dormito dormire dormo sonno insonnia pisolino pennichella
      notte_in_bianco dormita dormitina riposino chiuso_occhio nottataccia
      russare risvegli`,
    measurement: `
      pressione glicemia colesterolo trigliceridi battiti frequenza_cardiaca
      saturazione pesato pesata ferritina emoglobina massa_grassa glicata
      creatinina transaminasi piastrine globuli girovita saturimetro inr ves
      pulsazioni`,
  },
  measure: {
    weight: `peso pesato pesata pesare bilancia`,
    pressure: `pressione massima minima sistolica diastolica`,
    temperature: `febbre temperatura febbricola`,
    glucose: `glicemia`,
  },
  health: {
    2: `
      visita analisi terapia cura intervento diagnosi ginocchio caviglia polso
      gomito anca spalla collo schiena gola stomaco pancia dente denti gengive
      pollice polmoni fegato reni tiroide intestino tendine ferita ansia
      depressione gravidanza incinta ovulazione peso bilancia digiuno dieta
      salute infermiera specialista cataratta pollini meditazione sangue
      farmacia ricetta_medica virus guarito calorie dito dita alluce tallone
      polpaccio coscia inguine fianco costole torace sterno mandibola nuca
      tempie palpebra udito tonsille linfonodi prostata utero ovaie seno colon
      pancreas cistifellea arterie vene varici nervo muscolo muscoli legamento
      cartilagine vertebre ossa articolazioni lombare cicatrice fasciatura
      stampelle respiro appetito digestione urine feci ormoni allattamento
      trimestre cronico benigno malattia in_malattia convalescenza guarigione
      migliorata peggiorata panico esito farmacista dormito dormire dormo
      sonno pisolino pennichella corde_vocali non_passa pancione scalcia
      senza_alcol senza_fumare senza_sigarette astinenza adenoidi alito
      anticorpi aorta ascella avambraccio bacino bronchi calcagno capillari
      caviglie cervello circolazione clavicola coccige cornea coronarie cranio
      cuoio_capelluto diaframma difese_immunitarie duodeno emoglobina esofago
      falange femore fianchi ghiandole ginocchia gomiti intestinale labbro
      laringe legamenti mascella metabolismo milza molare muscolare narice
      nervo_sciatico omero ormonale orecchie osso palato pelvico perone
      polmone polsi postura renale retina rotula scapola sciatico
      sistema_immunitario tibia timpano trachea unghia vascolare vena vertebra
      virale zigomo ahia peggiorato disinfettato ossigeno sanitario dx sx`,
    1: `
      controllo esami appuntamento seduta stanco stanchezza occhio occhi
      orecchio piede gamba braccio testa pelle naso cuore letto mg valori mano
      mani gambe piedi bocca lingua viso corpo zucchero glutine lattosio
      meglio peggio richiamo`,
    3: `
      apnee apnee_notturne circonferenza circonferenza_addominale apparecchio
      positivo_al positiva_al negativo_al percentile urinare minzione
      occhio_(rosso|gonfio) in_occhio nell_occhio perdo_capelli
      perdo_i_capelli caduta_capelli allattare poppata poppate litri_d_acqua
      bicchieri_d_acqua`,
  },
  plain: `calle`,
};
