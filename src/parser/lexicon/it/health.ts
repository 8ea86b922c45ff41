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
      donato_il_sangue`,
    medicine: `
      medicina medicine medicinale farmaco farmaci pastiglia pastiglie pillola
      compressa compresse bustina gocce sciroppo antibiotico antistaminico
      antidolorifico antinfiammatorio cortisonico pomata collirio supposta
      puntura iniezione integratore vitamina magnesio fermenti probiotici
      acido_folico statina gastroprotettore ansiolitico antidepressivo
      sonnifero prescritto dose dosaggio spray_nasale inalatore`,
    symptom: `
      mal_di mal_d male_(al|alla|ai|alle|all|il|la|le|i) fa_male fanno_male
      emicrania cefalea febbre febbricola tosse raffreddore raffreddato
      influenza brividi vomito vomitato diarrea stitichezza gonfiore gonfio
      gonfiano crampi crampo bruciore acidita reflusso gastrite colite colica
      vertigini capogiro giramenti svenuto dolore dolori dolorante indolenzito
      fitta fitte prurito sfogo orticaria dermatite livido distorsione
      storta_alla slogato stiramento strappo contrattura infortunio frattura
      vescica sangue_dal_naso infezione infiammazione infiammato allergia asma
      affanno fiato_corto tachicardia palpitazioni attacco_di_panico
      attacco_d_ansia artrite artrosi sciatica cervicale lombalgia
      colpo_della_strega torcicollo tendinite sinusite otite bronchite
      polmonite cistite congiuntivite tonsillite placche formicolio ciclo
      mestruazioni vampate spossatezza sintomi malessere malato ammalato
      naso_chiuso catarro scottatura ustione ernia acufene diabete varicella
      carie ascesso afta`,
    sleep: `
      dormito dormire dormo sonno insonnia pisolino pennichella
      notte_in_bianco`,
    measurement: `
      pressione glicemia colesterolo trigliceridi battiti frequenza_cardiaca
      saturazione pesato pesata ferritina emoglobina massa_grassa`,
  },
  measure: {
    weight: `peso pesato pesata pesare bilancia`,
    pressure: `pressione`,
    temperature: `febbre temperatura febbricola`,
    glucose: `glicemia`,
  },
  health: {
    2: `
      visita analisi terapia cura intervento diagnosi ginocchio ginocchia
      caviglia polso gomito anca spalla collo schiena gola stomaco pancia
      dente denti gengive pollice polmoni fegato reni tiroide intestino
      tendine ferita ansia depressione gravidanza incinta ovulazione peso
      bilancia digiuno dieta salute infermiera specialista cataratta pollini
      meditazione sangue richiamo farmacia ricetta_medica virus guarito
      calorie`,
    1: `
      controllo esami appuntamento seduta stanco stanchezza occhio occhi
      orecchio piede gamba braccio testa pelle naso cuore letto mg valori`,
  },
};
