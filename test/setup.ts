// Hermes has no Intl.PluralRules, so no translation may depend on it.
delete Intl.PluralRules;
