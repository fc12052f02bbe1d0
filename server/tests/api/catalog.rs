use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, read_success};

async fn list_products(app: &TestApp) -> Vec<Value> {
    let user = app.create_user("Alex").await;
    let body = read_success(user.get("/v1/catalog").await);
    body["products"].as_array().unwrap().clone()
}

#[sqlx::test]
async fn catalog_starts_with_one_generic_entry_per_category(pool: PgPool) {
    let app = TestApp::new(pool);

    let products = list_products(&app).await;

    let generic_ids: Vec<_> = products
        .iter()
        .take_while(|product| product["brand"].is_null())
        .map(|product| &product["id"])
        .collect();
    assert_eq!(
        generic_ids,
        [
            "generic-all-weather-oil",
            "generic-drip-wax",
            "generic-dry-oil",
            "generic-hot-wax",
            "generic-wet-oil"
        ]
    );
}

#[sqlx::test]
async fn catalog_lists_every_product_with_its_basis(pool: PgPool) {
    let app = TestApp::new(pool);

    let products = list_products(&app).await;

    assert_eq!(products.len(), 120);
    assert!(products.contains(&json!({
        "id": "silca-secret-chain-blend", "brand": "Silca", "product": "Secret Chain Blend",
        "kind": "wax", "category": "hot_wax", "typicalIntervalM": 320_000, "basis": "manufacturer",
    })));
}

#[sqlx::test]
async fn typical_figures_equal_generic_entry_of_their_category(pool: PgPool) {
    let app = TestApp::new(pool);

    let products = list_products(&app).await;

    for product in products
        .iter()
        .filter(|product| product["basis"] == "category_default")
    {
        let generic = products
            .iter()
            .find(|other| other["category"] == product["category"])
            .unwrap();
        assert_eq!(
            product["typicalIntervalM"], generic["typicalIntervalM"],
            "{product}"
        );
    }
}
