import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getPersonName } from '@/domain/displayNames';
import { listPeople, type Person } from '@/domain/people';
import { useBikes, useNicknames, useUser } from '@/sync/queries';

import { NicknameSheet } from './NicknameSheet';
import { PeopleList } from './PeopleList';

/** Everyone with whom the user shares a bike, each with a nickname and a mute switch. */
export function PeopleSection() {
  const { t } = useTranslation();
  const nicknames = useNicknames();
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
        <PeopleList people={people} onEditNickname={setEditedPerson} />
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
