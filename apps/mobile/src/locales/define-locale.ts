export interface Messages {
  [key: string]: string | Messages;
}

/** French must have exactly the keys that English has. */
export function defineLocale<English extends Messages>(locale: {
  en: English;
  fr: NoInfer<English>;
}) {
  return locale;
}
