export const offline = {
  blockedQueue: {
    message_one: '{{count}} change is waiting to be sent',
    message_other: '{{count}} changes are waiting to be sent',
    detail_one:
      'Quietlink’s server can’t save it right now. It’s safe on this phone, and we’ll keep trying.',
    detail_other:
      'Quietlink’s server can’t save them right now. They’re safe on this phone, and we’ll keep trying.',
  },
  lostBike: {
    title: 'A bike has left your garage',
    unshared: 'You no longer have access to {{bike}}. {{owner}} stopped sharing it or deleted it.',
    deleted: '{{bike}} was deleted from your account.',
    unknown: 'It was deleted, or is no longer shared with you.',
    dropped_one: '{{count}} change of yours hadn’t been sent and wasn’t saved',
    dropped_other: '{{count}} changes of yours hadn’t been sent and weren’t saved',
  },
} as const;
