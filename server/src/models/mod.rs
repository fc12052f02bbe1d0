//! Response types that several routes return.

mod account;
mod bike;

pub use account::*;
pub use bike::*;
