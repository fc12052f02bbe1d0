import { format } from 'date-fns/format';
import type { CSSProperties } from 'react';

import type { NotificationPermission } from '@/services/notifications';
import { useEmittedValue } from '@/services/useEmittedValue';

import { getBrowserNotifications } from './BrowserNotifications';
import type { StoredNotification } from './state';

/** Shows what a phone's notification centre holds. It is light, to set it apart from the app. */
export function NotificationPanel() {
  const centre = getBrowserNotifications();
  const { permission, delivered, scheduled } = useEmittedValue(centre.changes, () => centre.state);
  return (
    <aside aria-label="Notification centre" style={styles.panel}>
      <h2 style={styles.heading}>Notification centre</h2>
      <p style={styles.hint}>A development stand-in for the phone’s. Click one to open it.</p>
      <label>
        Permission{' '}
        <select
          value={permission}
          onChange={(event) => centre.setPermission(event.target.value as NotificationPermission)}
        >
          <option value="granted">Granted</option>
          <option value="requestable">Not requested yet</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <NotificationList title="Delivered" notifications={[...delivered].reverse()} />
      <NotificationList title="Scheduled" notifications={scheduled} />
    </aside>
  );
}

interface NotificationListProps {
  title: string;
  notifications: StoredNotification[];
}

function NotificationList({ title, notifications }: NotificationListProps) {
  return (
    <section aria-label={title} style={styles.list}>
      <h3 style={styles.heading}>
        {title} ({notifications.length})
      </h3>
      {notifications.map((notification) => (
        <button
          key={`${notification.id}/${notification.fireAtMs}`}
          style={styles.notification}
          onClick={() => getBrowserNotifications().tapNotification(notification.target)}
        >
          <small style={styles.hint}>
            {format(notification.fireAtMs, 'EEE d MMM yyyy, HH:mm')} · {notification.channel}
            {notification.isDismissed && ' · dismissed by the app'}
          </small>
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </section>
  );
}

const styles = {
  panel: {
    display: 'grid',
    alignContent: 'start',
    gap: 8,
    flex: '0 1 340px',
    padding: 20,
    overflowY: 'auto',
    background: '#eceef3',
    color: '#1b1d27',
    font: '14px/1.4 system-ui, sans-serif',
  },
  heading: { margin: 0 },
  hint: { margin: 0, color: '#565a6b' },
  list: { display: 'grid', gap: 8, marginTop: 12 },
  notification: {
    display: 'grid',
    gap: 2,
    padding: 12,
    border: 0,
    borderRadius: 14,
    background: '#ffffff',
    color: 'inherit',
    font: 'inherit',
    textAlign: 'left',
    overflowWrap: 'anywhere',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
