/** Returns 'pt' for 'pt-BR' or 'pt_BR', and '' when `locale` is missing. */
export function getLanguageSubtag(locale) {
  return (locale ?? '').split(/[-_]/)[0].toLowerCase();
}
