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
    regaz raga`,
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
      delirio daje evviva purtroppo peccato relax buonissimo non_vedo_l_ora`,
  },
  life: {
    3: `
      matrimonio nozze funerale anniversario battesimo cresima comunione
      festa_di_compleanno e_nat(o|a) venut(o|a)_a_mancare rimpatriata
      primo_appuntamento fatto_visita in_visita`,
    2: `
      compleanno festa festicciola picnic grigliata spiaggia mare montagna
      lago vacanza vacanze ferie gita viaggio concerto cinema film teatro
      museo mostra sagra a_trovare chiacchierata chiacchiere
      (cena|pranzo|aperitivo|caffe|pizza)_(con|da|dai|coi|dalla) serata uscito
      uscita tramonto alba arcobaleno neve nevicato pioggia piove piovuto
      temporale sole natale pasqua pasquetta capodanno ferragosto carnevale
      messa coro cucinato litigato litigata abbraccio bacio coccole
      festeggiato festeggiare sorpresa traslocato recita saggio fuochi sognato
      incontrato conosciuto rivisto telefonato compiuto laurea rubato giornata`,
    1: `
      cane gatto giardino parco casa cena pranzo divano tv libro musica
      canzone piazza paese fiume fiori scuola maestra vita balcone`,
  },
};
