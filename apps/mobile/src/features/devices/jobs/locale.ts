import { defineLocale } from '../../../locales/define-locale.ts';

export const jobs = defineLocale({
  en: {
    gatewayOffline:
      'The hub cannot reach its gateway ({{gateway}}). Check the gateway’s power and network.',
    busyTitle: 'The gateway is busy',
    busyMessage: 'Wait for its current task to end, or stop it: {{task}}.',
    stopOther: 'Stop that task',
    failedTitle: 'That did not work',
    partialTitle: 'Some devices were left out',
    partialMessage:
      'They did not answer, or they hold another key. Check their power and try again.',
    types: {
      'zigbee-pairing': 'ZigBee pairing',
      'rts-pairing': 'RTS pairing',
      'network-map': 'a network scan',
      interview: 'a re-interview',
      remove: 'unpairing a device',
      discovery: 'IO discovery',
      rescan: 'a search for devices',
      'key-sharing': 'key sharing',
      'travel-times': 'saving travel times',
      'store-favourite': 'storing a favourite position',
    },
    failures: {
      'gateway-unreachable': 'The hub lost its gateway. Check the gateway’s power and network.',
      'gateway-busy': 'The gateway is busy, or the motor is moving. Try again in a moment.',
      'gateway-full': 'The gateway has no room left. Remove a device that you no longer use.',
      'gateway-error': 'The gateway reported a fault. Try again, and restart it if this goes on.',
      'device-unreachable':
        'The device did not answer. Check its power, or press its button to wake it.',
      'no-controller-found':
        'No other controller answered. Bring it close to the gateway and try again.',
      unsupported: 'This gateway cannot do that for this device.',
      timeout: 'It took too long and was stopped. Try again.',
      interrupted: 'The hub lost its connection meanwhile. Try again.',
    },
  },
  fr: {
    gatewayOffline:
      'La box ne joint plus sa passerelle ({{gateway}}). Vérifiez l’alimentation et le réseau de celle-ci.',
    busyTitle: 'La passerelle est occupée',
    busyMessage: 'Attendez la fin de sa tâche ou arrêtez-la : {{task}}.',
    stopOther: 'Arrêter cette tâche',
    failedTitle: 'Cela n’a pas fonctionné',
    partialTitle: 'Il manque des appareils',
    partialMessage:
      'Ils n’ont pas répondu ou ont une autre clé. Vérifiez leur alimentation et réessayez.',
    types: {
      'zigbee-pairing': 'association ZigBee',
      'rts-pairing': 'association RTS',
      'network-map': 'analyse du réseau',
      interview: 'réinterrogation',
      remove: 'dissociation d’un appareil',
      discovery: 'détection IO',
      rescan: 'recherche d’appareils',
      'key-sharing': 'partage de clé',
      'travel-times': 'enregistrement de temps de course',
      'store-favourite': 'mémorisation d’une position favorite',
    },
    failures: {
      'gateway-unreachable':
        'La box a perdu sa passerelle. Vérifiez l’alimentation et le réseau de celle-ci.',
      'gateway-busy': 'La passerelle est occupée ou le moteur tourne. Réessayez dans un instant.',
      'gateway-full': 'La passerelle est pleine. Retirez un appareil qui ne sert plus.',
      'gateway-error':
        'La passerelle a signalé une erreur. Réessayez, et redémarrez-la si cela persiste.',
      'device-unreachable':
        'L’appareil n’a pas répondu. Vérifiez son alimentation ou réveillez-le avec son bouton.',
      'no-controller-found':
        'Aucune autre commande n’a répondu. Rapprochez-la de la passerelle et réessayez.',
      unsupported: 'Cette passerelle ne sait pas faire cela pour cet appareil.',
      timeout: 'L’opération, trop longue, a été arrêtée. Réessayez.',
      interrupted: 'La box a perdu sa connexion entre-temps. Réessayez.',
    },
  },
});
