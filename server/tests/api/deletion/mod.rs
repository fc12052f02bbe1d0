//! Account deletion, from the app and from the web page.

mod browser;
mod effects;
mod pages;
