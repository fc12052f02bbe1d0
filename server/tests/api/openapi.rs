use quietlink_server::routes::build_openapi;
use serde_json::Value;

#[test]
fn committed_openapi_document_matches_handlers() {
    let committed: Value =
        serde_json::from_str(&std::fs::read_to_string("openapi.json").unwrap()).unwrap();

    assert!(
        committed == serde_json::to_value(build_openapi()).unwrap(),
        "server/openapi.json is stale; run `npm run generate:api`"
    );
}
