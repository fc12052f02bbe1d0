mod bikes;
mod database;
mod json;
mod presets;
#[path = "../../../dev/recording_push_sender.rs"]
mod recording_push_sender;
mod responses;
mod sharing;
mod test_app;
mod time;

pub use bikes::*;
pub use json::*;
pub use responses::*;
pub use test_app::*;
pub use time::*;
