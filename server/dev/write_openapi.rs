//! Writes `openapi.json` from the handlers.

fn main() -> anyhow::Result<()> {
    let document = quietlink_server::routes::build_openapi().to_pretty_json()?;
    Ok(std::fs::write("openapi.json", document + "\n")?)
}
