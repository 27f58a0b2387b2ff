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
const FOOTER = 'Inspection dates and the times in exports follow this time zone.';

interface Props {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

/** "new y" finds `America/New_York`. Of the aliases of one city, only the last is returned. */
function findTimeZonesByCity(timeZones: string[], cityPrefix: string): string[] {
  const pattern = `/${cityPrefix.replace(/\s+/g, '_')}`;
  const matches = timeZones.filter((name) => matchesSearch(`/${name}`, pattern));
  const matchesByCity = new Map(matches.map((name) => [formatTimeZone(name), name]));
  return [...matchesByCity.values()].slice(0, MAX_MATCH_COUNT);
}

/** Until a city is typed, the options are the current time zone and the phone's. */
function TimeZoneSearch({ timeZone, onChange }: Props) {
  const api = useApi();
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    queryKey: [TIME_ZONES_PATH],
    queryFn: () => api.get<TimeZoneList>(TIME_ZONES_PATH),
  });
  const cityPrefix = searchText.trim();
  const options = cityPrefix
    ? query.data && findTimeZonesByCity(query.data.timeZones, cityPrefix)
    : [...new Set([timeZone, getLocalTimeZone()])];

  return (
    <ListSection footer={FOOTER}>
      <FieldRow
        label="Time zone"
        placeholder="Search for a city"
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        enterKeyHint="search"
        autoFocus
      />
      {!options && <SectionPlaceholder query={query} />}
      {options?.length === 0 && (
        <ListRow title="No results" detail="Try the largest city in your time zone." />
      )}
      {options?.map((option) => (
        <ListRow
          key={option}
          title={formatTimeZone(option)}
          value={option.includes('/') ? option.split('/')[0] : undefined}
          selection={{ role: 'radio', isSelected: option === timeZone }}
          onPress={() => onChange(option)}
        />
      ))}
    </ListSection>
  );
}

/** A row that expands into a search by city. */
export function TimeZoneSection({ timeZone, onChange }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);

  function selectTimeZone(selectedTimeZone: string) {
    onChange(selectedTimeZone);
    setIsExpanded(false);
  }

  if (isExpanded) return <TimeZoneSearch timeZone={timeZone} onChange={selectTimeZone} />;
  return (
    <ListSection footer={FOOTER}>
      <ListRow
        title="Time zone"
        value={formatTimeZone(timeZone)}
        onPress={() => setIsExpanded(true)}
      />
    </ListSection>
  );
}
