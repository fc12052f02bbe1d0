//! The push sockets that are open on this process.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard},
};

use tokio::sync::mpsc::{self, Receiver, Sender};
use tokio_util::task::{TaskTracker, task_tracker::TaskTrackerToken};
use uuid::Uuid;

use super::PushMessage;

const MAX_SOCKETS_PER_USER: usize = 10;
const QUEUE_CAPACITY: usize = 16;

#[derive(Default)]
pub struct SocketRegistry {
    /// By user id, oldest first. Dropping a sender closes its socket.
    senders: Mutex<HashMap<Uuid, Vec<Sender<Uuid>>>>,
    subscriptions: TaskTracker,
}

impl SocketRegistry {
    /// At the limit, closes the user's oldest socket: it is the most likely to have lost its peer.
    pub fn subscribe_user(self: Arc<Self>, user_id: Uuid) -> Subscription {
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        let mut senders = self.lock_senders();
        let user_senders = senders.entry(user_id).or_default();
        if user_senders.len() == MAX_SOCKETS_PER_USER {
            user_senders.remove(0);
        }
        user_senders.push(sender);
        Subscription {
            user_id,
            receiver,
            registry: self.clone(),
            _tracker_token: self.subscriptions.token(),
        }
    }

    pub fn forward_message(&self, message: PushMessage) {
        for sender in self
            .lock_senders()
            .get(&message.user_id)
            .into_iter()
            .flatten()
        {
            // A full queue loses nothing: each queued message triggers a sync of every bike.
            let _ = sender.try_send(message.bike_id);
        }
    }

    /// Apps reconnect and sync when their socket closes.
    pub fn close_sockets(&self) {
        self.lock_senders().clear();
    }

    /// Closes the sockets, and returns once each has sent its close frame.
    pub async fn drain_sockets(&self) {
        self.close_sockets();
        self.subscriptions.close();
        self.subscriptions.wait().await;
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Vec<Sender<Uuid>>>> {
        self.senders.lock().expect("the sender mutex is poisoned")
    }
}

/// One socket's queue of changed bikes. Dropping it removes the socket from the registry.
pub struct Subscription {
    user_id: Uuid,
    receiver: Receiver<Uuid>,
    registry: Arc<SocketRegistry>,
    _tracker_token: TaskTrackerToken,
}

impl Subscription {
    /// Returns `None` when the socket must close.
    pub async fn receive_bike_id(&mut self) -> Option<Uuid> {
        self.receiver.recv().await
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.receiver.close();
        let mut senders = self.registry.lock_senders();
        let user_senders = senders.entry(self.user_id).or_default();
        user_senders.retain(|sender| !sender.is_closed());
        if user_senders.is_empty() {
            senders.remove(&self.user_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn dropping_last_subscription_removes_user_entry() {
        let registry = Arc::new(SocketRegistry::default());

        drop(registry.clone().subscribe_user(Uuid::new_v4()));

        assert!(registry.lock_senders().is_empty());
    }
}
