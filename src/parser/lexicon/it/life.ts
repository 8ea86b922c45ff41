import type {Vocabulary} from '../vocabulary';

export const LIFE: Vocabulary = {
  person: `
    mamma madre papa babbo padre genitori i_miei sorella fratello figlio
    figlia figli figlie bambino bambina bambini bimbo bimba bimbi piccolo
    piccola ragazzi ragazze moglie marito compagno compagna fidanzato
    fidanzata ragazzo ragazza moroso morosa tipa nonno nonna nonni nipote
    nipoti nipotino nipotina nipotini zio zia zii cugino cugina cugini suocero
    suocera suoceri cognato cognata genero nuora famiglia parenti amico amica
    amici amiche vicino vicina vicini coinquilino coinquilina coinqui gemelli
    regaz raga mami papi mammina nonnina nonnino bisnonna bisnonno figliolo
    figliola sorellina fratellino cuginetto nipotine piccolino piccolina pupo
    pupa neonato neonata consuoceri madrina padrino figlioccio amichetto
    amichetta migliore_amic(o|a) compagni comitiva compare comare coetanei
    dirimpettaia sposi sposa sposo mia_ex mio_ex`,
  mood: {
    5: `
      felicissimo felicissima contentissimo contentissima al_settimo_cielo
      entusiasta giornata_(stupenda|meravigliosa|fantastica|perfetta)
      che_gioia`,
    4: `
      felice felici contento contenta sereno serena grato grata orgoglioso
      orgogliosa fiero soddisfatto soddisfatta sollevato sollevata
      di_buon_umore bella_giornata`,
    3: `cosi_cosi`,
    2: `
      triste arrabbiato arrabbiata nervoso nervosa stressato stressata
      preoccupato preoccupata deluso delusa giu_di_morale malinconia
      malinconico giornata_(storta|no|pesante) giornataccia brutta_giornata
      di_cattivo_umore frustrato che_nervi`,
    1: `
      disperato disperata addolorato addolorata tristissimo tristissima
      depresso depressa a_pezzi furioso sotto_i_piedi`,
    0: `
      bello bella bellissimo bellissima stupendo meraviglioso meraviglia
      fantastico divertente divertito divertita divertiti risate ridere pianto
      commosso commossa emozione emozionato tenerezza gioia felicita
      soddisfazione nostalgia mi_manca mi_mancano mi_sento umore mood noia
      paura amore adoro amo odio finalmente che_bello top assurdo incredibile
      delirio daje evviva purtroppo peccato relax buonissimo non_vedo_l_ora
      piaciuto piaciuta piacere piacevole gradevole carino carina dolcissimo
      tenero simpatico spettacolare splendido splendida magnifico incantevole
      magico fantastica stupenda meravigliosa ottimo ottima squisito buono
      delizioso divertimento risata sorriso sorrisi sorridere scherzato
      lacrime piangere commozione commovente emozionante ricordi ricordo
      rimpianto lutto tristezza solitudine rabbia vergogna imbarazzo sollievo
      pace serenita tranquillo tranquilla rilassante rilassato rilassata
      spensierato allegria allegro entusiasmo orgoglio gratitudine fortuna
      fortunato sfortuna sfiga brutto brutta orribile pessimo noioso strano
      figo figata pazzesco
      che_(ridere|palle|barba|tristezza|spavento|figura|serata|giornata)
      spavento complimento complimenti gentile gentilezza inaspettato
      per_fortuna meno_male prima_volta dopo_tanto da_anni da_tanto
      cuore_pieno voglio_bene mi_piace mi_sembra mi_sono_(sentito|sentita)
      riso_tanto abbiamo_riso ho_riso credo penso_che mi_chiedo mi_accorgo
      stanco stanca stufo stufa voglia affetto agitato agitata allegra
      amarezza amareggiato amareggiata angoscia annoiato annoiata ansioso
      ansiosa appagato appagata arrabbiatura avvilito batticuore beato beata
      benissimo buffo buonumore commuovere confuso confusa consolato
      contentezza delusione dispiace dispiaciuto dispiaciuta dispiacere
      divertirsi divertiamo dolcezza emozioni emozionata esausto esausta
      euforia euforico fierezza frustrante frustrazione furiosa geloso gelosa
      gioioso groppo imbarazzato imbarazzata impaurito incantato incantata
      incazzato incazzata incredulo indimenticabile infelice innervosito
      inquieto invidia irritato lacrima magone malinconica malumore
      meravigliato mortificato offeso offesa paure pentito pentita perplesso
      piacevolmente pianti preoccupazione rammarico rassegnato rido ridendo
      rimorso scocciato sconforto sconvolto sconvolta scoraggiato sfinito
      sfinita sorpreso sorridente spaventato spaventata speranza
      spensieratezza straziante stupito stupita stupore svuotato svuotata
      tenerissimo terrorizzato toccante turbato turbata umiliato vergognato
      volentieri`,
  },
  life: {
    3: `
      matrimonio nozze funerale anniversario battesimo cresima comunione
      festa_di_compleanno e_nat(o|a) venut(o|a)_a_mancare rimpatriata
      primo_appuntamento fatto_visita in_visita addio_al_(nubilato|celibato)
      si_sposa sposati sposato fidanzamento si_fidanza e_incinta primi_passi
      prima_parola dentino primo_giorno_di_scuola festa_a_sorpresa
      pranzo_di_(natale|famiglia|pasqua) cena_di_classe cenone veglione
      onomastico cimitero divorzio lasciati fatto_pace innamorato innamorata
      vecchie_foto infanzia scampagnata gita_fuori_porta
      festa_(del_paese|patronale) processione diciottesimo vernissage d_&_d`,
    2: `
      compleanno festa festicciola picnic grigliata spiaggia mare montagna
      lago vacanza vacanze ferie gita viaggio concerto cinema film teatro
      museo mostra sagra a_trovare chiacchierata chiacchiere serata uscito
      uscita tramonto alba arcobaleno neve nevicato pioggia piove piovuto
      temporale sole natale pasqua pasquetta capodanno ferragosto carnevale
      messa coro cucinato litigato litigata abbraccio bacio coccole
      festeggiato festeggiare sorpresa traslocato recita saggio fuochi sognato
      incontrato conosciuto rivisto telefonato compiuto laurea rubato giornata
      tombolata briscola scopone burraco scacchi cruciverba puzzle uncinetto
      ricamato dipinto disegnato fotografato romanzo puntata cantato suonato
      ballato chitarra pianoforte banda orchestra sfilata corteo mercatini
      presepe albero_di_natale giostre parco_giochi altalena castello borgo
      centro_storico lungomare bosco castagne campagna collina isola cascata
      panorama stelle luna eclissi nebbia grandine grandinata vento afa gelata
      fiorito fiorita sbocciato rondini pettirosso volpe cinghiale capriolo
      riccio farfalle partiti atterrato traffico blackout chiuso_fuori
      ritrovato ladri riordinato svuotato faccende poltrito bagno_caldo
      videochiamata cartolina invitato invitati invito ospiti salutato saluti
      addio chiesto_scusa raccontato pregato rosario chiesa volontariato
      votato elezioni sfornato impastato fatto_in_casa tortellini ragu
      conserva bevuto brindisi brindato auguri maestrale scirocco tramontana
      bora libeccio mareggiata nevicata acquazzone parto partiamo partenza
      sposalizio compagni_di_(universita|scuola|classe) pescare caccia paesani
      abita abbracci abbracciato addobbi addobbato aneddoti anniversari
      aperitivo applausi aquilone bagno_al_mare bagno_in_mare balli bancarelle
      barca barzelletta befana bicchierata bomboniera borghi brace bufera
      buonanotte caminetto campeggio candeline canti canzoni capanna carri
      castagnata cattedrale cenetta cerimonia chiacchierato chiacchierare
      coccolato cocomerata comitiva commedia compleanni condoglianze confidato
      confidenze congratulazioni conoscenza coriandoli cortile crepuscolo
      cucciolo cucinare dediche diluvio domenicale duomo emigrato epifania
      falo famigliare favola favole fiaba fiaccolata fidanzati filastrocca
      fioritura focolare fontana fotografie fuochi_d_artificio girotondo gite
      grandinato imbarazzante infiorata laghetto lampi lanterne lucciole
      luminarie lungolago maschere matrimoni mercatino molo musicisti nascita
      nascondino neonata nevica nipotini ninna_nanna nuvole ombrellone onde
      oratorio ospitato paesaggio paesino pagella palio parrocchia passeggio
      patrono pellegrinaggio pettegolezzi pianerottolo piazzetta pigiama_party
      pineta pizzata poesia pranzetto pranzone pupazzo_di_neve racconti raduno
      regalino ricorrenza riva rimpatriate romantico romantica ruscello
      scherzo scogli scoglio serenata sfilate siesta spettacolo spiaggetta
      sposini stella_cadente suocere tavolata telefonata terrazza terrazzo
      tramonti trasloco tuoni vacanzina vicolo vigilia villeggiatura citta
      arrabbiare fenicotteri delfini aurora_boreale parchetto battigia
      santuario botti krampus dating assolo commilitoni coscritti`,
    1: `
      cane gatto giardino parco casa cena pranzo divano tv libro musica
      canzone piazza paese fiume fiori scuola maestra vita balcone chiamato
      scritto parlato mangiato carte finale lettera torta regalo vinto coda
      opera patente funghi albero estate inverno primavera autunno cielo foto
      disegno giochi orto prato sabbia storie foglie merenda ricevimento
      andremo a_vedere`,
  },
};
