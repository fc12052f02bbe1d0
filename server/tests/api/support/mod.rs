mod bikes;
#[path = "../../../dev/recording_push_sender.rs"]
mod recording_push_sender;
mod test_app;

pub use bikes::*;
pub use test_app::*;
