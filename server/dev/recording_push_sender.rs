use std::sync::{Arc, Mutex};

use async_trait::async_trait;
use quietlink_server::push::{PushMessage, PushSender};

/// Records each message, then passes it to another sender.
pub struct RecordingPushSender {
    inner: Arc<dyn PushSender>,
    messages: Mutex<Vec<PushMessage>>,
}

impl RecordingPushSender {
    pub fn new(inner: Arc<dyn PushSender>) -> Self {
        Self {
            inner,
            messages: Mutex::default(),
        }
    }

    /// Returns the messages recorded since the previous call.
    pub fn take_messages(&self) -> Vec<PushMessage> {
        std::mem::take(&mut self.messages.lock().expect("the message mutex is poisoned"))
    }
}

#[async_trait]
impl PushSender for RecordingPushSender {
    async fn send_messages(&self, messages: &[PushMessage]) -> anyhow::Result<()> {
        self.messages
            .lock()
            .expect("the message mutex is poisoned")
            .extend(messages);
        self.inner.send_messages(messages).await
    }
}
