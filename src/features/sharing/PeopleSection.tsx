import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getPersonName } from '@/domain/displayNames';
import { hasDuplicateName, listPeople, type Person } from '@/domain/people';
import { useBikes, useIsOnline, useNicknames, useUser } from '@/sync/queries';

import { NicknameSheet } from './NicknameSheet';
import { PersonRow } from './PersonRow';

/** Everyone with whom the user shares a bike, each with a nickname and a mute switch. */
export function PeopleSection() {
  const { t } = useTranslation();
  const nicknames = useNicknames();
  const isOnline = useIsOnline();
  const people = listPeople(useBikes(), useUser().id, nicknames);
  const [editedPerson, setEditedPerson] = useState<Person | null>(null);

  return (
    <Column gap="medium">
      <SectionHeader title={t('sharing.people.title')} />
      {people.length === 0 ? (
        <Card>
          <Row gap="medium">
            <IconTile icon="account-multiple-outline" tone="neutral" />
            <Text variant="secondary">{t('sharing.people.empty')}</Text>
          </Row>
        </Card>
      ) : (
        <Column gap="small">
          <ListCard>
            {people.map((person) => (
              <PersonRow
                key={person.userId}
                person={person}
                isNameAmbiguous={hasDuplicateName(person, people)}
                onEditNickname={() => setEditedPerson(person)}
              />
            ))}
          </ListCard>
          <Text variant="caption">
            {t(isOnline ? 'sharing.people.muteExplanation' : 'sharing.people.offline')}
          </Text>
        </Column>
      )}
      {editedPerson && (
        <NicknameSheet
          target={{ targetType: 'user', targetId: editedPerson.userId }}
          name={getPersonName(editedPerson.userId, editedPerson.displayName, nicknames)}
          onClose={() => setEditedPerson(null)}
        />
      )}
    </Column>
  );
}
