//! Rules that need no database, clock or network.

pub mod counters;
pub mod event_removal;
pub mod kinds;
pub mod share_code;
pub mod sync_token;
