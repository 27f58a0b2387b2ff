import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { TimeZoneList } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';
import { FieldRow } from '@app/components/FieldRow';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { getLocalTimeZone } from '@app/utils/formatDates';
import { matchesSearch } from '@app/utils/searchText';

import { formatTimeZone } from '../formatTimeZone';

const TIME_ZONES_PATH = '/api/time-zones';
const MAX_MATCH_COUNT = 6;

interface Props {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

/** "new y" finds `America/New_York`. */
function findTimeZonesByCity(timeZones: string[], cityPrefix: string): string[] {
  const pattern = `/${cityPrefix.replace(/\s+/g, '_')}`;
  return timeZones.filter((name) => matchesSearch(`/${name}`, pattern)).slice(0, MAX_MATCH_COUNT);
}

/** Without `search`, the options are the current time zone and the phone's. */
function TimeZoneOptions({ search, timeZone, onChange }: Props & { search: string }) {
  const api = useApi();
  const query = useQuery({
    queryKey: [TIME_ZONES_PATH],
    queryFn: () => api.get<TimeZoneList>(TIME_ZONES_PATH),
  });
  const options = search
    ? query.data && findTimeZonesByCity(query.data.timeZones, search)
    : [...new Set([timeZone, getLocalTimeZone()])];

  if (!options) return <SectionPlaceholder query={query} />;
  if (options.length === 0) {
    return <ListRow title="No results" detail="Try the largest city in your time zone." />;
  }
  return options.map((option) => (
    <ListRow
      key={option}
      title={formatTimeZone(option)}
      value={option.includes('/') ? option.split('/')[0] : undefined}
      selection={{ role: 'radio', isSelected: option === timeZone }}
      onPress={() => onChange(option)}
    />
  ));
}

/** A row that expands into a search by city. */
export function TimeZoneSection({ timeZone, onChange }: Props) {
  const [searchText, setSearchText] = useState<string | null>(null);

  function selectTimeZone(selectedTimeZone: string) {
    onChange(selectedTimeZone);
    setSearchText(null);
  }

  return (
    <ListSection footer="Inspection dates and the times in exports follow this time zone.">
      {searchText === null ? (
        <ListRow
          title="Time zone"
          value={formatTimeZone(timeZone)}
          onPress={() => setSearchText('')}
        />
      ) : (
        <FieldRow
          label="Time zone"
          placeholder="Search for a city"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          autoFocus
        />
      )}
      {searchText !== null && (
        <TimeZoneOptions search={searchText.trim()} timeZone={timeZone} onChange={selectTimeZone} />
      )}
    </ListSection>
  );
}
