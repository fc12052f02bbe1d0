export const offline = {
  lostBike: {
    title: 'A bike has left your garage',
    unshared: 'You no longer have access to {{bike}}. {{owner}} stopped sharing it or deleted it.',
    deleted: '{{bike}} was deleted from your account.',
    unknown: 'It was deleted, or is no longer shared with you.',
    dropped_one: '{{count}} change of yours hadn’t been sent and wasn’t saved',
    dropped_other: '{{count}} changes of yours hadn’t been sent and weren’t saved',
  },
} as const;
