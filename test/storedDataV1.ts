/** `pending_writes.write` as schema version 1 stores it. Phones hold these rows: never edit them. */
export const STORED_WRITES_V1 = [
  '{"type":"create_event","bikeId":"bike-1","event":{"kind":"wax","chainId":"chain-a","at":"2027-01-05T19:00:00.000Z","presetId":"preset-wax","quickLinkSplit":true},"id":"write-7","createdAt":"2027-01-07T10:00:00.000Z","errorCode":null}',
  '{"type":"create_event","bikeId":"bike-1","event":{"kind":"ride","distanceM":45000},"id":"write-6","createdAt":"2027-01-07T10:01:00.000Z","errorCode":"bike_linked"}',
  '{"type":"remove_event","bikeId":"bike-1","eventId":"event-1","id":"write-5","createdAt":"2027-01-07T10:02:00.000Z","errorCode":null}',
  '{"type":"raise_flag","bikeId":"bike-1","text":"Rear brake rubs","id":"write-4","createdAt":"2027-01-07T10:03:00.000Z","errorCode":null}',
  '{"type":"resolve_flag","bikeId":"bike-1","flagId":"write-4","id":"write-3","createdAt":"2027-01-07T10:04:00.000Z","errorCode":null}',
  '{"type":"edit_notes","bikeId":"bike-1","text":"Saddle 74 cm","id":"write-2","createdAt":"2027-01-07T10:05:00.000Z","errorCode":null}',
  '{"type":"set_unit","unit":"mi","id":"write-1","createdAt":"2027-01-07T10:06:00.000Z","errorCode":null}',
];

export const SCHEMA_V1 = `
  create table sync_state (
    user_id text primary key, sync_token text not null, synced_at text not null,
    account text not null
  );
  create table bikes (
    user_id text not null, id text not null, bike text not null, primary key (user_id, id)
  );
  create table stored_values (
    user_id text not null, key text not null, value text not null, primary key (user_id, key)
  );
  create table pending_writes (
    sequence integer primary key autoincrement, user_id text not null, id text not null unique,
    write text not null
  );
  create table lost_bikes (
    user_id text not null, id text not null, notice text not null, primary key (user_id, id)
  );
  pragma user_version = 1;
`;
