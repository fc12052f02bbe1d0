mod bikes;
mod database;
#[path = "../../../dev/recording_push_sender.rs"]
mod recording_push_sender;
mod sharing;
mod test_app;

pub use bikes::*;
pub use test_app::*;
