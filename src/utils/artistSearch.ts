interface SearchableArtist {
  name: string;
  koreanName: string;
  aliases: string[];
}

/** Drops case, accents, spaces and punctuation. Hangul becomes jamo, so half a syllable matches. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,:'’()*-]/g, '');
}

/** Returns the artists that have query in a name: whole matches, then prefixes, then the rest. */
export function filterArtists<T extends SearchableArtist>(artists: T[], query: string): T[] {
  const searchText = normalizeName(query);
  if (!searchText) return artists;

  const selectArtists = (isMatch: (name: string) => boolean) =>
    artists.filter(({ name, koreanName, aliases }) =>
      [name, koreanName, ...aliases].map(normalizeName).some(isMatch),
    );
  return [
    ...new Set([
      ...selectArtists(name => name === searchText),
      ...selectArtists(name => name.startsWith(searchText)),
      ...selectArtists(name => name.includes(searchText)),
    ]),
  ];
}
