import { addNoBreakSpaces } from '@home-energy/core/typography';

export interface Messages {
  [key: string]: string | Messages;
}

function typesetMessages<Tree extends Messages>(messages: Tree): Tree {
  const entries = Object.entries(messages).map(([key, value]) => [
    key,
    typeof value === 'string' ? addNoBreakSpaces(value) : typesetMessages(value),
  ]);
  return Object.fromEntries(entries) as Tree;
}

/** French must have exactly the keys that English has. Both are written with ordinary spaces. */
export function defineLocale<English extends Messages>(locale: {
  en: English;
  fr: NoInfer<English>;
}) {
  return typesetMessages(locale);
}
