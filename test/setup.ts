// Hermes has no Intl.PluralRules, so no translation may depend on it.
delete Intl.PluralRules;

// Under Jest's CommonJS transform, the worklets plugin misses some of Swipeable's callbacks. Metro compiles them all.
const logError = console.error;
console.error = (message, ...details) => {
  if (!/callbacks in the gesture are worklets/.test(message)) {
    logError(message, ...details);
  }
};
