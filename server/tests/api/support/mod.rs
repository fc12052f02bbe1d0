mod bikes;
mod database;
mod oauth_mock;
#[path = "../../../dev/recording_push_sender.rs"]
mod recording_push_sender;
mod sharing;
mod test_app;

pub use bikes::*;
pub use oauth_mock::*;
pub use test_app::*;
