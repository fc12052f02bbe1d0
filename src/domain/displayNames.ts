import type { Bike, Nickname, ReminderType } from '@/api/types';
import { t } from '@/i18n';

export interface DisplayName {
  realName: string;
  nickname: string | null;
}

export function getBikeName(bike: Pick<Bike, 'id' | 'name'>, nicknames: Nickname[]): DisplayName {
  return { realName: bike.name, nickname: findNickname(nicknames, 'bike', bike.id) };
}

/** `userId` and `realName` are null for a person who deleted their account. */
export function getPersonName(
  userId: string | null,
  realName: string | null,
  nicknames: Nickname[],
): DisplayName {
  return {
    realName: realName ?? t('common.deletedUser'),
    nickname: findNickname(nicknames, 'user', userId),
  };
}

/** "Nickname (Real name)", or the real name alone. */
export function formatName({ nickname, realName }: DisplayName): string {
  return nickname === null ? realName : t('common.nicknamed', { nickname, realName });
}

export function formatBikeName(bike: Bike, nicknames: Nickname[]): string {
  return formatName(getBikeName(bike, nicknames));
}

export function formatPersonName(
  userId: string | null,
  realName: string | null,
  nicknames: Nickname[],
): string {
  return formatName(getPersonName(userId, realName, nicknames));
}

export function formatOwnerName(bike: Bike, nicknames: Nickname[]): string {
  return formatPersonName(bike.ownerId, bike.ownerName, nicknames);
}

/** "Brake pads", or "Brake pads · Front". */
export function formatReminderName(reminderType: ReminderType, label: string | null): string {
  const type = t(`reminders.type.${reminderType}`);
  return label === null ? type : t('reminders.labelledName', { type, label });
}

function findNickname(
  nicknames: Nickname[],
  targetType: Nickname['targetType'],
  targetId: string | null,
): string | null {
  const match = nicknames.find(
    (nickname) => nickname.targetType === targetType && nickname.targetId === targetId,
  );
  return match?.text ?? null;
}
