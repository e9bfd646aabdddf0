import { normalizeSearchText } from '@planner/core/search/normalize-search-text';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

/** Returns "New York" for "America/New_York". */
export function formatTimeZone(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function normalizeName(name: string): string {
  return normalizeSearchText(name.replaceAll('_', ' ')).trim();
}

/** Matches a zone's city, country, name or abbreviation. The result is ordered by UTC offset. */
export function searchTimeZones(query: string): RawTimeZone[] {
  const normalizedQuery = normalizeName(query);
  return rawTimeZones.filter(({ group, mainCities, countryName, alternativeName, abbreviation }) => {
    const names = [...group, ...mainCities, countryName, alternativeName, abbreviation];
    return normalizeName(names.join(' ')).includes(normalizedQuery);
  });
}
