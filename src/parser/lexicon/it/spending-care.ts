import type {Vocabulary} from '../vocabulary';

export const SPENDING_CARE: Vocabulary = {
  expense: {
    pharmacy: `
      cerotti farmacia farmacista fermenti_lattici garze parafarmacia
      pastiglie_per_la_gola termometro`,
    dentist: `
      apparecchio dentista detartrasi devitalizzazione igiene_dentale
      odontotecnico ortodontista otturazione protesi_dentaria
      pulizia_(denti|dei_denti) sbiancamento`,
    optician: `lenti lenti_a_contatto montatura occhiali optometrista ottico`,
    therapy: `
      fisio fisioterapia fisioterapista linfodrenaggio logopedia logopedista
      massofisioterapista massoterapista onde_d_urto osteopata psicologa
      psicologo psicomotricita psicoterapia riflessologia shiatsu terapia`,
    hair: `
      acconciatore acconciatura balayage barba barberia barbiere capelli
      cheratina coiffeur colore_capelli colpi_di_luce colpi_di_sole extension
      meches messa_in_piega parrucca parrucchiera parrucchiere permanente
      piega ricrescita sfumatura shampoo_e_piega shatush spuntatina
      tagliacapelli taglio tinta treccine`,
    beauty: `
      abbronzante acetone acqua_di_colonia acqua_micellare anticellulite
      antirughe arricciacapelli asciugacapelli autoabbronzante baffetti
      bagno_turco blush botulino burrocacao callista centro_estetico ceretta
      ciglia cipria contorno_occhi correttore cosmetici crema
      crema_(corpo|idratante|antirughe) crema_(viso|solare|mani) depilazione
      dopobarba doposole epilatore epilazione estetista extension_ciglia
      eyeliner fard fondotinta gel_unghie karite laminazione lampada_solare
      latte_detergente limetta luce_pulsata lucidalabbra manicure mascara
      maschera_(viso|capelli) massaggiatrice massaggio matita_occhi nail_art
      olio_corpo olio_di_mandorle ombretto onicotecnica pedicure phon
      piastra_capelli pinzette pressoterapia profumeria profumo
      protezione_solare pulizia_(viso|del_viso) ricostruzione_unghie rossetto
      sauna scrub semipermanente siero smalto solarium sopracciglia spa
      spazzola struccante tatuaggio tatuatore terme trattamento_viso
      truccatrice trucchi trucco unghie`,
    toiletries: `
      antizanzare assorbenti bagnodoccia bagnoschiuma balsamo borotalco
      cera_capelli collutorio coppetta_mestruale cotton_fioc dentifricio
      deodorante detergente_intimo dischetti doccia docciaschiuma
      filo_interdentale gel_capelli igienizzante lacca lamette ovatta pettine
      preservativi rasoio regolabarba repellente salvaslip sapone saponetta
      schiuma_da_barba scovolini shampoo spazzolino tagliaunghie talco tampax`,
    health: `
      acqua_ossigenata ambulanza_privata analisi_private apparecchio_acustico
      apparecchio_aerosol assicurazione_sanitaria benda borsa_dell_acqua_calda
      busto busto_ortopedico calze_elastiche cassa_malati cassa_malattia
      catetere cavigliera collare_cervicale cure_termali
      cuscino_(lombare|cervicale|ortopedico) deambulatore decontratturante
      erboristeria fanghi fascia_lombare franchigia ghiaccio_istantaneo
      ginocchiera glucometro infermiera_a_domicilio infermiere
      iniezioni_a_domicilio lacrime_artificiali lancette mascherine
      massaggio_decontratturante misericordia misurapressione misuratore
      occhiali_da_(vista|lettura) pancera pannolone pannoloni plantare
      plantari polizza_sanitaria polsiera proteine_whey sanitaria saturimetro
      sedia_a_rotelle sfigmomanometro siringhe solette soluzione_fisiologica
      stampelle strisce_reattive tutore`,
    doctor: `
      certificato_agonistico certificato_sportivo intramoenia naturopata
      omeopata poliambulatorio
      ticket_(visita|analisi|esami|sanitario|ospedale|asl) visita_privata`,
  },
  shop: {
    doctor: `ticket`,
    beauty: `laser refill tonico`,
  },
};
