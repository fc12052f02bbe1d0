//! The Quietlink API server.

mod background;
pub mod config;
pub mod crash_reports;
pub mod db;
pub mod domain;
pub mod http;
pub mod maintenance;
pub mod models;
pub mod push;
pub mod routes;
pub mod server;
pub mod state;
pub mod strava;
mod web;
