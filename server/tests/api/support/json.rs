use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use uuid::Uuid;

pub fn merge_fields(mut defaults: Value, fields: Value) -> Value {
    for (name, value) in fields.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}

#[track_caller]
pub fn find_by_id(items: &Value, id: Uuid) -> &Value {
    let item = items
        .as_array()
        .unwrap()
        .iter()
        .find(|item| item["id"] == json!(id));
    item.unwrap_or_else(|| panic!("no item has id {id} in {items}"))
}

/// Returns the array of each item's `field`.
#[track_caller]
pub fn list_field(items: &Value, field: &str) -> Value {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

#[track_caller]
pub fn parse_value<T: DeserializeOwned>(value: &Value) -> T {
    T::deserialize(value).unwrap()
}
