import { defineLocale } from '../../locales/define-locale.ts';

export const pairing = defineLocale({
  en: {
    title: 'Add device',
    chooseProtocol: 'How does it connect?',
    protocolHint: 'Look for the logo on the device, its box or its remote.',
    pairElsewhere: 'Pair it with the app of your gateway ({{gateway}}). It will then appear here.',
    protocols: {
      zigbee: {
        title: 'ZigBee',
        examples: 'Bulbs, plugs, radiator valves and sensors',
        noGateway: 'Your hub has no ZigBee gateway. Your installer can connect Zigbee2MQTT to it.',
      },
      io: {
        title: 'IO',
        examples: 'Somfy and Velux shutters and windows marked io-homecontrol',
        noGateway:
          'Your hub has no IO gateway. Your installer can connect a Velux KLF 200 or a Somfy TaHoma to it.',
      },
      rts: {
        title: 'RTS',
        examples: 'Somfy shutters, blinds and awnings with an RTS remote',
        noGateway:
          'Your hub has no RTS gateway. Your installer can connect an ESPSomfy-RTS or a Somfy TaHoma to it.',
      },
      lan: {
        title: 'Home network',
        examples: 'Shelly energy meters',
        noGateway:
          'A Shelly energy meter appears by itself once your installer has added it to the hub’s settings.',
      },
    },
    start: 'Start pairing',
    search: 'Find devices',
    searching: 'Looking for devices…',
    includeDeleted: 'Also bring back deleted devices',
    adding: 'Adding to your home…',
    paired: 'Paired',
    nothingFound: 'No new device found',
    zigbee: {
      title: 'Pair a ZigBee device',
      step1: 'Power the device, close to where it will stay.',
      step2: 'Start pairing. Your hub then accepts new devices for 2 minutes.',
      step3: 'Put the device in pairing mode. For most, hold the button until the light blinks.',
      remaining: 'left to pair',
      listening: 'Waiting for devices…',
      identifying_one: 'Identifying {{count}} device…',
      identifying_other: 'Identifying {{count}} devices…',
      advice: 'Reset the device as its manual says, bring it closer to the hub, and start again.',
    },
    discovery: {
      title: 'Discover IO devices',
      step1: 'Check that every motor has power.',
      step2:
        'If a motor already has a remote, press that remote’s PROG or gear button until the motor moves briefly.',
      step3: 'Start the search. It can take a few minutes.',
      advice:
        'A motor that belongs to another controller stays hidden. Receive that controller’s key in Device tools, then search again.',
    },
    rescan: {
      title: 'Add it in the maker’s app first',
      step1: 'Open the app that came with your gateway ({{gateway}}).',
      step2: 'Add the device there, and check that it works.',
      step3: 'Come back here and start the search.',
      advice:
        'Everything in your gateway is already set up here. Check that the device shows in the maker’s app.',
    },
    rts: {
      chooseType: 'What does the motor drive?',
      preparation:
        'Stand where you can see it, with a remote that already controls it. On a remote with several channels, select this motor’s own channel.',
      step: 'Step {{number}} of {{total}}',
      'prog-pressed': {
        title: 'Press PROG on the remote',
        message:
          'Hold the small button on its back for about 3 seconds. Let go as soon as the motor jogs: a short move down and up.',
      },
      jogged: {
        title: 'Did it jog?',
        message:
          'Your hub has just sent its own signal. A second short move means that the motor accepted it.',
      },
      'travel-times': {
        title: 'How long does it take?',
        message:
          'Time a full opening and a full closing with the remote. Its position is estimated from these.',
      },
      pressed: 'I pressed PROG',
      yes: 'Yes, it jogged',
      no: 'No, try again',
      pairAnother: 'Then pair another motor',
      working: 'Talking to the gateway…',
      advice: 'If it still does not jog, move the gateway closer to the motor.',
    },
    identifyHint: 'Which one is this? Try it and see.',
    useName: 'Use “{{name}}”',
    suggestedNames: {
      shutter: '{{room}} shutter',
      blind: '{{room}} blind',
      awning: '{{room}} awning',
      window: '{{room}} window',
      switch: '{{room}} switch',
      dimmer: '{{room}} light',
      thermostat: '{{room}} heating',
      meter: '{{room}} meter',
      sensor: '{{room}} sensor',
    },
    deviceNumber: 'Device {{number}} of {{total}}',
    saveAndNext: 'Save and go to the next',
    later: 'Do this later',
    added_one: 'Device added',
    added_other: '{{count}} devices added',
  },
  fr: {
    title: 'Ajouter un appareil',
    chooseProtocol: 'Comment se connecte-t-il ?',
    protocolHint: 'Cherchez le logo sur l’appareil, sa boîte ou sa télécommande.',
    pairElsewhere:
      'Associez-le avec l’application de votre passerelle ({{gateway}}). Il apparaîtra ensuite ici.',
    protocols: {
      zigbee: {
        title: 'ZigBee',
        examples: 'Ampoules, prises, têtes thermostatiques et capteurs',
        noGateway:
          'Votre box n’a pas de passerelle ZigBee. Votre installateur peut y relier Zigbee2MQTT.',
      },
      io: {
        title: 'IO',
        examples: 'Volets et fenêtres Somfy et Velux marqués io-homecontrol',
        noGateway:
          'Votre box n’a pas de passerelle IO. Votre installateur peut y relier une Velux KLF 200 ou une Somfy TaHoma.',
      },
      rts: {
        title: 'RTS',
        examples: 'Volets, stores et stores bannes Somfy à télécommande RTS',
        noGateway:
          'Votre box n’a pas de passerelle RTS. Votre installateur peut y relier un ESPSomfy-RTS ou une Somfy TaHoma.',
      },
      lan: {
        title: 'Réseau du logement',
        examples: 'Compteurs d’énergie Shelly',
        noGateway:
          'Un compteur Shelly apparaît tout seul dès que votre installateur l’a ajouté aux réglages de la box.',
      },
    },
    start: 'Lancer l’association',
    search: 'Rechercher des appareils',
    searching: 'Recherche en cours…',
    includeDeleted: 'Rétablir aussi les appareils supprimés',
    adding: 'Ajout à votre logement…',
    paired: 'Associé',
    nothingFound: 'Aucun nouvel appareil',
    zigbee: {
      title: 'Associer un appareil ZigBee',
      step1: 'Alimentez l’appareil, près de son emplacement définitif.',
      step2: 'Lancez l’association. La box accepte alors de nouveaux appareils pendant 2 minutes.',
      step3:
        'Mettez l’appareil en mode association. En général, maintenez son bouton jusqu’à ce que le voyant clignote.',
      remaining: 'pour associer',
      listening: 'En attente d’appareils…',
      identifying_one: 'Identification de {{count}} appareil…',
      identifying_other: 'Identification de {{count}} appareils…',
      advice:
        'Réinitialisez l’appareil comme l’indique sa notice, rapprochez-le de la box et recommencez.',
    },
    discovery: {
      title: 'Détecter des appareils IO',
      step1: 'Vérifiez que chaque moteur est alimenté.',
      step2:
        'Si un moteur a déjà une télécommande, appuyez sur son bouton PROG ou engrenage jusqu’à un bref va-et-vient.',
      step3: 'Lancez la recherche. Elle peut durer quelques minutes.',
      advice:
        'Un moteur lié à une autre commande reste invisible. Recevez la clé de cette commande dans Outils, puis relancez la recherche.',
    },
    rescan: {
      title: 'Ajoutez-le d’abord chez le fabricant',
      step1: 'Ouvrez l’application fournie avec votre passerelle ({{gateway}}).',
      step2: 'Ajoutez-y l’appareil et vérifiez qu’il fonctionne.',
      step3: 'Revenez ici et lancez la recherche.',
      advice:
        'Tous les appareils de votre passerelle sont déjà configurés ici. Vérifiez que le nouveau figure dans l’application du fabricant.',
    },
    rts: {
      chooseType: 'Quel équipement est motorisé ?',
      preparation:
        'Placez-vous de façon à le voir, avec une télécommande qui le pilote déjà. Si elle a plusieurs canaux, choisissez celui de ce seul moteur.',
      step: 'Étape {{number}} sur {{total}}',
      'prog-pressed': {
        title: 'Appuyez sur PROG',
        message:
          'Maintenez environ 3 secondes le petit bouton au dos de la télécommande. Relâchez dès que le moteur fait un bref va-et-vient.',
      },
      jogged: {
        title: 'A-t-il bougé ?',
        message:
          'La box vient d’envoyer son propre signal. Un second va-et-vient indique que le moteur l’a accepté.',
      },
      'travel-times': {
        title: 'Mesurez sa course',
        message:
          'Chronométrez une ouverture et une fermeture complètes à la télécommande. Elles servent à estimer sa position.',
      },
      pressed: 'J’ai appuyé sur PROG',
      yes: 'Oui, il a bougé',
      no: 'Non, recommencer',
      pairAnother: 'Associer ensuite un autre moteur',
      working: 'Échange avec la passerelle…',
      advice: 'S’il ne bouge toujours pas, rapprochez la passerelle du moteur.',
    },
    identifyHint: 'Lequel est-ce ? Essayez-le pour le savoir.',
    useName: 'Utiliser « {{name}} »',
    suggestedNames: {
      shutter: 'Volet {{room}}',
      blind: 'Store {{room}}',
      awning: 'Store banne {{room}}',
      window: 'Fenêtre {{room}}',
      switch: 'Interrupteur {{room}}',
      dimmer: 'Lumière {{room}}',
      thermostat: 'Chauffage {{room}}',
      meter: 'Compteur {{room}}',
      sensor: 'Capteur {{room}}',
    },
    deviceNumber: 'Appareil {{number}} sur {{total}}',
    saveAndNext: 'Enregistrer et passer au suivant',
    later: 'Plus tard',
    added_one: 'Appareil ajouté',
    added_other: '{{count}} appareils ajoutés',
  },
});
