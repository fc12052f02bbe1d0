use std::{convert::identity, sync::Arc};

use quietlink_server::{config::Config, db, push::PostgresPushSender, server};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    server::init_logging();
    let pool = db::connect_and_migrate(&config).await?;
    let push_sender = Arc::new(PostgresPushSender::new(pool.clone()));
    server::run_server(config, pool, push_sender, identity).await
}
