use std::{convert::identity, process::ExitCode, sync::Arc};

use quietlink_server::{config::Config, crash_reports, db, push::PostgresPushSender, server};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    if let Err(error) = start_server().await {
        eprintln!("Error: {error:#}");
        return ExitCode::FAILURE;
    }
    ExitCode::SUCCESS
}

async fn start_server() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    let _sentry_guard = sentry::init(crash_reports::build_client_options(
        config.sentry_dsn.clone(),
    ));
    server::init_logging();
    let pool = db::connect_and_migrate(&config).await?;
    let push_sender = Arc::new(PostgresPushSender::new(pool.clone()));
    server::run_server(config, pool, push_sender, identity).await
}
