//! Who may call each bike route, and what its response may reveal.

mod fixture;
mod privacy;
mod roles;
mod route_table;
