import type {Vocabulary} from '../vocabulary';

export const SPENDING_CARE: Vocabulary = {
  expense: {
    pharmacy: `cerotti farmacia garze parafarmacia termometro`,
    dentist: `
      apparecchio dentista devitalizzazione igiene_dentale ortodontista
      otturazione pulizia_(denti|dei_denti)`,
    optician: `lenti lenti_a_contatto occhiali ottico`,
    therapy: `
      fisio fisioterapia fisioterapista logopedista osteopata psicologa
      psicologo psicoterapia terapia`,
    hair: `
      barba barbiere capelli colore_capelli colpi_di_sole extension meches
      messa_in_piega parrucchiera parrucchiere permanente piega
      shampoo_e_piega taglio tinta`,
    beauty: `
      acqua_micellare antirughe autoabbronzante baffetti blush burrocacao
      callista centro_estetico ceretta ciglia cipria contorno_occhi correttore
      cosmetici crema crema_(corpo|idratante|antirughe)
      crema_(viso|solare|mani) depilazione dopobarba epilazione estetista
      eyeliner fard fondotinta gel_unghie laminazione lampada_solare laser
      limetta lucidalabbra manicure mascara maschera_(viso|capelli) massaggio
      matita_occhi olio_corpo ombretto pedicure phon piastra_capelli pinzette
      profumeria profumo pulizia_(viso|del_viso) refill ricostruzione_unghie
      rossetto sauna scrub semipermanente siero smalto solarium sopracciglia
      spa spazzola struccante tatuaggio terme tonico trattamento_viso trucchi
      trucco unghie`,
    toiletries: `
      assorbenti bagnoschiuma balsamo collutorio cotton_fioc dentifricio
      deodorante dischetti doccia docciaschiuma filo_interdentale lacca
      lamette preservativi rasoio sapone saponetta schiuma_da_barba shampoo
      spazzolino`,
    health: `
      acqua_ossigenata ambulanza_privata analisi_private apparecchio_acustico
      assicurazione_sanitaria benda busto busto_ortopedico calze_elastiche
      cavigliera collare_cervicale cure_termali
      cuscino_(lombare|cervicale|ortopedico) deambulatore decontratturante
      erboristeria fanghi fascia_lombare ginocchiera infermiera_a_domicilio
      infermiere iniezioni_a_domicilio lacrime_artificiali lancette mascherine
      massaggio_decontratturante misericordia misuratore
      occhiali_da_(vista|lettura) pannoloni plantare plantari sanitaria
      saturimetro sfigmomanometro siringhe soluzione_fisiologica stampelle
      strisce_reattive tutore`,
    doctor: `ticket_(visita|analisi|esami|sanitario|ospedale|asl)`,
  },
  shop: {
    doctor: `ticket`,
  },
};
