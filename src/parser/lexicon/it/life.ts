import type {Vocabulary} from '../vocabulary';

export const LIFE: Vocabulary = {
  person: `
    amica amiche amichetta amichetto amici amico babbo bambina bambini bambino
    bimba bimbi bimbo bisnonna bisnonno coetanei cognata cognato coinqui
    coinquilina coinquilino comare comitiva compagna compagni compagno compare
    consuoceri cugina cuginetto cugini cugino dirimpettaia famiglia fidanzata
    fidanzato figli figlia figlie figlio figlioccio figliola figliolo
    fratellino fratello gemelli genero genitori i_miei madre madrina mami
    mamma mammina marito mia_ex migliore_amic(o|a) mio_ex moglie morosa moroso
    neonata neonato nipote nipoti nipotina nipotine nipotini nipotino nonna
    nonni nonnina nonnino nonno nuora padre padrino papa papi parenti piccola
    piccolina piccolino piccolo pupa pupo raga ragazza ragazze ragazzi ragazzo
    regaz sorella sorellina sposa sposi sposo suocera suoceri suocero tipa
    vicina vicini vicino zia zii zio`,
  mood: {
    0: `
      abbiamo_riso adoro affetto agitata agitato allegra allegria allegro
      amareggiata amareggiato amarezza amo amore angoscia annoiata annoiato
      ansiosa ansioso appagata appagato arrabbiatura assurdo avvilito
      batticuore beata beato bella bellissima bellissimo bello benissimo
      brutta brutto buffo buonissimo buono buonumore carina carino
      che_(ridere|palle|barba|tristezza|spavento|figura|serata|giornata)
      che_bello commossa commosso commovente commozione commuovere complimenti
      complimento confusa confuso consolato contentezza credo cuore_pieno
      da_anni da_tanto daje delirio delizioso delusione dispiace dispiacere
      dispiaciuta dispiaciuto divertente divertiamo divertimento divertirsi
      divertita divertiti divertito dolcezza dolcissimo dopo_tanto emozionante
      emozionata emozionato emozione emozioni entusiasmo esausta esausto
      euforia euforico evviva fantastica fantastico felicita fierezza figata
      figo finalmente fortuna fortunato frustrante frustrazione furiosa gelosa
      geloso gentile gentilezza gioia gioioso gradevole gratitudine groppo
      ho_riso imbarazzata imbarazzato imbarazzo impaurito inaspettato
      incantata incantato incantevole incazzata incazzato incredibile
      incredulo indimenticabile infelice innervosito inquieto invidia irritato
      lacrima lacrime lutto magico magnifico magone malinconica malumore
      meno_male meraviglia meravigliato meravigliosa meraviglioso mi_accorgo
      mi_chiedo mi_manca mi_mancano mi_piace mi_sembra mi_sento
      mi_sono_(sentito|sentita) mood mortificato noia noioso non_vedo_l_ora
      nostalgia odio offesa offeso orgoglio orribile ottima ottimo pace paura
      paure pazzesco peccato penso_che pentita pentito per_fortuna perplesso
      pessimo piacere piacevole piacevolmente piaciuta piaciuto piangere
      pianti pianto preoccupazione prima_volta purtroppo rabbia rammarico
      rassegnato relax ricordi ricordo ridendo ridere rido rilassante
      rilassata rilassato rimorso rimpianto risata risate riso_tanto scherzato
      scocciato sconforto sconvolta sconvolto scoraggiato serenita sfiga
      sfinita sfinito sfortuna simpatico soddisfazione solitudine sollievo
      sorpreso sorridente sorridere sorrisi sorriso spaventata spaventato
      spavento spensieratezza spensierato speranza spettacolare splendida
      splendido squisito stanca stanco strano straziante stufa stufo stupenda
      stupendo stupita stupito stupore svuotata svuotato tenerezza tenerissimo
      tenero terrorizzato toccante top tranquilla tranquillo tristezza turbata
      turbato umiliato umore vergogna vergognato voglia voglio_bene volentieri`,
    1: `
      a_pezzi addolorata addolorato depressa depresso disperata disperato
      furioso sotto_i_piedi tristissima tristissimo`,
    2: `
      arrabbiata arrabbiato brutta_giornata che_nervi delusa deluso
      di_cattivo_umore frustrato giornata_(storta|no|pesante) giornataccia
      giu_di_morale malinconia malinconico nervosa nervoso preoccupata
      preoccupato stressata stressato triste`,
    3: `cosi_cosi`,
    4: `
      bella_giornata contenta contento di_buon_umore felice felici fiero grata
      grato orgogliosa orgoglioso serena sereno soddisfatta soddisfatto
      sollevata sollevato`,
    5: `
      al_settimo_cielo che_gioia contentissima contentissimo entusiasta
      felicissima felicissimo
      giornata_(stupenda|meravigliosa|fantastica|perfetta)`,
  },
  life: {
    1: `
      a_vedere albero andremo autunno balcone cane canzone carte casa cena
      chiamato cielo coda disegno divano dopo_il_cantiere dopo_il_lavoro
      dopo_lavoro estate finale fiori fiume foglie foto funghi gatto giardino
      giochi inverno lettera libro maestra mangiato merenda musica opera orto
      paese parco parlato patente piazza pranzo prato primavera regalo
      ricevimento sabbia salite saliti salito scritto scuola storie torta tv
      vinto vita`,
    2: `
      a_trovare abbracci abbracciato abbraccio abita acquazzone addio
      addobbato addobbi afa alba albero_di_natale altalena aneddoti
      anniversari aperitivo applausi aquilone arcobaleno arrabbiare assolo
      atterrato auguri aurora_boreale bacio bagno_al_mare bagno_caldo
      bagno_in_mare ballato balli bancarelle banda barca barzelletta battigia
      befana bevuto bicchierata blackout bomboniera bora borghi borgo bosco
      botti brace brindato brindisi briscola bufera buonanotte burraco caccia
      caminetto campagna campeggio candeline cantato canti canzoni capanna
      capodanno capriolo carnevale carri cartolina cascata castagnata castagne
      castello cattedrale cenetta centro_storico cerimonia chiacchierare
      chiacchierata chiacchierato chiacchiere chiesa chiesto_scusa chitarra
      chiuso_fuori cinema cinghiale citta coccolato coccole cocomerata collina
      comitiva commedia commilitoni compagni_di_(universita|scuola|classe)
      compie compio compiono compiuto compleanni compleanno concerto
      condoglianze confidato confidenze congratulazioni conoscenza conosciuto
      conserva coriandoli coro corteo cortile coscritti crepuscolo cruciverba
      cucciolo cucinare cucinato dating dediche delfini diluvio dipinto
      disegnato domenicale due_passi duomo eclissi elezioni emigrato epifania
      faccende falo famigliare farfalle fatto_in_casa favola favole
      fenicotteri ferie ferragosto festa festeggiare festeggiato festicciola
      fiaba fiaccolata fidanzati filastrocca film fiorita fiorito fioritura
      focolare fontana fotografato fotografie fuochi fuochi_d_artificio gelata
      giornata giostre girotondo gita gite grandinata grandinato grandine
      grigliata imbarazzante impastato incontrato infiorata invitati invitato
      invito isola krampus ladri laghetto lago lampi lanterne laurea libeccio
      litigata litigato lucciole luminarie luna lungolago lungomare maestrale
      maratona_di_(film|serie) mare mareggiata maschere matrimoni mercatini mercatino messa
      molo montagna mostra museo musicisti nascita nascondino natale nebbia
      neonata neve nevica nevicata nevicato ninna_nanna nipotini nuvole
      ombrellone onde oratorio orchestra ospitato ospiti paesaggio paesani
      paesino pagella palio panorama parchetto parco_giochi parrocchia
      partenza partiamo partiti parto pasqua pasquetta passeggio patrono
      pellegrinaggio pescare pettegolezzi pettirosso pianerottolo pianoforte
      piazzetta picnic pigiama_party pineta pioggia piove piovuto pizzata
      poesia poltrito pranzetto pranzone pregato presepe puntata
      pupazzo_di_neve puzzle quattro_passi raccontato racconti raduno ragu
      recita regalino ricamato riccio ricorrenza rimpatriate riordinato
      ritrovato riva rivisto romantica romantico romanzo rondini rosario
      rubato ruscello saggio sagra salutato saluti santuario sbocciato scacchi
      scherzo scirocco scogli scoglio scopone serata serenata sfilata sfilate
      sfornato siesta sognato sole sorpresa spettacolo spiaggetta spiaggia
      sposalizio sposini stella_cadente stelle suocere suonato svuotato
      tavolata teatro telefonata telefonato temporale terrazza terrazzo
      tombolata tortellini traffico tramontana tramonti tramonto traslocato
      trasloco tuoni uncinetto uscita uscito vacanza vacanze vacanzina vento
      viaggio vicolo videochiamata vigilia villeggiatura volontariato volpe
      votato`,
    3: `
      addio_al_(nubilato|celibato) anniversario battesimo cena_di_classe
      cenone cimitero comunione cresima d_&_d dentino diciottesimo divorzio
      e_incinta e_nat(o|a) fatto_pace fatto_visita festa_(del_paese|patronale)
      festa_a_sorpresa festa_di_compleanno fidanzamento funerale
      gita_fuori_porta in_visita infanzia innamorata innamorato lasciati
      matrimonio nozze onomastico pranzo_di_(natale|famiglia|pasqua)
      prima_parola primi_passi primo_appuntamento primo_giorno_di_scuola
      processione rimpatriata scampagnata si_fidanza si_sposa sposati sposato
      vecchie_foto veglione venut(o|a)_a_mancare vernissage`,
  },
};
