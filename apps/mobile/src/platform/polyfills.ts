// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

// ky calls this method before each retry, and React Native's AbortSignal lacks it.
if (!('throwIfAborted' in AbortSignal.prototype)) {
  Object.defineProperty(AbortSignal.prototype, 'throwIfAborted', {
    value(this: AbortSignal) {
      if (this.aborted) throw new Error('The request was aborted');
    },
  });
}
