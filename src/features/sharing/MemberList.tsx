import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike, Member } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard, ListRow } from '@/components/List';
import { NameText } from '@/components/NameText';
import { SectionHeader } from '@/components/SectionHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useNow } from '@/components/useNow';
import { formatName, getPersonName } from '@/domain/displayNames';
import { hasDuplicateName } from '@/domain/people';
import { RequestDialog } from '@/features/common/RequestDialog';
import { useNicknames } from '@/sync/queries';

import { describeJoinDate } from './describePerson';
import { useRevokeMember } from './sharingMutations';

/** The bike's members as its owner sees them. */
export function MemberList({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const now = useNow();
  const nicknames = useNicknames();
  const revokeMutation = useRevokeMember(bike.id);
  const [memberToRevoke, setMemberToRevoke] = useState<Member | null>(null);
  const helpers = bike.members.filter((member) => member.role === 'helper');
  const getName = (member: Member) => getPersonName(member.userId, member.displayName, nicknames);

  async function revokeMember(member: Member) {
    await revokeMutation.mutateAsync(member.userId);
    showToast({ message: t('sharing.revoke.done') });
  }

  return (
    <>
      <SectionHeader title={t('sharing.members.title')} />
      <ListCard>
        <ListRow
          leading={<Avatar name={bike.ownerName} />}
          title={bike.ownerName}
          subtitle={t('sharing.members.you')}
          trailing={<Tag tone="brand" label={t('sharing.members.owner')} />}
        />
        {helpers.map((helper) => (
          <ListRow
            key={helper.userId}
            leading={<Avatar name={helper.displayName} />}
            title={<NameText variant="bodyMedium" name={getName(helper)} />}
            subtitle={describeJoinDate(helper.joinedAt, now, hasDuplicateName(helper, helpers))}
            trailing={
              <Button
                isCompact
                variant="critical"
                label={t('sharing.revoke.action')}
                accessibilityLabel={t('sharing.revoke.actionNamed', {
                  name: formatName(getName(helper)),
                })}
                onPress={() => setMemberToRevoke(helper)}
              />
            }
          />
        ))}
      </ListCard>
      {helpers.length === 0 && <Text variant="secondary">{t('sharing.members.empty')}</Text>}
      {memberToRevoke && (
        <RequestDialog
          isCritical
          title={t('sharing.revoke.title')}
          message={t('sharing.revoke.message', { name: formatName(getName(memberToRevoke)) })}
          confirmLabel={t('sharing.revoke.confirm')}
          onConfirm={() => revokeMember(memberToRevoke)}
          onClose={() => setMemberToRevoke(null)}
        />
      )}
    </>
  );
}
