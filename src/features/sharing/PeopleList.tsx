import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { hasDuplicateName, type Person } from '@/domain/people';
import { useIsOnline, useNicknames } from '@/sync/queries';

import { searchPeople } from './peopleSearch';
import { PersonRow } from './PersonRow';

/** A mechanic has dozens of people, and the rest of Settings comes after them. */
const COLLAPSED_PERSON_COUNT = 5;

interface PeopleListProps {
  people: Person[];
  onEditNickname: (person: Person) => void;
}

/** A long list starts collapsed, and has a search field. */
export function PeopleList({ people, onEditNickname }: PeopleListProps) {
  const { t } = useTranslation();
  const nicknames = useNicknames();
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const isSearchable = people.length > COLLAPSED_PERSON_COUNT;
  const matches = isSearchable ? searchPeople(people, query, nicknames) : people;
  const overflowCount = matches.length - COLLAPSED_PERSON_COUNT;
  const visiblePeople = isExpanded ? matches : matches.slice(0, COLLAPSED_PERSON_COUNT);

  return (
    <Column gap="small">
      {isSearchable && (
        <SearchField label={t('sharing.people.search')} value={query} onChange={setQuery} />
      )}
      {matches.length === 0 ? (
        <Banner icon="magnify" message={t('sharing.people.noMatch')} />
      ) : (
        <ListCard>
          {visiblePeople.map((person) => (
            <PersonRow
              key={person.userId}
              person={person}
              isNameAmbiguous={hasDuplicateName(person, people)}
              onEditNickname={() => onEditNickname(person)}
            />
          ))}
          {overflowCount > 0 && (
            <Button
              variant="text"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={
                isExpanded
                  ? t('sharing.people.showFewer')
                  : t('sharing.people.showMore', { count: overflowCount })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </ListCard>
      )}
      <Text variant="caption">
        {t(isOnline ? 'sharing.people.muteExplanation' : 'sharing.people.offline')}
      </Text>
    </Column>
  );
}
