import type {Vocabulary} from '../vocabulary';

export const SERVICES: Vocabulary = {
  expense: {
    repairs: `
      arrotino aggiustato aggiustata corniciaio restauratore tapparellista
      frigorista lattoniere parquettista serrature disotturazione
      sturalavandini sgombero svuotacantine montaggio_mobili`,
    household: `
      stiratura lavasecco lavaggio_(tappeti|piumone|piumoni)
      pulizia_(scale|vetri|casa) stagnola nastro_adesivo calendario
      bombola_gas carbone diavolina`,
    clothes: `
      risuolare risuolato sartoria rammendo riparazione_scarpe cerniera_lampo
      camicie giacche maglie magliette canottiere gonne vestitino tute`,
    parking: `
      posteggiatore parcheggiatore grattino gratta_e_sosta
      pass_(residenti|ztl) permesso_(ztl|residenti|sosta)`,
    vehicle: `
      pedaliera gomma foratura_bici riparazione_(auto|bici|moto|scooter)
      fuoribordo assicurazione_(scooter|motorino|camper)`,
    work: `
      cqc iscrizione_(albo|ordine)
      quota_(ordine|albo|radiotaxi|cooperativa|consorzio) radiotaxi
      polizza_professionale rc_professionale firma_digitale timbri timbro
      rotoli siae diritto_camerale camera_di_commercio tipografia manifesti
      insegna insegne vetrofanie
      affitto_(sala|poltrona|capannone|terreno|magazzino)
      noleggio_(attrezzi|ponteggio|furgone) smaltimento discarica terzista
      contoterzista sala_prove fonico inserzione sponsorizzate`,
    health: `
      misericordia ambulanza_privata analisi_private iniezioni_a_domicilio
      infermiere infermiera_a_domicilio plantare cure_termali fanghi
      decontratturante massaggio_decontratturante`,
    taxes: `
      lampada_votiva luce_votiva loculo concessione_cimiteriale
      passo_carrabile tosap canone_unico imposta_di_registro successione
      registrazione_contratto rinnovo_(passaporto|permesso|carta_d_identita)
      fototessere cittadinanza`,
    leisure: `
      gita_(sociale|parrocchiale|organizzata) quota_gita
      tessera_(arci|circolo|pro_loco) biliardo pedalo
      noleggio_(canoa|sup|pedalo) kickstarter abbonamento_(rivista|giornale)`,
    courses: `
      italki corso_(online|di_inglese|di_cucina|di_fotografia|di_lingua)
      esame_(patente|di_guida) foglio_rosa conservatorio
      scuola_di_(musica|danza|lingue)`,
    snacks: `
      cantucci strudel sfogliatelle pasticciotto pasticciotti cassatelle
      bomboloni crespelle zucchero_filato caldarroste lupini tarallo`,
    restaurant: `
      frico pici casoncelli piada canederlo malga trattorie fritto
      sarde_in_saor pane_ca_meusa stigghiola arancine arancini pizze panini
      tramezzini kebabbaro`,
    groceries: `
      bufala nduja ortolano cruschi mirtillo miscela caffe_macinato fico
      sambuco canocchie`,
    drinks: `
      tajut gottino bianchino prosecchino quartino mezzo_litro_di_vino pirlo
      hugo`,
    family: `isofix ovetto girello sterilizzatore scaldabiberon`,
    lodging: `alloggio pernotto cuccetta masseria`,
  },
  destined: {
    vehicle: `ypsilon clio yaris lambretta ducato doblo fiorino`,
  },
};
